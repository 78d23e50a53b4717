// A list is stored in both of its orders, as two blobs of about 25 bytes per relation in total.
//
// handles  The handles in name order, one per line. Search across profiles reads only this blob.
// dates    JSON. `order` holds the line indexes of the relations in date order. `offsets` holds
//          each date minus the one before it (the first minus 0), which takes half the digits of
//          a date. Relations past the end of `offsets` have no date.
import { z } from "zod";

import { forEachBatch, joinInSlices, mapInSlices } from "@/lib/async/slicedArrays";
import type { TimeSlicer } from "@/lib/async/timeSlicer";
import { StorageReadError } from "@/lib/storage/errors";
import type { BlobReference } from "@/lib/storage/fields";
import type { Transaction } from "@/lib/storage/transaction";
import { parseStoredJson } from "@/lib/storage/versionedRecord";

import type { StoredList } from "./records";
import type { Relation } from "./relation";
import { countDatedRelations, type SortedRelations } from "./sortedRelations";

export const HANDLE_SEPARATOR = "\n";

export type ReadBlob = (blob: BlobReference) => Promise<string>;

// readStoredList checks the elements. z.array would take longer than the rest of the read.
const numberArraySchema = z.custom<number[]>(Array.isArray);
const datesSchema = z.object({ order: numberArraySchema, offsets: numberArraySchema });

async function encodeDates(relations: SortedRelations, slicer: TimeSlicer): Promise<string> {
  let previousSince = 0;
  const datedIndexes = relations.dateOrder.slice(0, countDatedRelations(relations));
  const offsets = await mapInSlices(datedIndexes, slicer, (index) => {
    const offset = Number(relations.byName[index]?.since) - previousSince;
    previousSince += offset;
    return offset;
  });
  // One JSON.stringify of a million numbers would block the thread for several frames.
  const orderText = await joinInSlices(relations.dateOrder, slicer, ",");
  return `{"order":[${orderText}],"offsets":[${await joinInSlices(offsets, slicer, ",")}]}`;
}

export async function writeStoredList(
  transaction: Transaction,
  relations: SortedRelations,
  slicer: TimeSlicer,
): Promise<StoredList> {
  const handles = await mapInSlices(relations.byName, slicer, (relation) => relation.handle);
  return {
    count: handles.length,
    handles: await transaction.writeBlob(await joinInSlices(handles, slicer, HANDLE_SEPARATOR)),
    dates: await transaction.writeBlob(await encodeDates(relations, slicer)),
  };
}

/** Resolves to the handles in name order. */
async function readStoredHandles(readBlob: ReadBlob, list: StoredList): Promise<string[]> {
  const text = await readBlob(list.handles);
  const handles = text === "" ? [] : text.split(HANDLE_SEPARATOR);
  if (handles.length !== list.count) {
    throw new StorageReadError("unreadable", list.handles.id);
  }
  return handles;
}

/** Rejects with a StorageReadError when the blobs do not have the structure of a list. */
export async function readStoredList(
  readBlob: ReadBlob,
  list: StoredList,
  slicer: TimeSlicer,
): Promise<SortedRelations> {
  const handles = await readStoredHandles(readBlob, list);
  const byName = await mapInSlices(handles, slicer, (handle): Relation => ({
    handle,
    since: null,
  }));

  const datesText = await readBlob(list.dates);
  const { order, offsets } = parseStoredJson(list.dates.id, datesText, datesSchema);
  if (order.length !== list.count) {
    throw new StorageReadError("unreadable", list.dates.id);
  }
  let since = 0;
  await forEachBatch(order, slicer, (batch, startIndex) =>
    batch.forEach((lineIndex, index) => {
      const relation = byName[lineIndex];
      const offset = offsets[startIndex + index];
      if (typeof lineIndex !== "number" || relation === undefined) {
        throw new StorageReadError("unreadable", list.dates.id);
      }
      if (typeof offset === "number") {
        since += offset;
        relation.since = since;
      }
    }),
  );
  return { byName, dateOrder: order };
}
