import pLimit from "p-limit";

/**
 * Runs changes to the phone's reminders one at a time, in call order. It is global because the
 * system keeps one list of notifications for all owners.
 */
export const runWithReminderLock = pLimit(1);
