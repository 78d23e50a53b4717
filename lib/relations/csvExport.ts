import { formatISO, fromUnixTime, type Locale, type Month } from "date-fns";
import { enUS } from "date-fns/locale/en-US";
import Papa from "papaparse";

import { createTimeSlicer } from "@/lib/async/timeSlicer";
import type { Services } from "@/lib/services/services";
import { guardWrite } from "@/lib/storage/errors";

import { getProfileUrl } from "./profileLinks";
import type { Relation } from "./relation";

const ROWS_PER_WRITE = 500;
const LINE_ENDING = "\r\n";

export interface CsvExport {
  /** The start of the file name. The current date and the extension are appended. */
  baseName: string;
  /** The titles of the handle, date and link columns. */
  columnTitles: [string, string, string];
  /** The language in which the owner's spreadsheet probably reads dates. */
  dateLocale: Locale;
  rows: Iterable<Relation>;
}

function listMonthNames({ localize }: Locale): string[] {
  const months = Array.from({ length: 12 }, (_, month) => month as Month);
  return (["abbreviated", "wide"] as const).flatMap((width) =>
    months.map((month) => localize.month(month, { width }).replace(".", "")),
  );
}

/** Matches the handles that a spreadsheet would convert, such as 007, 1e5, true and may12. */
function createConvertiblePattern(dateLocale: Locale): RegExp {
  const monthNames = [...new Set([enUS, dateLocale].flatMap(listMonthNames))].join("|");
  return new RegExp(`^(?:[\\d.][\\w.]*|true|false|(?:${monthNames})\\.?\\d[\\d.]*)$`, "i");
}

function formatDate(date: Date): string {
  return formatISO(date, { representation: "date" });
}

function createCells({ handle, since }: Relation): string[] {
  return [handle, since === null ? "" : formatDate(fromUnixTime(since)), getProfileUrl(handle)];
}

export async function shareCsv(
  { sharing, clock }: Services,
  { baseName, columnTitles, dateLocale, rows }: CsvExport,
): Promise<void> {
  // Papa Parse puts an apostrophe before each matching cell, which marks it as text.
  const config = { escapeFormulae: createConvertiblePattern(dateLocale), newline: LINE_ENDING };
  const fileName = `${baseName}-${formatDate(clock.now())}.csv`;
  const file = await sharing.createTemporaryFile(fileName);
  const encoder = new TextEncoder();
  const appendLines = (text: string): Promise<void> =>
    guardWrite(fileName, () => file.appendBytes(encoder.encode(text + LINE_ENDING)));

  // Without the byte order mark, Excel does not read accented column titles as UTF-8.
  await appendLines(Papa.BYTE_ORDER_MARK + Papa.unparse([columnTitles], config));
  const slicer = createTimeSlicer();
  const records: string[][] = [];
  for (const row of rows) {
    if (records.length === ROWS_PER_WRITE) {
      await appendLines(Papa.unparse(records.splice(0), config));
      await slicer.yieldIfDue();
    }
    records.push(createCells(row));
  }
  if (records.length > 0) {
    await appendLines(Papa.unparse(records, config));
  }
  await sharing.shareFile(file.uri, "text/csv");
}
