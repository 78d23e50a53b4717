import { de } from "date-fns/locale/de";
import Papa from "papaparse";

import { createFakeServices } from "@/dev/fakes/services";
import { shareCsv } from "@/lib/relations/csvExport";
import type { Relation } from "@/lib/relations/relation";
import { createNumberedRelations, createRelation, getHandles } from "@/tests/support/relations";

async function exportRows(rows: Relation[]) {
  const services = createFakeServices();
  services.clock.setTime("2027-01-13T12:00:00Z");
  await shareCsv(services, {
    baseName: "rollcue-studio-fans",
    columnTitles: ["Handle", "Since", "Link"],
    dateLocale: de,
    rows,
  });
  const [file] = services.sharing.sharedFiles;
  const text = Buffer.from(file.bytes).toString();
  const [, ...records] = Papa.parse<string[]>(text, { skipEmptyLines: true }).data;
  return { file, text, records };
}

test("the share sheet gets a dated CSV file", async () => {
  const { file } = await exportRows([]);

  expect(file).toMatchObject({ name: "rollcue-studio-fans-2027-01-13.csv", mimeType: "text/csv" });
});

test("each row has the handle, the local date and the link", async () => {
  const { text } = await exportRows([
    createRelation("ada", "2026-03-05T23:30:00-05:00"),
    createRelation("ben", null),
  ]);

  expect(text.split("\r\n")).toEqual([
    "\uFEFFHandle,Since,Link",
    "ada,2026-03-05,https://www.instagram.com/ada/",
    "ben,,https://www.instagram.com/ben/",
    "",
  ]);
});

test("a list of several writes is complete and in order", async () => {
  const rows = createNumberedRelations(1201);

  const { records } = await exportRows(rows);

  expect(records.map(([handle]) => handle)).toEqual(getHandles(rows));
});

test.each(["1e5", "007", "1.2.3", ".5", "true", "may12", "march.2020", "okt3"])(
  "the handle %s is marked as text",
  async (handle) => {
    const { records } = await exportRows([createRelation(handle, null)]);

    expect(records[0][0]).toBe(`'${handle}`);
  },
);

test.each(["maria92", "true.story", "e5", "_007"])("the handle %s is unchanged", async (handle) => {
  const { records } = await exportRows([createRelation(handle, null)]);

  expect(records[0][0]).toBe(handle);
});
