import { createTimeSlicer } from "@/lib/async/timeSlicer";

beforeEach(() => jest.useFakeTimers());

test("within a slice, yieldIfDue does not yield", async () => {
  await createTimeSlicer().yieldIfDue();

  expect(jest.getTimerCount()).toBe(0);
});

test("after a slice, a waiting timer runs before the computation continues", async () => {
  const slicer = createTimeSlicer();
  jest.advanceTimersByTime(16);
  const events: string[] = [];
  setTimeout(() => events.push("timer"), 0);

  void slicer.yieldIfDue().then(() => events.push("computation"));
  await jest.runAllTimersAsync();

  expect(events).toEqual(["timer", "computation"]);
});

test("an aborted signal rejects", async () => {
  const controller = new AbortController();
  const slicer = createTimeSlicer(controller.signal);

  controller.abort();

  await expect(slicer.yieldIfDue()).rejects.toThrow("aborted");
});
