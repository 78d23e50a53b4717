import { filterInSlices, joinInSlices, mapInSlices, sortInSlices } from "@/lib/async/slicedArrays";
import { createTimeSlicer } from "@/lib/async/timeSlicer";

const ITEMS = Array.from({ length: 10_001 }, (_, index) => ({ index, key: (index * 7919) % 101 }));

test("sorting several batches equals a stable sort", async () => {
  const compareByKey = (left: { key: number }, right: { key: number }) => left.key - right.key;

  const actual = await sortInSlices(ITEMS, createTimeSlicer(), compareByKey);

  expect(actual).toEqual([...ITEMS].sort(compareByKey));
});

test("sorting batches that are already in order keeps them", async () => {
  const actual = await sortInSlices(
    ITEMS,
    createTimeSlicer(),
    (left, right) => left.index - right.index,
  );

  expect(actual).toEqual(ITEMS);
});

test("joining several batches equals one join", async () => {
  const indexes = [...ITEMS.keys()];

  expect(await joinInSlices(indexes, createTimeSlicer(), ",")).toBe(indexes.join(","));
});

test("mapping several batches keeps every item in order", async () => {
  const actual = await mapInSlices(ITEMS, createTimeSlicer(), (item) => item.index);

  expect(actual).toEqual([...ITEMS.keys()]);
});

test("filtering yields between batches", async () => {
  const slicer = { yieldIfDue: jest.fn(async () => {}) };

  await filterInSlices(ITEMS, slicer, () => true);

  expect(slicer.yieldIfDue).toHaveBeenCalledTimes(5);
});
