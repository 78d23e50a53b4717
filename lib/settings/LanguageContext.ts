import { createContext, use } from "react";

import type { Language } from "@/lib/i18n/languages";

import type { LanguageSetting } from "./languageSetting";

interface LanguageControl {
  setting: LanguageSetting;
  /** The language that the "system" setting resolves to. */
  systemLanguage: Language;
  /** Stores `setting`, then applies it to every screen. */
  changeSetting(setting: LanguageSetting): Promise<void>;
}

export const LanguageContext = createContext<LanguageControl | null>(null);

export function useLanguageControl(): LanguageControl {
  const control = use(LanguageContext);
  if (control === null) {
    throw new Error("useLanguageControl was called outside a LanguageContext provider");
  }
  return control;
}
