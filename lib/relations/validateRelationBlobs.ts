import { fromUnixTime, isValid } from "date-fns";

import { type Comparator, forEachBatch, mapInSlices } from "@/lib/async/slicedArrays";
import { createTimeSlicer } from "@/lib/async/timeSlicer";
import { HANDLE_PATTERN } from "@/lib/profiles/handle";
import { StorageReadError } from "@/lib/storage/errors";

import { listStoredLists, type TablesWithBlobs } from "./records";
import type { Relation } from "./relation";
import { compareByDate, compareByName } from "./sortedRelations";
import { type ReadBlob, readStoredList } from "./storedList";

function isValidRelation({ handle, since }: Relation): boolean {
  return HANDLE_PATTERN.test(handle) && (since === null || isValid(fromUnixTime(since)));
}

/** The order is strict, so a repeated relation fails too. */
function isAfterPrevious(
  relations: readonly (Relation | undefined)[],
  index: number,
  compare: Comparator<Relation>,
): boolean {
  const previous = relations[index - 1];
  const current = relations[index];
  return previous === undefined || current === undefined || compare(previous, current) < 0;
}

/**
 * Checks every handle, date and order in the blobs that `data` references, for content that this
 * app did not write itself. Rejects with a StorageReadError at the first invalid blob.
 */
export async function validateRelationBlobs(
  data: TablesWithBlobs,
  readBlob: ReadBlob,
): Promise<void> {
  const slicer = createTimeSlicer();
  for (const list of listStoredLists(data)) {
    const { byName, dateOrder } = await readStoredList(readBlob, list, slicer);
    const byDate = await mapInSlices(dateOrder, slicer, (index) => byName[index]);
    await forEachBatch(byName, slicer, (batch, startIndex) => {
      const isValidBatch = batch.every(
        (relation, index) =>
          isValidRelation(relation) &&
          isAfterPrevious(byName, startIndex + index, compareByName) &&
          isAfterPrevious(byDate, startIndex + index, compareByDate),
      );
      if (!isValidBatch) {
        throw new StorageReadError("unreadable", list.handles.id);
      }
    });
  }
}
