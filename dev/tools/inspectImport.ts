// Prints what the app's importer reads from the given files, as JSON.
import path from "node:path";
import { parseArgs } from "node:util";

import { importRelations } from "@/lib/import/importRelations";
import { normalizeHandle } from "@/lib/profiles/handle";

import { createImportReport, openPickedFile } from "./importReport";

const USAGE = "Usage: npm run --silent import:inspect -- --handle HANDLE FILE...";

async function inspectImport(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { handle: { type: "string" } },
    allowPositionals: true,
  });
  if (values.handle === undefined || positionals.length === 0) {
    throw new Error(USAGE);
  }
  // npm runs scripts in the project root, and passes the caller's directory in INIT_CWD.
  const baseDirectory = process.env.INIT_CWD ?? process.cwd();
  const files = await Promise.all(
    positionals.map((filePath) => openPickedFile(path.resolve(baseDirectory, filePath))),
  );
  const result = await importRelations(files, { profileHandle: normalizeHandle(values.handle) });
  console.log(JSON.stringify(createImportReport(result), null, 2));
}

inspectImport().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
