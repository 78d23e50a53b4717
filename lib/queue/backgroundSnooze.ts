import { createSessionStore } from "@/lib/auth/sessionStore";
import { reportError } from "@/lib/errors/reportError";
import { createI18n } from "@/lib/i18n/createI18n";
import { matchLanguage } from "@/lib/i18n/languages";
import type { Reminder } from "@/lib/services/reminderScheduler";
import type { Services } from "@/lib/services/services";
import { readLanguageSetting, resolveLanguage } from "@/lib/settings/languageSetting";

import { snoozePost } from "./postCommands";
import { createReminderSynchronizer } from "./reminderSynchronizer";

/** The synchronization dismisses the reminder, so it stays visible when the snooze is refused. */
async function snoozeInBackground(services: Services, { id, at }: Reminder): Promise<void> {
  const sessionStore = createSessionStore(services);
  await sessionStore.restoreSession();
  const session = sessionStore.getState();
  if (session.status !== "signedIn") {
    return;
  }
  const language = resolveLanguage(
    await readLanguageSetting(services.keyValueStorage),
    matchLanguage(services.locale.getLanguageTags()),
  );
  await snoozePost(session.scope, id, at);
  await createReminderSynchronizer(session.scope, createI18n(language).t).synchronize();
}

/** Handles a reminder's snooze action while the app is not running. Entry points call it. */
export function registerBackgroundSnooze(services: Services): void {
  services.reminders.onBackgroundSnooze((reminder) =>
    snoozeInBackground(services, reminder).catch(reportError),
  );
}
