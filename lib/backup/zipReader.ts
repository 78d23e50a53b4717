import { inflateSync } from "fflate";

import type { TimeSlicer } from "@/lib/async/timeSlicer";
import type { PickedFile } from "@/lib/services/documentPicker";

import { computeCrc32 } from "./crc32";
import { MAX_ENTRY_BYTES, readRange, readView, readZipDirectory } from "./zipDirectory";

const LOCAL_HEADER_SIZE = 30;

export interface ZipReader {
  /** Rejects when the entry is missing or oversized, or when its checksum differs. */
  readEntry(path: string, slicer: TimeSlicer): Promise<Uint8Array>;
}

/** Reads only the directory. Each entry is read from `file` on request. */
export async function openZipReader(file: PickedFile): Promise<ZipReader> {
  const entries = await readZipDirectory(file);
  return {
    async readEntry(path, slicer) {
      const entry = entries.get(path);
      if (entry === undefined || entry.size > MAX_ENTRY_BYTES) {
        throw new Error(`Entry "${path}" is missing or has more than ${MAX_ENTRY_BYTES} bytes`);
      }
      const header = await readView(file, entry.headerOffset, LOCAL_HEADER_SIZE);
      const pathAndExtraSize = header.getUint16(26, true) + header.getUint16(28, true);
      const contentOffset = entry.headerOffset + LOCAL_HEADER_SIZE + pathAndExtraSize;
      const content = await readRange(file, contentOffset, entry.compressedSize);
      // The app does not compress, but a backup may have been repacked by another tool.
      const bytes = entry.isCompressed
        ? inflateSync(content, { out: new Uint8Array(entry.size) })
        : content;
      if ((await computeCrc32(bytes, slicer)) !== entry.crc) {
        throw new Error(`Entry "${path}" does not match its CRC-32`);
      }
      return bytes;
    },
  };
}
