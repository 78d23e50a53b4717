import { Zip, type ZipInputFile } from "fflate";

import type { TimeSlicer } from "@/lib/async/timeSlicer";
import type { TemporaryFile } from "@/lib/services/sharing";
import { guardWrite } from "@/lib/storage/errors";

import { computeCrc32 } from "./crc32";
import { MAX_ENTRY_BYTES } from "./zipDirectory";

export interface ZipWriter {
  /** Resolves when the entry is in the file, so that only one entry is in memory at a time. */
  writeEntry(path: string, bytes: Uint8Array): Promise<void>;
  writeDirectory(): Promise<void>;
}

/** Entries are not compressed: nearly all of a backup is JPEG data, which does not shrink. */
export function createZipWriter(file: TemporaryFile, slicer: TimeSlicer): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      await guardWrite(file.uri, () => file.appendBytes(chunk));
    }
  }

  return {
    async writeEntry(path, bytes) {
      if (bytes.length > MAX_ENTRY_BYTES) {
        throw new Error(`Entry "${path}" has ${bytes.length} bytes; limit is ${MAX_ENTRY_BYTES}`);
      }
      const crc = await computeCrc32(bytes, slicer);
      const entry: ZipInputFile = { filename: path, size: bytes.length, crc, compression: 0 };
      // `add` assigns the callback that receives the content.
      zip.add(entry);
      entry.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, true);
      await flushChunks();
    },
    async writeDirectory() {
      zip.end();
      await flushChunks();
    },
  };
}
