// Hermes has no Intl.PluralRules, and i18next would silently use English rules without it.
import "intl-pluralrules";

import { createInstance, type i18n } from "i18next";

import type { Language } from "./languages";
import { messages as de } from "./locales/de";
import { messages as en } from "./locales/en";
import { messages as es } from "./locales/es";
import { messages as fr } from "./locales/fr";
import { messages as ptBR } from "./locales/pt-BR";

export const MESSAGES: Record<Language, object> = { en, es, "pt-BR": ptBR, fr, de };

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: "en",
    initAsync: false,
    resources: Object.fromEntries(
      Object.entries(MESSAGES).map(([name, translation]) => [name, { translation }]),
    ),
    // Messages are rendered as text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
