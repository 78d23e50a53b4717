import { useTranslation } from "react-i18next";

import { useShowToast } from "@/components/ui/Toast";
import { useAction } from "@/components/ui/useAction";
import { swapPostTimes } from "@/lib/queue/postCommands";
import { useOwnerScope } from "@/lib/storage/ownerScope";

/** Returns the function that swaps the times of two posts and offers to undo it. */
export function useSwapPosts(): (firstId: string, secondId: string) => void {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const showToast = useShowToast();

  const undo = useAction((firstId: string, secondId: string) =>
    swapPostTimes(scope, firstId, secondId),
  );
  const swap = useAction(async (firstId: string, secondId: string) => {
    await swapPostTimes(scope, firstId, secondId);
    scope.services.haptics.playFeedback("success");
    showToast({
      message: t("queue.grid.swapped"),
      action: { label: t("common.undo"), onPress: () => undo.run(firstId, secondId) },
    });
  });
  return swap.run;
}
