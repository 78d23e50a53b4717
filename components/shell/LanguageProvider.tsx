import { type ReactNode, useEffect, useMemo, useState, useSyncExternalStore } from "react";
import { I18nextProvider } from "react-i18next";

import { createI18n } from "@/lib/i18n/createI18n";
import { createFormatter } from "@/lib/i18n/formatter";
import { FormatterContext } from "@/lib/i18n/FormatterContext";
import { matchLanguage } from "@/lib/i18n/languages";
import { useServices } from "@/lib/services/ServicesContext";
import { LanguageContext } from "@/lib/settings/LanguageContext";
import {
  type LanguageSetting,
  readLanguageSetting,
  resolveLanguage,
  writeLanguageSetting,
} from "@/lib/settings/languageSetting";

interface LoadedLanguageProviderProps {
  initialSetting: LanguageSetting;
  children: ReactNode;
}

function LoadedLanguageProvider({
  initialSetting,
  children,
}: LoadedLanguageProviderProps): ReactNode {
  const { keyValueStorage, lifecycle, locale } = useServices();
  const [setting, setSetting] = useState(initialSetting);
  // The phone's language and clock format can change while the app is in the background.
  const systemLanguage = useSyncExternalStore(lifecycle.onForeground, () =>
    matchLanguage(locale.getLanguageTags()),
  );
  const uses24HourClock = useSyncExternalStore(lifecycle.onForeground, locale.uses24HourClock);

  const language = resolveLanguage(setting, systemLanguage);
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatter = useMemo(
    () => createFormatter(language, uses24HourClock),
    [language, uses24HourClock],
  );

  async function changeSetting(nextSetting: LanguageSetting): Promise<void> {
    await writeLanguageSetting(keyValueStorage, nextSetting);
    setSetting(nextSetting);
  }

  return (
    <LanguageContext value={{ setting, systemLanguage, changeSetting }}>
      <I18nextProvider i18n={i18n}>
        <FormatterContext value={formatter}>{children}</FormatterContext>
      </I18nextProvider>
    </LanguageContext>
  );
}

/** Renders nothing until the setting is read, so that no text appears in another language. */
export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const { keyValueStorage } = useServices();
  const [storedSetting, setStoredSetting] = useState<LanguageSetting | null>(null);

  useEffect(() => {
    void readLanguageSetting(keyValueStorage).then(setStoredSetting);
  }, [keyValueStorage]);

  if (storedSetting === null) {
    return null;
  }
  return <LoadedLanguageProvider initialSetting={storedSetting}>{children}</LoadedLanguageProvider>;
}
