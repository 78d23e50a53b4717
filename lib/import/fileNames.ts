import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";

import type { ListKind } from "./listContent";

interface ListFileRole {
  type: "list";
  kind: ListKind;
  /** 1 for a file without a number. */
  shardNumber: number;
  format: "json" | "html";
}

export type FileRole = ListFileRole | { type: "connections" } | { type: "personal_information" };

export interface ArchiveName {
  ownerHandle: string;
  /** The start of the export date in the phone's time zone, as an ISO instant. */
  exportedAt: string;
}

/** What browsers and file managers append to a second copy: " (2)", " 2", "-2" or " copy". */
const COPY_SUFFIX_PATTERN = /(?: ?\(\d+\)|[ -]\d{1,2}| (?:- )?copy){1,2}(?=\.[a-z]+$)/;
/**
 * File managers mark a copy in the phone's language, before or after the name: "Kopie von
 * followers_2", "followers_2 - Kopie". An ignored last shard would shorten the list, so any such
 * text is accepted. Without a shard number, "_" starts another list's name: "following_hashtags".
 */
const LIST_NAME_PATTERN = /(?:^|\s)(followers|following)(?:_([1-9]\d*)|(?!\w)).*\.(json|html)$/;
const ARCHIVE_NAME_PATTERNS = [
  /^instagram-([a-z0-9._]{1,30})-(\d{4}-\d{2}-\d{2})-[a-z0-9]{8}/,
  // The earlier form. With a year after 2024 it is a name that the owner chose: "backup_20270110".
  /^([a-z0-9._]{1,30})_(20(?:1\d|2[0-4])\d{4})(?:_part_\d+)?\.zip$/,
];

function normalizeName(fileName: string): string {
  return fileName.toLowerCase().replace(COPY_SUFFIX_PATTERN, "");
}

export function getBaseName(path: string): string {
  return path.split(/[/\\]/).at(-1) ?? path;
}

/** Returns null for a file that the importer has no use for. */
export function getFileRole(path: string): FileRole | null {
  const segments = path.toLowerCase().split(/[/\\]/);
  // Threads uses the same file names as Instagram, and macOS adds metadata files to a ZIP.
  if (segments.at(-2) === "threads" || segments.includes("__macosx")) {
    return null;
  }
  const name = normalizeName(getBaseName(path));
  if (name === "connections.json") {
    return { type: "connections" };
  }
  if (name === "personal_information.json") {
    return { type: "personal_information" };
  }
  const match = LIST_NAME_PATTERN.exec(name);
  if (match === null) {
    return null;
  }
  return {
    type: "list",
    kind: match[1] === "followers" ? "followers" : "following",
    shardNumber: Number(match[2] ?? 1),
    format: match[3] === "json" ? "json" : "html",
  };
}

/** Returns null for a name that Instagram did not generate. */
export function parseArchiveName(fileName: string): ArchiveName | null {
  for (const pattern of ARCHIVE_NAME_PATTERNS) {
    const [, ownerHandle, dateText = ""] = pattern.exec(normalizeName(fileName)) ?? [];
    const exportDate = parseISO(dateText);
    if (ownerHandle !== undefined && isValid(exportDate)) {
      return { ownerHandle, exportedAt: exportDate.toISOString() };
    }
  }
  return null;
}
