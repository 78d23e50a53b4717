import { addDays, isAfter } from "date-fns";

import type { OwnerData } from "@/lib/storage/ownerData";

import type { Snapshot, SnapshotDiff } from "./records";

const STALE_AFTER_DAYS = 30;

export function findSnapshot(data: OwnerData, profileId: string): Snapshot | undefined {
  return data.snapshots.find((snapshot) => snapshot.profileId === profileId);
}

export function findSnapshotDiff(data: OwnerData, profileId: string): SnapshotDiff | undefined {
  return data.snapshotDiffs.find((diff) => diff.profileId === profileId);
}

/** The best known ISO instant at which the lists of `snapshot` were true. */
export function getCaptureTime(snapshot: Pick<Snapshot, "exportedAt" | "importedAt">): string {
  return snapshot.exportedAt ?? snapshot.importedAt;
}

export function isSnapshotStale(snapshot: Snapshot, now: Date): boolean {
  return isAfter(now, addDays(getCaptureTime(snapshot), STALE_AFTER_DAYS));
}
