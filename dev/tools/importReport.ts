import { readFile, stat } from "node:fs/promises";
import path from "node:path";

import type { ImportFailure } from "@/lib/import/errors";
import type { ImportResult, ImportWarning } from "@/lib/import/importRelations";
import type { Relation } from "@/lib/relations/relation";
import type { PickedFile } from "@/lib/services/documentPicker";

interface ReportRow {
  handle: string;
  since: string | null;
}

/** An import result in the form of the fixtures' `expected.json`. */
export interface ImportReport {
  outcome: ImportResult["outcome"];
  followers: ReportRow[];
  following: ReportRow[];
  warnings: ImportWarning[];
  error: ImportFailure["code"] | null;
}

/** Like the phone's picker, this reads no content until the importer asks for it. */
export async function openPickedFile(filePath: string): Promise<PickedFile> {
  return {
    name: path.basename(filePath),
    size: (await stat(filePath)).size,
    readBytes: async (offset, length) =>
      new Uint8Array(await readFile(filePath)).subarray(offset, offset + length),
  };
}

export function createReportRows(relations: readonly Relation[]): ReportRow[] {
  return relations
    .map(({ handle, since }) => ({
      handle,
      since: since === null ? null : new Date(since * 1000).toISOString(),
    }))
    .sort((left, right) => (left.handle < right.handle ? -1 : 1));
}

export function createImportReport(result: ImportResult): ImportReport {
  if (result.outcome === "error") {
    const error = result.failure.code;
    return { outcome: "error", followers: [], following: [], warnings: [], error };
  }
  return {
    outcome: "ok",
    followers: createReportRows(result.relations.followers),
    following: createReportRows(result.relations.following),
    warnings: result.warnings,
    error: null,
  };
}
