import { createTimeSlicer, type TimeSlicer } from "@/lib/async/timeSlicer";

export interface ProgressOptions {
  /** Aborting makes the operation reject without changing any data. */
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?(fraction: number): void;
}

interface ProgressTracker {
  slicer: TimeSlicer;
  completeStep(): void;
}

export function createProgressTracker(
  stepCount: number,
  { signal, onProgress }: ProgressOptions,
): ProgressTracker {
  let completedCount = 0;
  return {
    slicer: createTimeSlicer(signal),
    completeStep() {
      completedCount += 1;
      onProgress?.(completedCount / stepCount);
    },
  };
}
