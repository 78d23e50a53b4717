import { createSetInSlices, filterInSlices, forEachBatch } from "@/lib/async/slicedArrays";
import type { TimeSlicer } from "@/lib/async/timeSlicer";
import type { Relation } from "@/lib/relations/relation";

import { ImportError } from "./errors";
import type { SelectedShard } from "./readSelection";

/** Instagram starts a new followers file after this many records. */
const FULL_SHARD_RECORD_COUNT = 10_000;

/** In Unix seconds. */
export interface DateRange {
  oldest: number;
  newest: number;
}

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

async function getDateRange(
  relations: readonly Relation[],
  slicer: TimeSlicer,
): Promise<DateRange | null> {
  let oldest = Infinity;
  let newest = -Infinity;
  await forEachBatch(relations, slicer, (batch) => {
    for (const { since } of batch) {
      if (since !== null) {
        oldest = since < oldest ? since : oldest;
        newest = since > newest ? since : newest;
      }
    }
  });
  return oldest <= newest ? { oldest, newest } : null;
}

/** Joins the shards of one list. A repeated handle keeps its latest date, in any file order. */
export async function mergeShards(
  shards: readonly SelectedShard[],
  slicer: TimeSlicer,
): Promise<MergedList> {
  const shardsByNumber = new Map<number, SelectedShard>();
  const relationsByHandle = new Map<string, Relation>();
  const relations: Relation[] = [];

  function addRelation(relation: Relation): void {
    const existing = relationsByHandle.get(relation.handle);
    if (existing === undefined) {
      relationsByHandle.set(relation.handle, relation);
      relations.push(relation);
    } else if ((relation.since ?? 0) > (existing.since ?? 0)) {
      existing.since = relation.since;
    }
  }

  for (const shard of shards) {
    const original = shardsByNumber.get(shard.shardNumber);
    if (original !== undefined) {
      await assertSameHandles(original, shard, slicer);
    }
    shardsByNumber.set(shard.shardNumber, shard);
    await forEachBatch(shard.relations, slicer, (batch) => batch.forEach(addRelation));
  }
  return { relations, dateRange: await getDateRange(relations, slicer) };
}
