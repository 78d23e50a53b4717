export const LANGUAGES = ["en", "es", "pt-BR", "fr", "de"] as const;

export type Language = (typeof LANGUAGES)[number];

function getPrimarySubtag(languageTag: string): string | undefined {
  return languageTag.toLowerCase().split("-")[0];
}

/** Returns the first of the device's `languageTags` that the app supports, or English. */
export function matchLanguage(languageTags: readonly string[]): Language {
  const matches = languageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => getPrimarySubtag(language) === getPrimarySubtag(tag)),
  );
  return matches[0] ?? "en";
}

/** Each language's name for itself, which its speakers recognize whatever the app's language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  es: "Español",
  "pt-BR": "Português (Brasil)",
  fr: "Français",
  de: "Deutsch",
};
