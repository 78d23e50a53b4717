import type { TimeSlicer } from "./timeSlicer";

/** Sorting this many items takes about one slice on a phone. Every other operation takes less. */
const BATCH_SIZE = 2048;

export type Comparator<Item> = (left: Item, right: Item) => number;

/** Calls `processBatch` for consecutive parts of `items`, and lets the UI run between them. */
export async function forEachBatch<Item>(
  items: readonly Item[],
  slicer: TimeSlicer,
  processBatch: (batch: Item[], startIndex: number) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    processBatch(items.slice(startIndex, startIndex + BATCH_SIZE), startIndex);
    await slicer.yieldIfDue();
  }
}

export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  slicer: TimeSlicer,
  transform: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachBatch(items, slicer, (batch) => results.push(...batch.map(transform)));
  return results;
}

export async function filterInSlices<Item>(
  items: readonly Item[],
  slicer: TimeSlicer,
  isIncluded: (item: Item) => boolean,
): Promise<Item[]> {
  const results: Item[] = [];
  await forEachBatch(items, slicer, (batch) => results.push(...batch.filter(isIncluded)));
  return results;
}

export async function createSetInSlices<Item, Key>(
  items: readonly Item[],
  slicer: TimeSlicer,
  getKey: (item: Item) => Key,
): Promise<Set<Key>> {
  const keys = new Set<Key>();
  await forEachBatch(items, slicer, (batch) => batch.forEach((item) => keys.add(getKey(item))));
  return keys;
}

export async function joinInSlices<Item>(
  items: readonly Item[],
  slicer: TimeSlicer,
  separator: string,
): Promise<string> {
  const parts: string[] = [];
  await forEachBatch(items, slicer, (batch) => parts.push(batch.join(separator)));
  return parts.join(separator);
}

/** A stable merge sort that returns a new array. */
export async function sortInSlices<Item extends object>(
  items: readonly Item[],
  slicer: TimeSlicer,
  compare: Comparator<Item>,
): Promise<Item[]> {
  if (items.length <= BATCH_SIZE) {
    await slicer.yieldIfDue();
    return items.slice().sort(compare);
  }
  const middleIndex = Math.floor(items.length / 2);
  const left = await sortInSlices(items.slice(0, middleIndex), slicer, compare);
  const right = await sortInSlices(items.slice(middleIndex), slicer, compare);
  // Exports list the newest follow first, so sorting by date rarely has anything to merge.
  if (compare(left.at(-1) as Item, right[0] as Item) <= 0) {
    return left.concat(right);
  }

  const merged: Item[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  let leftItem = left[0];
  let rightItem = right[0];
  while (leftItem !== undefined && rightItem !== undefined) {
    if (compare(leftItem, rightItem) <= 0) {
      merged.push(leftItem);
      leftItem = left[++leftIndex];
    } else {
      merged.push(rightItem);
      rightItem = right[++rightIndex];
    }
    if (merged.length % BATCH_SIZE === 0) {
      await slicer.yieldIfDue();
    }
  }
  return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
}
