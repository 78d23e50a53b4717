import { randomBytes } from "node:crypto";
import { crc32 } from "node:zlib";

import { createTimeSlicer } from "@/lib/async/timeSlicer";
import { computeCrc32 } from "@/lib/backup/crc32";

test.each([0, 1, 3, 4, 7, 131_072, 300_001])(
  "the checksum of %d unaligned bytes equals zlib's",
  async (byteCount) => {
    const bytes = randomBytes(byteCount + 1).subarray(1);

    expect(await computeCrc32(bytes, createTimeSlicer())).toBe(crc32(bytes));
  },
);
