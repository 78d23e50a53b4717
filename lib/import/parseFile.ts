import type { TimeSlicer } from "@/lib/async/timeSlicer";

import type { FileRole } from "./fileNames";
import { parseHtmlList } from "./htmlList";
import { parseConnections, parseJsonList, parseOwnerHandle } from "./jsonFiles";
import type { ListContent, ListKind } from "./listContent";

/** The HTML parser, the slowest consumer, reads this much in about a frame. */
const TEXT_CHUNK_BYTES = 32 * 1024;

export type ProgressHandler = (fraction: number) => void;

export interface Shard extends ListContent {
  kind: ListKind;
  shardNumber: number;
}

export interface ParsedFile {
  shards: Shard[];
  ownerHandle: string | null;
}

/** Decodes UTF-8, without a byte order mark, and yields the thread between chunks. */
async function* decodeText(
  byteChunks: readonly Uint8Array[],
  slicer: TimeSlicer,
  onProgress: ProgressHandler,
): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  for (const [index, bytes] of byteChunks.entries()) {
    for (let offset = 0; offset < bytes.length; offset += TEXT_CHUNK_BYTES) {
      await slicer.yieldIfDue();
      onProgress((index + offset / bytes.length) / byteChunks.length);
      yield decoder.decode(bytes.subarray(offset, offset + TEXT_CHUNK_BYTES), { stream: true });
    }
  }
  yield decoder.decode();
}

/** Rejects with a FormatError when the content does not suit `role`. */
export async function parseFile(
  role: FileRole,
  byteChunks: readonly Uint8Array[],
  slicer: TimeSlicer,
  onProgress: ProgressHandler,
): Promise<ParsedFile> {
  const textChunks = decodeText(byteChunks, slicer, onProgress);
  switch (role.type) {
    case "personal_information":
      return { shards: [], ownerHandle: await parseOwnerHandle(textChunks) };
    case "connections": {
      const contents = [...(await parseConnections(textChunks))];
      const shards = contents.map(([kind, content]) => ({ ...content, kind, shardNumber: 1 }));
      return { shards, ownerHandle: null };
    }
    case "list": {
      const { kind, shardNumber, format } = role;
      const content = await (format === "html"
        ? parseHtmlList(textChunks, slicer)
        : parseJsonList(textChunks, kind));
      return { shards: content ? [{ ...content, kind, shardNumber }] : [], ownerHandle: null };
    }
  }
}
