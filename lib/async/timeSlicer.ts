/** Leaves the rest of a frame for rendering. */
const DEFAULT_SLICE_DURATION_MS = 12;

export interface TimeSlicer {
  /**
   * Lets the UI render and handle touches if the current slice is used up. Rejects once the
   * signal is aborted.
   */
  yieldIfDue(): Promise<void>;
}

/** Divides a long computation on the JavaScript thread into slices. */
export function createTimeSlicer(
  signal?: AbortSignal,
  sliceDurationMs = DEFAULT_SLICE_DURATION_MS,
): TimeSlicer {
  let sliceStart = performance.now();
  return {
    async yieldIfDue() {
      if (performance.now() - sliceStart >= sliceDurationMs) {
        // React Native's setImmediate is a microtask, so only a timer releases the thread.
        await new Promise((resolve) => setTimeout(resolve, 0));
        sliceStart = performance.now();
      }
      if (signal?.aborted) {
        throw new Error("The computation was aborted");
      }
    },
  };
}
