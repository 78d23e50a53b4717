import { createPickedFile } from "@/dev/fakes/documentPicker";
import {
  type ExportFile,
  type ExportOptions,
  generateListFiles,
} from "@/dev/samples/exportGenerator";
import { createImportReport } from "@/dev/tools/importReport";
import { importRelations } from "@/lib/import/importRelations";

/** 2026-01-01T00:00:00Z */
export const FOLLOW_TIMESTAMP = 1_767_225_600;

export function createFile(name: string, content: string | object): ExportFile {
  const text = typeof content === "string" ? content : JSON.stringify(content);
  return { name, bytes: new TextEncoder().encode(text) };
}

/** Returns the followers files, then the following file. */
export function createListFiles(followers: string[], following: string[], options?: ExportOptions) {
  const createRelation = (handle: string) => ({ handle, since: FOLLOW_TIMESTAMP });
  return generateListFiles(
    { followers: followers.map(createRelation), following: following.map(createRelation) },
    options,
  );
}

export function pickFiles(files: ExportFile[]) {
  return files.map(({ name, bytes }) => createPickedFile(name, bytes));
}

export function importFiles(files: ExportFile[], profileHandle = "studio") {
  return importRelations(pickFiles(files), { profileHandle });
}

export async function inspectFiles(files: ExportFile[], profileHandle?: string) {
  return createImportReport(await importFiles(files, profileHandle));
}
