import { createSetInSlices, filterInSlices } from "@/lib/async/slicedArrays";
import { createTimeSlicer, type TimeSlicer } from "@/lib/async/timeSlicer";
import { reportError } from "@/lib/errors/reportError";
import { findProfile } from "@/lib/profiles/profileRules";
import type { OwnerData } from "@/lib/storage/ownerData";
import type { OwnerScope } from "@/lib/storage/ownerScope";
import type { Transaction } from "@/lib/storage/transaction";

import { diffFollowers } from "./followerDiff";
import type { Snapshot, SnapshotDiff } from "./records";
import type { ExportedRelations } from "./relation";
import { findSnapshot, findSnapshotDiff, getCaptureTime } from "./snapshotRules";
import { type SortedRelations, sortRelations } from "./sortedRelations";
import { readStoredHandles, readStoredList, writeStoredList } from "./storedList";

/** A new import is the remedy for an unreadable snapshot, so it must not fail because of one. */
function ignoreUnreadableSnapshot(error: unknown): null {
  reportError(error);
  return null;
}

/** Positive when `current` was exported later, and 0 when an export date is unknown. */
function compareExportDates(previous: Snapshot, current: Snapshot): number {
  return previous.exportedAt === null || current.exportedAt === null
    ? 0
    : Date.parse(current.exportedAt) - Date.parse(previous.exportedAt);
}

/** Resolves to the diff that belongs to `snapshot`, if there can be one. */
async function writeSnapshotDiff(
  { store, services }: OwnerScope,
  transaction: Transaction,
  snapshot: Snapshot,
  followers: SortedRelations,
  slicer: TimeSlicer,
): Promise<SnapshotDiff | undefined> {
  const previous = findSnapshot(store.getState(), snapshot.profileId);
  // Against a later export, new followers would be reported as lost and lost ones as new.
  if (previous === undefined || compareExportDates(previous, snapshot) < 0) {
    return undefined;
  }
  const previousFollowers = await readStoredList(store.readBlob, previous.followers, slicer).catch(
    ignoreUnreadableSnapshot,
  );
  if (previousFollowers === null) {
    return undefined;
  }
  const { gained, lost } = await diffFollowers(
    { followers: previousFollowers, hasPartialDateRange: previous.hasPartialDateRange },
    { followers, hasPartialDateRange: snapshot.hasPartialDateRange },
    slicer,
  );
  const previousDiff = findSnapshotDiff(store.getState(), snapshot.profileId);
  const isSameExport =
    gained.byName.length + lost.byName.length === 0 && compareExportDates(previous, snapshot) === 0;
  if (isSameExport && previousDiff !== undefined) {
    return previousDiff;
  }
  return {
    id: services.createId(),
    profileId: snapshot.profileId,
    startsAt: getCaptureTime(previous),
    endsAt: getCaptureTime(snapshot),
    hasPartialDateRange: previous.hasPartialDateRange || snapshot.hasPartialDateRange,
    gained: await writeStoredList(transaction, gained, slicer),
    lost: await writeStoredList(transaction, lost, slicer),
  };
}

/** Keep marks stay. Everything that describes the previous lists is removed. */
function withSnapshot(data: OwnerData, snapshot: Snapshot, diff?: SnapshotDiff): OwnerData {
  const { profileId, importedAt, hasPartialDateRange } = snapshot;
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
    importCounts: [
      ...data.importCounts,
      { profileId, capturedAt: getCaptureTime(snapshot), ...counts, hasPartialDateRange },
    ],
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
    const snapshot: Snapshot = {
      id: scope.services.createId(),
      profileId,
      importedAt: scope.services.clock.now().toISOString(),
      exportedAt: relations.exportedAt,
      hasPartialDateRange: relations.hasPartialDateRange,
      followers: await writeStoredList(transaction, followers, slicer),
      following: await writeStoredList(transaction, following, slicer),
    };
    const diff = await writeSnapshotDiff(scope, transaction, snapshot, followers, slicer);
    return withSnapshot(data, snapshot, diff);
  });
}

/**
 * Counts the stored followers that `relations` still contains. Resolves to null when the profile
 * has no readable snapshot.
 */
export async function countRetainedFollowers(
  { store }: OwnerScope,
  profileId: string,
  relations: Pick<ExportedRelations, "followers">,
): Promise<{ previousCount: number; retainedCount: number } | null> {
  const snapshot = findSnapshot(store.getState(), profileId);
  if (snapshot === undefined) {
    return null;
  }
  const previousHandles = await readStoredHandles(store.readBlob, snapshot.followers).catch(
    ignoreUnreadableSnapshot,
  );
  if (previousHandles === null) {
    return null;
  }
  const slicer = createTimeSlicer();
  const handles = await createSetInSlices(relations.followers, slicer, (row) => row.handle);
  const retained = await filterInSlices(previousHandles, slicer, (handle) => handles.has(handle));
  return { previousCount: previousHandles.length, retainedCount: retained.length };
}
