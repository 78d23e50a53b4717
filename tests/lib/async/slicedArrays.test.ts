import { filterInSlices, mapInSlices, sortInSlices } from "@/lib/async/slicedArrays";
import { createTimeSlicer } from "@/lib/async/timeSlicer";

const ITEMS = Array.from({ length: 10_001 }, (_, index) => ({ index, key: (index * 7919) % 101 }));

test("sorting several batches equals a stable sort", async () => {
  const compare = (left: { key: number }, right: { key: number }) => left.key - right.key;

  const actual = await sortInSlices(ITEMS, createTimeSlicer(), compare);

  expect(actual).toEqual([...ITEMS].sort(compare));
});

test("mapping several batches keeps every item in order", async () => {
  const actual = await mapInSlices(ITEMS, createTimeSlicer(), (item) => item.index);

  expect(actual).toEqual([...ITEMS.keys()]);
});

test("filtering offers the thread between batches", async () => {
  const slicer = { yieldIfDue: jest.fn(async () => {}) };

  await filterInSlices(ITEMS, slicer, () => true);

  expect(slicer.yieldIfDue).toHaveBeenCalledTimes(5);
});
