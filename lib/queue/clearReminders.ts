import type { Services } from "@/lib/services/services";

import { runWithReminderLock } from "./reminderLock";

/**
 * Cancels and dismisses all reminders and clears the app badge. It runs after every
 * synchronization that has started, and the end of a session stops further ones, so call it once
 * the session has ended.
 */
export function clearReminders(services: Services): Promise<void> {
  return runWithReminderLock(async () => {
    await services.reminders.removeAll();
    await services.appBadge.setCount(0);
  });
}
