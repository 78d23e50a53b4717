import { fromUnixTime } from "date-fns/fromUnixTime";

import { createTimeSlicer, type TimeSlicer } from "@/lib/async/timeSlicer";
import { findProfile } from "@/lib/profiles/profileRules";
import type { OwnerData } from "@/lib/storage/ownerData";
import type { OwnerScope } from "@/lib/storage/ownerScope";
import type { Transaction } from "@/lib/storage/transaction";

import { compareWithSnapshot, type ExportComparison } from "./exportComparison";
import type { ImportCount, Snapshot, SnapshotDiff } from "./records";
import type { ExportedRelations } from "./relation";
import { findSnapshotDiff, getCaptureTime } from "./snapshotRules";
import { sortRelations } from "./sortedRelations";
import { writeStoredList } from "./storedList";

/** Dated by its import time, an older export would pass for the latest one in the trend. */
function estimateExportDate(comparison: ExportComparison | null): string | null {
  return comparison?.isOlder && comparison.dateRange !== null
    ? fromUnixTime(comparison.dateRange.newest).toISOString()
    : null;
}

/** Resolves to the diff that belongs to `snapshot`, if there can be one. */
async function writeSnapshotDiff(
  { store, services }: OwnerScope,
  transaction: Transaction,
  snapshot: Snapshot,
  comparison: ExportComparison | null,
  slicer: TimeSlicer,
): Promise<SnapshotDiff | undefined> {
  // Against a later export, new followers would be reported as lost and lost ones as new.
  if (comparison === null || comparison.isOlder) {
    return undefined;
  }
  const { previous, diff, isRepeated, isPartial, isPreviousPartial } = comparison;
  const previousDiff = findSnapshotDiff(store.getState(), snapshot.profileId);
  if (isRepeated && previousDiff !== undefined) {
    return previousDiff;
  }
  return {
    id: services.createId(),
    profileId: snapshot.profileId,
    startsAt: getCaptureTime(previous),
    endsAt: getCaptureTime(snapshot),
    hasPartialDateRange: isPreviousPartial || isPartial,
    gained: await writeStoredList(transaction, await sortRelations(diff.gained, slicer), slicer),
    lost: await writeStoredList(transaction, await sortRelations(diff.lost, slicer), slicer),
  };
}

/** An export has one record, however often it is imported. */
function addImportCount(
  importCounts: readonly ImportCount[],
  snapshot: Snapshot,
  comparison: ExportComparison | null,
): ImportCount[] {
  const { profileId, hasPartialDateRange } = snapshot;
  const followerCount = snapshot.followers.count;
  const followingCount = snapshot.following.count;
  const hasSameCounts = (record: ImportCount): boolean =>
    record.profileId === profileId &&
    record.followerCount === followerCount &&
    record.followingCount === followingCount;
  const lastRecord = importCounts.filter((record) => record.profileId === profileId).at(-1);
  const capturedAt =
    comparison?.isRepeated && !comparison.isOlder && lastRecord && hasSameCounts(lastRecord)
      ? lastRecord.capturedAt
      : getCaptureTime(snapshot);
  const otherRecords = importCounts
    .filter((record) => !(hasSameCounts(record) && record.capturedAt === capturedAt))
    .map((record) =>
      record === lastRecord && comparison?.isPreviousPartial && !comparison.isOlder
        ? { ...record, hasPartialDateRange: true }
        : record,
    );
  return [
    ...otherRecords,
    { profileId, capturedAt, followerCount, followingCount, hasPartialDateRange },
  ];
}

/** Keep marks stay. Everything that describes the previous lists is removed. */
function withSnapshot(data: OwnerData, snapshot: Snapshot, diff?: SnapshotDiff): OwnerData {
  const { profileId, importedAt } = snapshot;
  const isOfOtherProfile = (record: { profileId: string }): boolean =>
    record.profileId !== profileId;
  const counts = {
    followerCount: snapshot.followers.count,
    followingCount: snapshot.following.count,
  };
  return {
    ...data,
    profiles: data.profiles.map((profile) =>
      profile.id === profileId ? { ...profile, ...counts, lastImportAt: importedAt } : profile,
    ),
    snapshots: [...data.snapshots.filter(isOfOtherProfile), snapshot],
    snapshotDiffs: [...data.snapshotDiffs.filter(isOfOtherProfile), ...(diff ? [diff] : [])],
    pendingActions: data.pendingActions.filter(isOfOtherProfile),
    followQuestions: data.followQuestions.filter(isOfOtherProfile),
    reviewSteps: data.reviewSteps.filter(isOfOtherProfile),
  };
}

/** Replaces the profile's snapshot, or on failure leaves the previous one intact. */
export async function saveSnapshot(
  scope: OwnerScope,
  profileId: string,
  relations: ExportedRelations,
): Promise<void> {
  const slicer = createTimeSlicer();
  const followers = await sortRelations(relations.followers, slicer);
  const following = await sortRelations(relations.following, slicer);

  await scope.store.update(async (data, transaction) => {
    if (findProfile(data, profileId) === undefined) {
      throw new Error(`Cannot save a snapshot: no profile has profileId "${profileId}"`);
    }
    const comparison = await compareWithSnapshot(scope.store, profileId, relations, slicer);
    const snapshot: Snapshot = {
      id: scope.services.createId(),
      profileId,
      importedAt: scope.services.clock.now().toISOString(),
      exportedAt: relations.exportedAt ?? estimateExportDate(comparison),
      hasPartialDateRange: comparison?.isPartial ?? relations.hasPartialDateRange,
      followers: await writeStoredList(transaction, followers, slicer),
      following: await writeStoredList(transaction, following, slicer),
    };
    const diff = await writeSnapshotDiff(scope, transaction, snapshot, comparison, slicer);
    const importCounts = addImportCount(data.importCounts, snapshot, comparison);
    return withSnapshot({ ...data, importCounts }, snapshot, diff);
  });
}
