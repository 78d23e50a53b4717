import { MESSAGES } from "@/lib/i18n/createI18n";
import { type Language, LANGUAGES } from "@/lib/i18n/languages";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(messages: object, prefix = ""): [key: string, text: string][] {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === "string"
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function getMessages(language: Language, area: string) {
  return new Map(flattenMessages(MESSAGES[language][area]));
}

/** The English keys, with one key per plural category of `language` for each plural message. */
function listExpectedKeys(language: Language, area: string) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...getMessages("en", area).keys()].flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : [key],
  );
  return [...new Set(keys)].sort();
}

/** Includes each placeholder's format, as in "count, number". */
function listPlaceholders(text = "") {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

const CASES = LANGUAGES.flatMap((language) =>
  Object.keys(MESSAGES.en).map((area): [Language, string] => [language, area]),
);

describe.each(CASES)("%s %s", (language, area) => {
  const messages = [...getMessages(language, area)];

  test("has every key and plural category, and no other", () => {
    expect(messages.map(([key]) => key).sort()).toEqual(listExpectedKeys(language, area));
  });

  test("has no empty message", () => {
    expect(messages.filter(([, text]) => text.trim() === "")).toEqual([]);
  });

  test("has the placeholders of the English messages", () => {
    const english = getMessages("en", area);
    const getSource = (key: string) =>
      english.get(key) ?? english.get(key.replace(PLURAL_SUFFIX, "_other"));

    const actual = messages.map(([key, text]) => [key, listPlaceholders(text)]);

    expect(actual).toEqual(messages.map(([key]) => [key, listPlaceholders(getSource(key))]));
  });
});
