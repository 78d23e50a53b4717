import { type ReactNode, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useShowToast } from "@/components/ui/Toast";
import { createReminderSynchronizer } from "@/lib/queue/reminderSynchronizer";
import { useOwnerScope } from "@/lib/storage/ownerScope";

import { ReminderPermissionPrompt } from "./ReminderPermissionPrompt";
import { ReminderSynchronizerContext } from "./ReminderSynchronizerContext";
import { useReminderResponses } from "./useReminderResponses";

/** Keeps the signed-in owner's reminders scheduled, and handles taps on them. */
export function ReminderProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const showToast = useShowToast();
  // `t` changes with the language, and a new synchronizer schedules every reminder again.
  const synchronizer = useMemo(() => createReminderSynchronizer(scope, t), [scope, t]);

  useEffect(() => synchronizer.start(), [synchronizer]);

  useEffect(
    () =>
      synchronizer.subscribe((status, previous) => {
        if (status.hasFailed && !previous.hasFailed) {
          showToast({ message: t("queue.banners.failed"), isError: true });
        }
      }),
    [showToast, synchronizer, t],
  );

  useReminderResponses();

  return (
    <ReminderSynchronizerContext value={synchronizer}>
      {children}
      <ReminderPermissionPrompt />
    </ReminderSynchronizerContext>
  );
}
