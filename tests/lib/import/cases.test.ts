import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { createImportReport, openPickedFile } from "@/dev/tools/importReport";
import { importRelations } from "@/lib/import/importRelations";

const CASES_DIRECTORY = "tests/fixtures/import-cases";

type ExpectedRow = { handle: string; since: string | null } | { handle: string; sinceDate: string };

/** The rows of an HTML case give only the printed date, not the time. */
function createRowMatcher(row: ExpectedRow) {
  return "sinceDate" in row
    ? { handle: row.handle, since: expect.stringContaining(`${row.sinceDate}T`) }
    : row;
}

test.each(readdirSync(CASES_DIRECTORY))("%s gives its expected.json", async (caseName) => {
  const caseDirectory = path.join(CASES_DIRECTORY, caseName);
  const inputDirectory = path.join(caseDirectory, "input");
  const expected = JSON.parse(readFileSync(path.join(caseDirectory, "expected.json"), "utf8"));
  const files = await Promise.all(
    readdirSync(inputDirectory).map((name) => openPickedFile(path.join(inputDirectory, name))),
  );

  const result = await importRelations(files, { profileHandle: expected.profileHandle });

  expect(createImportReport(result)).toEqual({
    outcome: expected.outcome,
    followers: expected.followers.map(createRowMatcher),
    following: expected.following.map(createRowMatcher),
    warnings: expected.warnings,
    error: expected.error,
  });
});
