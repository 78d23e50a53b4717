import { HANDLE_PATTERN } from "@/lib/profiles/handle";
import type { Relation } from "@/lib/relations/relation";

import { FormatError } from "./errors";

export const LIST_KINDS = ["followers", "following"] as const;

export type ListKind = (typeof LIST_KINDS)[number];

/** The entries of one list in one file. Handles can repeat. */
export interface ListContent {
  relations: Relation[];
  deletedCount: number;
  /** The number of records without a valid handle. */
  invalidCount: number;
}

const DELETED_ACCOUNT_PREFIX = "__deleted__";
const PROFILE_LINK_PATTERN = /^https?:\/\/(?:www\.)?instagram\.com\/(?:_u\/)?([^/?#]*)/i;
/** 2100-01-01. A larger timestamp is not in seconds. */
const MAX_TIMESTAMP = 4_102_444_800;

export function createListContent(): ListContent {
  return { relations: [], deletedCount: 0, invalidCount: 0 };
}

/** Returns undefined when `href` is not an Instagram profile link. */
export function getLinkedHandle(href: unknown): string | undefined {
  return typeof href === "string" ? PROFILE_LINK_PATTERN.exec(href)?.[1] : undefined;
}

/** Returns null for 0, which Instagram writes for an unknown date, and for any invalid value. */
function parseTimestamp(value: unknown): number | null {
  return typeof value === "number" && value >= 1 && value < MAX_TIMESTAMP
    ? Math.floor(value)
    : null;
}

/** Adds one record. `rawHandle` and `timestamp` (Unix seconds) are validated here. */
export function addRecord(content: ListContent, rawHandle: unknown, timestamp: unknown): void {
  const handle = typeof rawHandle === "string" ? rawHandle.trim().toLowerCase() : "";
  if (handle.startsWith(DELETED_ACCOUNT_PREFIX)) {
    content.deletedCount += 1;
  } else if (HANDLE_PATTERN.test(handle)) {
    content.relations.push({ handle, since: parseTimestamp(timestamp) });
  } else {
    content.invalidCount += 1;
  }
}

/** An unknown record shape must not be imported as an empty list. */
export function assertHasHandles({ relations, deletedCount, invalidCount }: ListContent): void {
  if (invalidCount > 0 && relations.length + deletedCount === 0) {
    throw new FormatError(`None of ${invalidCount} records has a valid handle`);
  }
}
