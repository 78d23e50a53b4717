import { router, useNavigation } from "expo-router";
import { useCallback } from "react";

import { goBack } from "@/components/ui/navigation";

const TABS_ROUTE_NAME = "(tabs)";

/**
 * Returns the function that closes a finished post's screen and shows the queue. If a reminder
 * opened it above another screen, which can hold unsaved work, it returns to that screen instead.
 */
export function useLeavePost(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.getState()?.routes.at(-2)?.name === TABS_ROUTE_NAME) {
      router.dismissTo("/queue");
    } else {
      goBack();
    }
  }, [navigation]);
}
