import { createI18n } from "@/lib/i18n/createI18n";
import type { Language } from "@/lib/i18n/languages";
import { runWithReminderLock } from "@/lib/queue/reminderLock";
import { createReminderSynchronizer } from "@/lib/queue/reminderSynchronizer";

import { addTestProfile, openTestScope, type TestScope } from "./scope";

/** A Wednesday morning in the tests' time zone. */
export const START_TIME = new Date("2027-01-13T10:30:00-05:00");

/** Opens a scope with one profile, on a clock that moves only through `advanceClock`. */
export async function openQueueScope(time = START_TIME) {
  const scope = await openTestScope();
  setClock(scope, time);
  return { scope, profileId: await addTestProfile(scope) };
}

function setClock(scope: TestScope, time: Date) {
  scope.services.clock.now = () => time;
}

export function advanceClock(scope: TestScope, minutes: number) {
  setClock(scope, new Date(scope.services.clock.now().getTime() + minutes * 60_000));
}

/** Resolves when the synchronizations that have been triggered are complete. */
export async function waitForSynchronization() {
  await runWithReminderLock(() => {});
}

/** Does what a launch does. The caller must call `stop`. */
export async function startSynchronizer(scope: TestScope, language: Language = "en") {
  const synchronizer = createReminderSynchronizer(scope, createI18n(language).t);
  const stop = synchronizer.start();
  await waitForSynchronization();
  return { ...synchronizer, stop };
}

/** The ISO time of each pending reminder, by ID. */
export function getPendingTimes(scope: TestScope) {
  const reminders = [...scope.services.reminders.system.pending.values()];
  return Object.fromEntries(reminders.map(({ id, at }) => [id, at.toISOString()]));
}
