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
const LISTED_HANDLE_PATTERN = new RegExp(`^(?!${DELETED_ACCOUNT_PREFIX})${HANDLE_PATTERN.source}`);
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

/**
 * Adds one record, and validates `handle` and `timestamp` (Unix seconds). Instagram writes a
 * timestamp of 0 for an unknown date.
 */
export function addRecord(content: ListContent, handle: unknown, timestamp: unknown): void {
  if (typeof handle !== "string") {
    content.invalidCount += 1;
  } else if (LISTED_HANDLE_PATTERN.test(handle)) {
    const hasDate = typeof timestamp === "number" && timestamp >= 1 && timestamp < MAX_TIMESTAMP;
    content.relations.push({ handle, since: hasDate ? Math.floor(timestamp) : null });
  } else if (handle.startsWith(DELETED_ACCOUNT_PREFIX)) {
    content.deletedCount += 1;
  } else {
    // Normalizing comes last because real exports do not need it, and it doubles the cost.
    const normalizedHandle = handle.trim().toLowerCase();
    addRecord(content, normalizedHandle === handle ? null : normalizedHandle, timestamp);
  }
}

/** An unknown record shape must not be imported as an empty list. */
export function assertHasHandles({ relations, deletedCount, invalidCount }: ListContent): void {
  if (invalidCount > 0 && relations.length + deletedCount === 0) {
    throw new FormatError(`None of ${invalidCount} records has a valid handle`);
  }
}
