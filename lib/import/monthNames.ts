import type { Locale, Month } from "date-fns";

import { EXPORT_LOCALES } from "./exportLocales";

const MONTHS: Month[] = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];
const MIN_PREFIX_LENGTH = 3;

/** The spellings of each month of one language, January first. */
type MonthTable = string[][];

let monthTables: MonthTable[] | undefined;

/** Removes case, spaces, abbreviation marks and a leading zero, as in Vietnamese "Tháng 01". */
export function normalizeDateWord(word: string): string {
  return word.toLowerCase().replace(/[\s.॰׳]|0(?=\d)/g, "");
}

function createMonthTable({ localize }: Locale): MonthTable {
  return MONTHS.map((month) =>
    [
      localize.month(month, { width: "abbreviated", context: "standalone" }),
      localize.month(month, { width: "abbreviated", context: "formatting" }),
      localize.month(month, { width: "wide", context: "standalone" }),
      localize.month(month, { width: "wide", context: "formatting" }),
    ].map(normalizeDateWord),
  );
}

function findExactMonths(table: MonthTable, name: string): Month[] {
  return MONTHS.filter((month) => table[month]?.includes(name));
}

/** Instagram shortens some names differently from date-fns: "Agu", not "Agt", for "Agustus". */
function findMonthsByPrefix(table: MonthTable, name: string): Month[] {
  return name.length < MIN_PREFIX_LENGTH
    ? []
    : MONTHS.filter((month) => table[month]?.some((spelling) => spelling.startsWith(name)));
}

function findMonths(tables: readonly MonthTable[], name: string): Month[] {
  const exactMonths = tables.flatMap((table) => findExactMonths(table, name));
  return exactMonths.length > 0
    ? exactMonths
    : tables.flatMap((table) => findMonthsByPrefix(table, name));
}

/**
 * Maps the month names of one file to month indexes. A page does not state its language, and
 * "lip" is July in Polish but June in Croatian. So the languages that know the most of
 * `printedNames` decide, or all languages for a name that those lack. A name on which they
 * disagree is left out.
 */
export function resolveMonthNames(printedNames: readonly string[]): Map<string, Month> {
  monthTables ??= EXPORT_LOCALES.map(createMonthTable);
  const names = printedNames.map(normalizeDateWord);
  const scores = monthTables.map(
    (table) => names.filter((name) => findMonths([table], name).length > 0).length,
  );
  const bestScore = Math.max(...scores);
  const bestTables = monthTables.filter((_, index) => scores[index] === bestScore);

  const monthsByName = new Map<string, Month>();
  for (const printedName of printedNames) {
    const name = normalizeDateWord(printedName);
    const bestMonths = findMonths(bestTables, name);
    const [month, ...otherMonths] =
      bestMonths.length > 0 ? bestMonths : findMonths(monthTables, name);
    if (month !== undefined && otherMonths.every((otherMonth) => otherMonth === month)) {
      monthsByName.set(printedName, month);
    }
  }
  return monthsByName;
}
