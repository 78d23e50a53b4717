import { createHtmlPage, createHtmlRecord } from "@/dev/samples/exportGenerator";
import { createFile, createListFiles, inspectFiles } from "@/tests/support/exports";

const [, FOLLOWING_FILE] = createListFiles([], ["followed"]);

function inspectPage(page: string) {
  return inspectFiles([createFile("followers_1.html", page), FOLLOWING_FILE]);
}

async function readDates(dateTexts: string[]) {
  const records = dateTexts.map((text, index) =>
    createHtmlRecord("followers", `user${10 + index}`, text),
  );
  return (await inspectPage(createHtmlPage(records))).followers.map(({ since }) => since);
}

// Node's ICU data is independent of the date-fns data that the importer uses.
test.each(
  "af ar bg cs da de el en es fi fr he hi hr hu id it ja ko ms nb nl pl pt ro ru sk sr sv th tr uk vi zh-CN zh-TW".split(
    " ",
  ),
)("the month names of %s are read", async (language) => {
  const format = new Intl.DateTimeFormat(language, {
    // The short form of a Bulgarian month is its number.
    month: language === "bg" ? "long" : "short",
    calendar: "gregory",
    numberingSystem: "latn",
    timeZone: "UTC",
  });
  const expected = Array.from({ length: 12 }, (_, month) => new Date(Date.UTC(2026, month, 15)));

  const actual = await readDates(
    expected.map((date) => `${format.format(date)} 15, 2026 12:00 am`),
  );

  expect(actual).toEqual(expected.map((date) => date.toISOString()));
});

test.each([
  ["Aug 01, 2026 3:06 pm", "2026-08-01T15:06:00.000Z"],
  ["Aug 01, 2026 12:06 pm", "2026-08-01T12:06:00.000Z"],
  ["Aug 1, 2023, 3:06&#x202f;PM", "2023-08-01T15:06:00.000Z"],
  ["Aug 01, 2026 15:06", "2026-08-01T15:06:00.000Z"],
  ["\n  Aug 01, 2026\n", "2026-08-01T00:00:00.000Z"],
  ["Agu 01, 2026 3:06 am", "2026-08-01T03:06:00.000Z"],
  ["11月 01, 2026 3:06 PM", "2026-11-01T15:06:00.000Z"],
  ["8월 01, 2026 3:06 오후", "2026-08-01T15:06:00.000Z"],
  ["Mar 01, 2026 3:06 am", "2026-03-01T03:06:00.000Z"],
])("%j is read as %s", async (dateText, expected) => {
  expect(await readDates([dateText])).toEqual([expected]);
});

test.each([
  ["an unknown month", "Xyz 01, 2026 3:06 pm"],
  ["a day that does not exist", "Feb 30, 2026 3:06 pm"],
  ["an ambiguous numeric date", "01/02/2026 3:06 pm"],
  ["a prefix of two months", "jui 01, 2026 3:06 pm"],
  ["a name of different months in two languages", "lip 01, 2026 3:06 pm"],
  ["no text", ""],
])("%s gives a null date and keeps the entry", async (_, dateText) => {
  expect(await readDates([dateText])).toEqual([null]);
});

test.each([
  ["Polish", "paź", "2026-07-01T00:00:00.000Z"],
  ["Croatian", "ožu", "2026-06-01T00:00:00.000Z"],
])("the other months of a %s page decide what lip means", async (_, otherMonth, expected) => {
  const [actual] = await readDates(["lip 01, 2026", `${otherMonth} 01, 2026`]);

  expect(actual).toBe(expected);
});

test("a profile link outside the records is not an entry", async () => {
  const ownerLink = '<a href="https://www.instagram.com/studio">studio</a>';

  const actual = await inspectPage(
    createHtmlPage([ownerLink, createHtmlRecord("followers", "a", "")]),
  );

  expect(actual.followers).toEqual([{ handle: "a", since: null }]);
});

test("a box around the records is not a skipped entry", async () => {
  const box = `<div class="uiBoxWhite">${createHtmlRecord("followers", "a", "")}</div>`;

  expect(await inspectPage(createHtmlPage([box]))).toMatchObject({ outcome: "ok", warnings: [] });
});

test("a Threads page is not a followers list", async () => {
  const record = createHtmlRecord("followers", "a", "").replace("instagram.com", "threads.com");

  expect((await inspectPage(createHtmlPage([record]))).error).toBe("missing_followers");
});

test("another page under a list's name is not an empty list", async () => {
  const actual = await inspectPage("<html><body><p>Please log in</p></body></html>");

  expect(actual.error).toBe("unrecognized_file");
});
