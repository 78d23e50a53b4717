import { secondsInDay } from "date-fns/constants";

import { createTimeSlicer } from "@/lib/async/timeSlicer";
import {
  type DateRange,
  joinDateRanges,
  MAX_PARTIAL_RANGE_SECONDS,
} from "@/lib/relations/dateRange";
import type { ExportedRelations } from "@/lib/relations/relation";
import type { PickedFile } from "@/lib/services/documentPicker";

import { ImportError, type ImportFailure, type IncompleteSelection } from "./errors";
import { LIST_KINDS, type ListKind } from "./listContent";
import type { ProgressHandler } from "./parseFile";
import { readSelection, type SelectedShard, type Selection } from "./readSelection";
import { findMissingShardNumber, mayLackLastShard, mergeShards } from "./shards";

/** Each yield costs a timer. Only a progress bar and Cancel need the thread during an import. */
const SLICE_DURATION_MS = 24;

const MIN_PARTIAL_RANGE_GAP_SECONDS = 180 * secondsInDay;

export type ImportWarning = "empty_list" | "partial_date_range" | "skipped_entries";

export interface ImportedExport {
  relations: ExportedRelations;
  /** In alphabetical order. */
  warnings: ImportWarning[];
  /** Over both lists. Null when no entry has a date. */
  dateRange: DateRange | null;
  /** The last picked followers file is full, so the export can have another. */
  mayLackLastShard: boolean;
}

export type ImportResult =
  ({ outcome: "ok" } & ImportedExport) | { outcome: "error"; failure: ImportFailure };

export interface ImportOptions {
  /** The normalized handle of the profile that the export must belong to. */
  profileHandle: string;
  signal?: AbortSignal;
  /** Receives a non-decreasing fraction from 0 to 1. */
  onProgress?: ProgressHandler;
}

function getShards({ shards }: Selection, kind: ListKind): SelectedShard[] {
  return shards.filter((shard) => shard.kind === kind);
}

function findMissingFile(selection: Selection): IncompleteSelection | null {
  const listFiles = [...new Set(selection.shards.map((shard) => shard.pickedFile))];
  const isHtml = selection.shards.some((shard) => /\.html$/i.test(shard.fileName));
  const extension = isHtml ? "html" : "json";
  if (getShards(selection, "followers").length === 0) {
    return { code: "missing_followers", fileName: `followers_1.${extension}`, listFiles };
  }
  if (getShards(selection, "following").length === 0) {
    return { code: "missing_following", fileName: `following.${extension}`, listFiles };
  }
  for (const kind of LIST_KINDS) {
    const shardNumber = findMissingShardNumber(getShards(selection, kind));
    if (shardNumber !== null) {
      return { code: "missing_shard", fileName: `${kind}_${shardNumber}.${extension}`, listFiles };
    }
  }
  return null;
}

function listExportDates({ shards }: Selection): string[] {
  return [...new Set(shards.flatMap((shard) => shard.exportedAt ?? []))];
}

function validateSelection(selection: Selection, profileHandle: string): ImportFailure | null {
  if (selection.shards.length === 0 && selection.ownerHandles.length === 0) {
    return { code: "unrecognized_file", fileName: null };
  }
  const ownerHandle = selection.ownerHandles.find((handle) => handle !== profileHandle);
  if (ownerHandle !== undefined) {
    return { code: "handle_mismatch", ownerHandle };
  }
  if (listExportDates(selection).length > 1) {
    return { code: "conflicting_lists", fileName: null };
  }
  return findMissingFile(selection);
}

/** A limited date range removes older followers, but leaves the following list complete. */
function isPartialDateRange(followers: DateRange | null, following: DateRange | null): boolean {
  if (followers === null || following === null) {
    return false;
  }
  const newest = Math.max(followers.newest, following.newest);
  return (
    newest - followers.oldest <= MAX_PARTIAL_RANGE_SECONDS &&
    followers.oldest - following.oldest >= MIN_PARTIAL_RANGE_GAP_SECONDS
  );
}

async function readExport(
  files: readonly PickedFile[],
  { profileHandle, signal, onProgress = () => {} }: ImportOptions,
): Promise<ImportedExport> {
  const slicer = createTimeSlicer(signal, SLICE_DURATION_MS);
  const selection = await readSelection(files, slicer, onProgress);
  const failure = validateSelection(selection, profileHandle);
  if (failure !== null) {
    throw new ImportError(failure);
  }

  const followerShards = getShards(selection, "followers");
  const followers = await mergeShards(followerShards, slicer);
  const following = await mergeShards(getShards(selection, "following"), slicer);
  const hasPartialDateRange = isPartialDateRange(followers.dateRange, following.dateRange);
  const isLastShardFull = mayLackLastShard(followerShards);

  const warnings: ImportWarning[] = [];
  if (followers.relations.length === 0 || following.relations.length === 0) {
    warnings.push("empty_list");
  }
  if (hasPartialDateRange) {
    warnings.push("partial_date_range");
  }
  if (selection.shards.some((shard) => shard.deletedCount + shard.invalidCount > 0)) {
    warnings.push("skipped_entries");
  }

  return {
    relations: {
      followers: followers.relations,
      following: following.relations,
      exportedAt: listExportDates(selection)[0] ?? null,
      // Shards are newest first, so a missing last one has the effect of a limited date range.
      hasPartialDateRange: hasPartialDateRange || isLastShardFull,
    },
    warnings,
    dateRange: joinDateRanges(followers.dateRange, following.dateRange),
    mayLackLastShard: isLastShardFull,
  };
}

/**
 * Reads the followers and following lists from ZIPs or list files of an Instagram export, and
 * stores nothing. Invalid input gives an error result; only an aborted `signal` rejects.
 */
export async function importRelations(
  files: readonly PickedFile[],
  options: ImportOptions,
): Promise<ImportResult> {
  try {
    return { outcome: "ok", ...(await readExport(files, options)) };
  } catch (error) {
    if (error instanceof ImportError) {
      return { outcome: "error", failure: error.failure };
    }
    throw error;
  }
}
