import type { KeyValueStorage } from "@/lib/services/keyValueStorage";

import { StorageReadError } from "./errors";
import type { BlobReference } from "./fields";
import { listChunkKeys } from "./keys";

/**
 * Android cannot read back a value over about 2 MB. A UTF-16 code unit takes at most 3 bytes in
 * UTF-8, so a chunk of this length stays under 500 KB.
 */
const MAX_CHUNK_LENGTH = 160_000;

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

/** Never splits a surrogate pair, because the native storage cannot encode half of one. */
export function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    const limit = start + MAX_CHUNK_LENGTH;
    const end = isHighSurrogate(text.charCodeAt(limit - 1)) ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

export async function readBlob(
  storage: KeyValueStorage,
  ownerId: string,
  blob: BlobReference,
): Promise<string> {
  const keys = listChunkKeys(ownerId, blob);
  const chunks = keys.length === 0 ? [] : await storage.getMany(keys);
  const missingKey = keys[chunks.indexOf(null)];
  if (missingKey !== undefined) {
    throw new StorageReadError("unreadable", missingKey);
  }
  return chunks.join("");
}
