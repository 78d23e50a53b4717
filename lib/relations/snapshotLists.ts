import { createSetInSlices, forEachBatch } from "@/lib/async/slicedArrays";
import { createTimeSlicer } from "@/lib/async/timeSlicer";

import type { Snapshot } from "./records";
import type { Relation } from "./relation";
import {
  filterRelations,
  findRelation,
  type SortedRelations,
  sortRelations,
} from "./sortedRelations";
import { type ReadBlob, readStoredList } from "./storedList";

export const LIST_NAMES = ["fans", "nonFollowers", "mutual", "follows", "followedBy"] as const;

export type ListName = (typeof LIST_NAMES)[number];

/** The five lists as the export has them, without pending actions. */
export type SnapshotLists = Record<ListName, SortedRelations>;

/** A mutual relationship began with the later of its two follows. */
function createMutualRow(follower: Relation, following: Relation): Relation {
  return (follower.since ?? -Infinity) > (following.since ?? -Infinity) ? follower : following;
}

/** Returns one person's row in each list that contains them, given their rows in the export. */
export function getPersonRows(
  follower: Relation | undefined,
  following: Relation | undefined,
): Record<ListName, Relation | undefined> {
  return {
    fans: following ? undefined : follower,
    nonFollowers: follower ? undefined : following,
    mutual: follower && following && createMutualRow(follower, following),
    follows: following,
    followedBy: follower,
  };
}

export async function readSnapshotLists(
  readBlob: ReadBlob,
  snapshot: Snapshot,
): Promise<SnapshotLists> {
  const slicer = createTimeSlicer();
  const followedBy = await readStoredList(readBlob, snapshot.followers, slicer);
  const follows = await readStoredList(readBlob, snapshot.following, slicer);

  // Instagram limits following to 7,500 people, so the two lists are matched from that side.
  const mutualRows: Relation[] = [];
  await forEachBatch(follows.byName, slicer, (batch) => {
    for (const following of batch) {
      const follower = findRelation(followedBy, following.handle);
      if (follower !== undefined) {
        mutualRows.push(createMutualRow(follower, following));
      }
    }
  });
  const mutualHandles = await createSetInSlices(mutualRows, slicer, (row) => row.handle);
  const isOneSided = (row: Relation): boolean => !mutualHandles.has(row.handle);

  return {
    fans: await filterRelations(followedBy, slicer, isOneSided),
    nonFollowers: await filterRelations(follows, slicer, isOneSided),
    mutual: await sortRelations(mutualRows, slicer),
    follows,
    followedBy,
  };
}
