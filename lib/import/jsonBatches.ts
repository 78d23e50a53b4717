import { FormatError } from "./errors";

/** About 300 records, which JSON.parse reads in a few milliseconds on a phone. */
const BATCH_LENGTH = 64 * 1024;
/** The end of a batch that is searched for a separator. Several times the length of a record. */
const SEARCH_LENGTH = 2048;

/** The container that holds the records: the root, or a member of the root object. */
export interface Container {
  opening: string;
  closing: string;
  /** Matches from the last character of one record to the first character of the next. */
  separator: RegExp;
}

export const ARRAY_OF_OBJECTS: Container = { opening: "[", closing: "]", separator: /\}\s*,\s*\{/ };
export const MAP_OF_STRINGS: Container = { opening: "{", closing: "}", separator: /"\s*,\s*"/ };

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Returns undefined for invalid JSON. */
export function tryParseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Cuts `text`, the start of a document, between two records, and closes the first part. That part
 * parses only if the separator is neither in a string nor in a nested value, so JSON.parse itself
 * verifies the cut. Returns null when there is no valid cut.
 */
function splitBatch(
  text: string,
  { opening, closing, separator }: Container,
): { batch: unknown; remainder: string } | null {
  const searchStart = text.length - SEARCH_LENGTH;
  const match = separator.exec(text.slice(searchStart));
  if (match === null) {
    return null;
  }
  const separatorStart = searchStart + match.index;
  const rootClosing = /^\s*\{/.test(text) ? "}" : "";
  const batch = tryParseJson(text.slice(0, separatorStart + 1) + closing + rootClosing);
  if (batch === undefined) {
    return null;
  }
  const rootOpening = isJsonObject(batch) ? `{${JSON.stringify(Object.keys(batch).at(-1))}:` : "";
  const remainder = rootOpening + opening + text.slice(separatorStart + match[0].length - 1);
  return { batch, remainder };
}

/**
 * Parses one JSON document as a sequence of smaller documents with the same root, each with a
 * part of the records. A single JSON.parse of a large list would block the thread for too long,
 * and a streaming parser written in JavaScript is many times slower without a JIT.
 */
export async function* parseJsonBatches(
  textChunks: AsyncIterable<string>,
  container: Container,
): AsyncGenerator<unknown> {
  let pendingText = "";
  let minimumLength = BATCH_LENGTH;
  for await (const chunk of textChunks) {
    pendingText += chunk;
    if (pendingText.length < minimumLength) {
      continue;
    }
    const split = splitBatch(pendingText, container);
    if (split === null) {
      // Doubling keeps the total time linear for a document that has no valid cut.
      minimumLength = pendingText.length * 2;
    } else {
      yield split.batch;
      pendingText = split.remainder;
      minimumLength = BATCH_LENGTH;
    }
  }
  const lastBatch = tryParseJson(pendingText);
  if (lastBatch === undefined) {
    throw new FormatError(`The last ${pendingText.length} characters are not valid JSON`);
  }
  yield lastBatch;
}
