import { z } from "zod";

import {
  type BlobReference,
  blobReferenceSchema,
  handleSchema,
  idSchema,
  instantSchema,
} from "@/lib/storage/fields";

const snapshotSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  importedAt: instantSchema,
  exportedAt: instantSchema.nullable(),
  hasPartialDateRange: z.boolean(),
  followers: blobReferenceSchema,
  following: blobReferenceSchema,
});

const pendingActionSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  targetHandle: handleSchema,
  kind: z.enum(["follow", "unfollow"]),
  confirmedAt: instantSchema,
});

export const relationRecordSchemas = {
  snapshots: snapshotSchema,
  pendingActions: pendingActionSchema,
};

export type Snapshot = z.infer<typeof snapshotSchema>;
export type PendingAction = z.infer<typeof pendingActionSchema>;

export function listRelationBlobs(data: { snapshots: readonly Snapshot[] }): BlobReference[] {
  return data.snapshots.flatMap((snapshot) => [snapshot.followers, snapshot.following]);
}
