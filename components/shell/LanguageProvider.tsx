import { type ReactNode, useMemo, useState } from "react";
import { I18nextProvider } from "react-i18next";

import { createI18n } from "@/lib/i18n/createI18n";
import { createFormatter } from "@/lib/i18n/formatter";
import { FormatterContext } from "@/lib/i18n/FormatterContext";
import { matchLanguage } from "@/lib/i18n/languages";
import { useServices } from "@/lib/services/ServicesContext";

export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const { locale } = useServices();
  const [language] = useState(() => matchLanguage(locale.getLanguageTags()));
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatter = useMemo(
    () => createFormatter(language, locale.uses24HourClock()),
    [language, locale],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}
