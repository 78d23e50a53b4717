import { createSetInSlices, filterInSlices, forEachBatch } from "@/lib/async/slicedArrays";
import type { TimeSlicer } from "@/lib/async/timeSlicer";
import { type DateRange, getDateRange } from "@/lib/relations/dateRange";
import type { Relation } from "@/lib/relations/relation";

import { ImportError } from "./errors";
import type { SelectedShard } from "./readSelection";

/** Instagram starts a new followers file after this many records. */
const FULL_SHARD_RECORD_COUNT = 10_000;

export interface MergedList {
  relations: Relation[];
  /** Null when no entry has a date. */
  dateRange: DateRange | null;
}

/** Returns the first gap in the shard numbers of one list, or null. */
export function findMissingShardNumber(shards: readonly SelectedShard[]): number | null {
  const shardNumbers = new Set(shards.map((shard) => shard.shardNumber));
  for (let shardNumber = 1; shardNumber <= shardNumbers.size; shardNumber += 1) {
    if (!shardNumbers.has(shardNumber)) {
      return shardNumber;
    }
  }
  return null;
}

/** No shard states the shard count, so a full last shard is the only sign of a further one. */
export function mayLackLastShard(shards: readonly SelectedShard[]): boolean {
  const lastNumber = Math.max(...shards.map((shard) => shard.shardNumber));
  return shards.some(
    ({ shardNumber, isFromArchive, relations, deletedCount, invalidCount }) =>
      shardNumber === lastNumber &&
      !isFromArchive &&
      relations.length + deletedCount + invalidCount === FULL_SHARD_RECORD_COUNT,
  );
}

/** Merging two exports would keep followers who have left, so copies of a shard must be equal. */
async function assertSameHandles(
  original: SelectedShard,
  copy: SelectedShard,
  slicer: TimeSlicer,
): Promise<void> {
  const originalHandles = await createSetInSlices(original.relations, slicer, (row) => row.handle);
  const copyHandles = await createSetInSlices(copy.relations, slicer, (row) => row.handle);
  const addedRelations = await filterInSlices(
    copy.relations,
    slicer,
    (row) => !originalHandles.has(row.handle),
  );
  if (addedRelations.length > 0 || copyHandles.size !== originalHandles.size) {
    throw new ImportError({ code: "conflicting_lists", fileName: copy.fileName });
  }
}

/** Joins the shards of one list. A repeated handle keeps its latest date, in any file order. */
export async function mergeShards(
  shards: readonly SelectedShard[],
  slicer: TimeSlicer,
): Promise<MergedList> {
  const shardsByNumber = new Map<number, SelectedShard>();
  const handles = new Set<string>();
  const relations: Relation[] = [];
  const repeatedDates = new Map<string, number>();

  // Repeats are rare, so the common path costs one hash table operation.
  function addRelations(batch: readonly Relation[]): void {
    for (const relation of batch) {
      const { handle, since } = relation;
      if (handles.add(handle).size > relations.length) {
        relations.push(relation);
      } else if (since !== null && since > (repeatedDates.get(handle) ?? 0)) {
        repeatedDates.set(handle, since);
      }
    }
  }

  function applyRepeatedDate(relation: Relation): void {
    const since = repeatedDates.get(relation.handle);
    if (since !== undefined && since > (relation.since ?? 0)) {
      relation.since = since;
    }
  }

  for (const shard of shards) {
    const original = shardsByNumber.get(shard.shardNumber);
    if (original !== undefined) {
      await assertSameHandles(original, shard, slicer);
    }
    shardsByNumber.set(shard.shardNumber, shard);
    await forEachBatch(shard.relations, slicer, addRelations);
  }
  if (repeatedDates.size > 0) {
    await forEachBatch(relations, slicer, (batch) => batch.forEach(applyRepeatedDate));
  }
  return { relations, dateRange: await getDateRange(relations, slicer) };
}
