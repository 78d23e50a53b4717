// An export states neither its date range nor, without its ZIP name, its date. Both are inferred
// from the stored snapshot, by the same rules for the preview and for saving.
import { secondsInDay } from "date-fns/constants";
import { getUnixTime } from "date-fns/getUnixTime";

import { filterInSlices } from "@/lib/async/slicedArrays";
import type { TimeSlicer } from "@/lib/async/timeSlicer";
import { reportError } from "@/lib/errors/reportError";
import type { OwnerStore } from "@/lib/storage/ownerStore";

import {
  type DateRange,
  getDateRange,
  joinDateRanges,
  MAX_PARTIAL_RANGE_SECONDS,
  TIME_ZONE_MARGIN_SECONDS,
} from "./dateRange";
import { type FollowerDiff, findMissingFollowers, selectCoveredFollowers } from "./followerDiff";
import type { Snapshot } from "./records";
import type { ExportedRelations, Relation } from "./relation";
import { findSnapshot, getCaptureTime } from "./snapshotRules";
import { readStoredList } from "./storedList";

/** Fewer missing followers at either end of a date range are taken as real unfollows. */
const MIN_CUTOFF_FOLLOWER_COUNT = 3;

export interface ExportComparison {
  previous: Snapshot;
  /** The number of stored followers that the export contains. */
  retainedCount: number;
  /** The export is flagged as partial, or the stored followers show that it is. */
  isPartial: boolean;
  /** The snapshot is flagged as partial, or the export's followers show that it is. */
  isPreviousPartial: boolean;
  isOlder: boolean;
  /** The followers are unchanged, and no export date says that time has passed. */
  isRepeated: boolean;
  /** Over both lists of the export. */
  dateRange: DateRange | null;
  diff: FollowerDiff;
}

interface ComparedExport extends Pick<ExportedRelations, "exportedAt"> {
  followerCount: number;
  followerRange: DateRange | null;
  /** Over both lists. */
  dateRange: DateRange | null;
  /** The followers of the other export that this one lacks. */
  missingFollowers: readonly Relation[];
}

type Lists = Record<"followers" | "following", readonly Relation[]>;

async function createComparedExport(
  { followers, following }: Lists,
  exportedAt: string | null,
  otherFollowers: readonly Relation[],
  slicer: TimeSlicer,
): Promise<ComparedExport> {
  const followerRange = await getDateRange(followers, slicer);
  return {
    exportedAt,
    followerCount: followers.length,
    followerRange,
    dateRange: joinDateRanges(followerRange, await getDateRange(following, slicer)),
    missingFollowers: await findMissingFollowers(otherFollowers, followers, slicer),
  };
}

function fitsLimitedRange({ oldest, newest }: DateRange): boolean {
  return newest - oldest <= MAX_PARTIAL_RANGE_SECONDS;
}

async function lacksOlderFollowers(
  { followerCount, followerRange, missingFollowers }: ComparedExport,
  slicer: TimeSlicer,
): Promise<boolean> {
  if (followerCount === 0) {
    return missingFollowers.length >= MIN_CUTOFF_FOLLOWER_COUNT;
  }
  if (followerRange === null || !fitsLimitedRange(followerRange)) {
    return false;
  }
  const cutoff = followerRange.oldest - TIME_ZONE_MARGIN_SECONDS;
  const isBeforeCutoff = ({ since }: Relation): boolean => since !== null && since < cutoff;
  const olderFollowers = await filterInSlices(missingFollowers, slicer, isBeforeCutoff);
  return olderFollowers.length >= MIN_CUTOFF_FOLLOWER_COUNT;
}

/** A partial snapshot has no older followers to miss, so the export must reach further back. */
function staysWithinPartialRange(
  previous: Snapshot,
  stored: ComparedExport,
  current: ComparedExport,
): boolean {
  if (current.followerRange === null) {
    return current.followerCount === 0;
  }
  const storedOldest = stored.followerRange?.oldest ?? getUnixTime(getCaptureTime(previous));
  return (
    fitsLimitedRange(current.followerRange) &&
    current.followerRange.oldest >= storedOldest - TIME_ZONE_MARGIN_SECONDS
  );
}

async function isOlderExport(
  stored: ComparedExport,
  current: ComparedExport,
  { gained, lost }: FollowerDiff,
  slicer: TimeSlicer,
): Promise<boolean> {
  if (current.exportedAt !== null) {
    if (stored.exportedAt !== null) {
      return current.exportedAt < stored.exportedAt;
    }
    const exportDayEnd = getUnixTime(current.exportedAt) + secondsInDay;
    return (stored.dateRange?.newest ?? -Infinity) > exportDayEnd + TIME_ZONE_MARGIN_SECONDS;
  }
  if (current.dateRange === null) {
    return false;
  }
  // Only followers count: the owner can have unfollowed any number of the latest follows.
  const cutoff = current.dateRange.newest + TIME_ZONE_MARGIN_SECONDS;
  const laterFollowers = await filterInSlices(lost, slicer, ({ since }) => (since ?? 0) > cutoff);
  // A follower gained after the snapshot would have a later date than all of `laterFollowers`.
  return laterFollowers.length >= (gained.length > 0 ? 1 : MIN_CUTOFF_FOLLOWER_COUNT);
}

/** A new import is the remedy for an unreadable snapshot, so it must not fail because of one. */
async function readLists(
  { readBlob }: OwnerStore,
  snapshot: Snapshot,
  slicer: TimeSlicer,
): Promise<Lists | null> {
  try {
    return {
      followers: (await readStoredList(readBlob, snapshot.followers, slicer)).byName,
      following: (await readStoredList(readBlob, snapshot.following, slicer)).byName,
    };
  } catch (error) {
    reportError(error);
    return null;
  }
}

/** Resolves to null when the profile has no readable snapshot. */
export async function compareWithSnapshot(
  store: OwnerStore,
  profileId: string,
  relations: ExportedRelations,
  slicer: TimeSlicer,
): Promise<ExportComparison | null> {
  const previous = findSnapshot(store.getState(), profileId);
  const lists = previous && (await readLists(store, previous, slicer));
  if (!lists) {
    return null;
  }
  const { followers, exportedAt } = relations;
  const stored = await createComparedExport(lists, previous.exportedAt, followers, slicer);
  const current = await createComparedExport(relations, exportedAt, lists.followers, slicer);

  const isPartial =
    relations.hasPartialDateRange ||
    (previous.hasPartialDateRange && staysWithinPartialRange(previous, stored, current)) ||
    (await lacksOlderFollowers(current, slicer));
  // An empty snapshot is no evidence, because every profile starts without followers.
  const isPreviousPartial =
    previous.hasPartialDateRange ||
    (stored.followerCount > 0 && (await lacksOlderFollowers(stored, slicer)));
  const diff = {
    gained: await selectCoveredFollowers(stored, isPreviousPartial, slicer),
    lost: await selectCoveredFollowers(current, isPartial, slicer),
  };
  const isLater = exportedAt !== null && exportedAt > getCaptureTime(previous);
  return {
    previous,
    retainedCount: stored.followerCount - current.missingFollowers.length,
    isPartial,
    isPreviousPartial,
    isOlder: await isOlderExport(stored, current, diff, slicer),
    isRepeated: diff.gained.length + diff.lost.length === 0 && !isLater,
    dateRange: current.dateRange,
    diff,
  };
}
