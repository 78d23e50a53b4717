import { forEachBatch } from "@/lib/async/slicedArrays";
import { createTimeSlicer } from "@/lib/async/timeSlicer";

import type { Snapshot } from "./records";
import type { Relation } from "./relation";
import { createRowSet, type RowSet, withoutHandles } from "./rowSet";
import { findRelation, sortRelations } from "./sortedRelations";
import { type ReadBlob, readStoredList } from "./storedList";

export const LIST_NAMES = ["fans", "nonFollowers", "mutual", "follows", "followedBy"] as const;

export type ListName = (typeof LIST_NAMES)[number];

/** The five lists as the export has them, without pending actions. */
export type SnapshotLists = Record<ListName, RowSet>;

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
  const followedBy = createRowSet(await readStoredList(readBlob, snapshot.followers, slicer));
  const follows = createRowSet(await readStoredList(readBlob, snapshot.following, slicer));

  // Instagram limits following to 7,500 people, so the two lists are matched from that side.
  let fans = followedBy;
  let nonFollowers = follows;
  const mutualRows: Relation[] = [];
  await forEachBatch(follows.relations.byName, slicer, (batch) => {
    const rows = batch.flatMap((following) => {
      const follower = findRelation(followedBy.relations, following.handle);
      return follower ? createMutualRow(follower, following) : [];
    });
    const handles = new Set(rows.map((row) => row.handle));
    fans = withoutHandles(fans, handles);
    nonFollowers = withoutHandles(nonFollowers, handles);
    mutualRows.push(...rows);
  });
  const mutual = createRowSet(await sortRelations(mutualRows, slicer));
  return { fans, nonFollowers, mutual, follows, followedBy };
}
