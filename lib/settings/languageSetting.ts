import { z } from "zod";

import { reportError } from "@/lib/errors/reportError";
import { type Language, LANGUAGES } from "@/lib/i18n/languages";
import type { KeyValueStorage } from "@/lib/services/keyValueStorage";
import { SETTINGS_KEY } from "@/lib/storage/keys";
import { readVersionedRecord, writeVersionedRecord } from "@/lib/storage/versionedRecord";

/** "system" follows the phone. The setting belongs to the phone, so sign-in uses it too. */
export type LanguageSetting = Language | "system";

const settingsSchema = z.object({ language: z.enum([...LANGUAGES, "system"]) });

/** Never rejects: an unreadable setting must not block the launch. It stays stored, unchanged. */
export async function readLanguageSetting(storage: KeyValueStorage): Promise<LanguageSetting> {
  const settings = await readVersionedRecord(storage, SETTINGS_KEY, settingsSchema).catch(
    reportError,
  );
  return settings?.language ?? "system";
}

export function writeLanguageSetting(
  storage: KeyValueStorage,
  language: LanguageSetting,
): Promise<void> {
  return writeVersionedRecord(storage, SETTINGS_KEY, { language });
}

export function resolveLanguage(setting: LanguageSetting, systemLanguage: Language): Language {
  return setting === "system" ? systemLanguage : setting;
}
