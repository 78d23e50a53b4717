import JSZip, { type JSZipObject } from "jszip";

import type { TimeSlicer } from "@/lib/async/timeSlicer";

import { FormatError } from "./errors";

declare module "jszip" {
  interface JSZipObject {
    /** Documented by JSZip, but absent from its type declarations. */
    internalStream(type: "uint8array"): JSZipStreamHelper<Uint8Array>;
  }
}

/** "PK" and the marker of the first local file header. */
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export function hasZipSignature(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Reads the archive's directory. No entry is decompressed. */
export async function listZipEntries(bytes: Uint8Array): Promise<JSZipObject[]> {
  try {
    const archive = await JSZip.loadAsync(bytes);
    return Object.values(archive.files).filter((entry) => !entry.dir);
  } catch (cause) {
    throw new FormatError(`Cannot open a ZIP of ${bytes.length} bytes`, { cause });
  }
}

/**
 * Decompresses `entry` block by block. `onProgress` runs after each block, with the number of
 * bytes so far, and stops the decompression by throwing. The size that the archive declares is
 * not used, because it can be false.
 */
export async function decompressEntry(
  entry: JSZipObject,
  slicer: TimeSlicer,
  onProgress: (byteCount: number, fraction: number) => void,
): Promise<Uint8Array[]> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  let fraction = 0;
  let hasEnded = false;
  let streamError: Error | undefined;
  let notifyEvent = (): void => {};

  // JSZip schedules blocks with setImmediate, which does not release React Native's thread, so the
  // stream is paused after each block.
  const stream = entry.internalStream("uint8array");
  stream.on("data", (chunk, { percent }) => {
    stream.pause();
    chunks.push(chunk);
    byteCount += chunk.length;
    fraction = percent / 100;
    notifyEvent();
  });
  stream.on("end", () => {
    hasEnded = true;
    notifyEvent();
  });
  stream.on("error", (error) => {
    streamError = error;
    notifyEvent();
  });

  while (!hasEnded && streamError === undefined) {
    await new Promise<void>((resolve) => {
      notifyEvent = resolve;
      stream.resume();
    });
    await slicer.yieldIfDue();
    onProgress(byteCount, fraction);
  }
  if (streamError !== undefined) {
    throw new FormatError(`Cannot decompress entry "${entry.name}"`, { cause: streamError });
  }
  return chunks;
}
