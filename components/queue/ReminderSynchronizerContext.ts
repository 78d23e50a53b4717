import { createContext, use } from "react";

import type { ReminderSynchronizer } from "@/lib/queue/reminderSynchronizer";

export const ReminderSynchronizerContext = createContext<ReminderSynchronizer | null>(null);

export function useReminderSynchronizer(): ReminderSynchronizer {
  const synchronizer = use(ReminderSynchronizerContext);
  if (synchronizer === null) {
    throw new Error("useReminderSynchronizer was called outside a ReminderProvider");
  }
  return synchronizer;
}
