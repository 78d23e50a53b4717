import { buf as updateCrc32 } from "crc-32";

import type { TimeSlicer } from "@/lib/async/timeSlicer";

/** Takes less than a frame. */
const SLICE_BYTES = 64 * 1024;

/** Resolves to the checksum as an unsigned 32-bit integer. */
export async function computeCrc32(bytes: Uint8Array, slicer: TimeSlicer): Promise<number> {
  let crc = 0;
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
    crc = updateCrc32(bytes.subarray(offset, offset + SLICE_BYTES), crc);
    await slicer.yieldIfDue();
  }
  return crc >>> 0;
}
