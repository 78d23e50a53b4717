import { z } from "zod";

import {
  type BlobReference,
  blobReferenceSchema,
  countSchema,
  handleSchema,
  idSchema,
  instantSchema,
} from "@/lib/storage/fields";

export const REVIEW_LIST_NAMES = ["nonFollowers", "fans"] as const;
export const REVIEW_OUTCOMES = ["confirmed", "kept", "skipped", "unavailable"] as const;

const actionKindSchema = z.enum(["follow", "unfollow"]);
const reviewListNameSchema = z.enum(REVIEW_LIST_NAMES);

/** storedList.ts describes the content of the two blobs. */
const storedListSchema = z.object({
  count: countSchema,
  handles: blobReferenceSchema,
  dates: blobReferenceSchema,
});

/** The latest import of a profile. */
const snapshotSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  importedAt: instantSchema,
  exportedAt: instantSchema.nullable(),
  hasPartialDateRange: z.boolean(),
  followers: storedListSchema,
  following: storedListSchema,
});

/** The latest change of a profile's followers between two imports. */
const snapshotDiffSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  startsAt: instantSchema,
  endsAt: instantSchema,
  hasPartialDateRange: z.boolean(),
  gained: storedListSchema,
  lost: storedListSchema,
});

/** The counts of one import. A profile's records are in the order of its imports. */
const importCountSchema = z.object({
  profileId: idSchema,
  capturedAt: instantSchema,
  followerCount: countSchema,
  followingCount: countSchema,
  hasPartialDateRange: z.boolean(),
});

const pendingActionSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  targetHandle: handleSchema,
  kind: actionKindSchema,
  confirmedAt: instantSchema,
});

/** "Did you follow?", stored before Instagram opens. An owner has at most one. */
const followQuestionSchema = z.object({
  profileId: idSchema,
  targetHandle: handleSchema,
  kind: actionKindSchema,
  /** The review that the answer advances, if the question came from one. */
  reviewListName: reviewListNameSchema.nullable(),
});

/** A person whom the owner leaves in a list on purpose. Survives imports. */
const keepMarkSchema = z.object({
  profileId: idSchema,
  listName: reviewListNameSchema,
  handle: handleSchema,
});

/** One decision of a review. Records are in the order of the decisions. */
const reviewStepSchema = z.object({
  profileId: idSchema,
  listName: reviewListNameSchema,
  handle: handleSchema,
  outcome: z.enum(REVIEW_OUTCOMES),
});

export const relationRecordSchemas = {
  snapshots: snapshotSchema,
  snapshotDiffs: snapshotDiffSchema,
  importCounts: importCountSchema,
  pendingActions: pendingActionSchema,
  followQuestions: followQuestionSchema,
  keepMarks: keepMarkSchema,
  reviewSteps: reviewStepSchema,
};

export type ActionKind = z.infer<typeof actionKindSchema>;
export type ReviewListName = z.infer<typeof reviewListNameSchema>;
export type StoredList = z.infer<typeof storedListSchema>;
export type Snapshot = z.infer<typeof snapshotSchema>;
export type SnapshotDiff = z.infer<typeof snapshotDiffSchema>;
export type ImportCount = z.infer<typeof importCountSchema>;
export type PendingAction = z.infer<typeof pendingActionSchema>;
export type FollowQuestion = z.infer<typeof followQuestionSchema>;
export type KeepMark = z.infer<typeof keepMarkSchema>;
export type ReviewStep = z.infer<typeof reviewStepSchema>;

export interface TablesWithBlobs {
  snapshots: readonly Snapshot[];
  snapshotDiffs: readonly SnapshotDiff[];
}

export function listStoredLists(data: TablesWithBlobs): StoredList[] {
  return [
    ...data.snapshots.flatMap((snapshot) => [snapshot.followers, snapshot.following]),
    ...data.snapshotDiffs.flatMap((diff) => [diff.gained, diff.lost]),
  ];
}

export function listRelationBlobs(data: TablesWithBlobs): BlobReference[] {
  return listStoredLists(data).flatMap((list) => [list.handles, list.dates]);
}
