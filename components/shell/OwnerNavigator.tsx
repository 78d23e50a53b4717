import { router, Stack } from "expo-router";
import { type ReactNode, useEffect } from "react";

import { FollowQuestionHost } from "@/components/lists/FollowQuestionHost";
import { ReminderProvider } from "@/components/queue/ReminderProvider";
import { AccentScope } from "@/components/ui/AccentScope";
import { useSession } from "@/lib/auth/SessionContext";
import { getActiveProfile } from "@/lib/profiles/profileRules";
import { OwnerScopeContext, useOwnerData, useOwnerScope } from "@/lib/storage/ownerScope";
import { DEFAULT_ACCENT } from "@/lib/theme/accents";

function OwnerStack({ isNewSession }: { isNewSession: boolean }): ReactNode {
  const { store } = useOwnerScope();
  const accent = useOwnerData((data) => getActiveProfile(data)?.accent ?? DEFAULT_ACCENT);

  useEffect(() => {
    if (isNewSession && store.getState().profiles.length === 0) {
      router.navigate("/accounts/new");
    }
  }, [isNewSession, store]);

  return (
    <AccentScope accent={accent}>
      <ReminderProvider>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="editor" options={{ presentation: "modal" }} />
          <Stack.Screen name="bulk-add" options={{ presentation: "modal" }} />
        </Stack>
        <FollowQuestionHost />
      </ReminderProvider>
    </AccentScope>
  );
}

/** The screens of a signed-in owner, in the active profile's accent. */
export function OwnerNavigator(): ReactNode {
  const session = useSession();
  if (session.status !== "signedIn") {
    return null;
  }
  return (
    <OwnerScopeContext value={session.scope}>
      <OwnerStack isNewSession={session.isNewSession} />
    </OwnerScopeContext>
  );
}
