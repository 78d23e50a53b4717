import { HANDLE_PATTERN, normalizeHandle } from "@/lib/profiles/handle";

import { FormatError } from "./errors";
import {
  ARRAY_OF_OBJECTS,
  isJsonObject,
  MAP_OF_STRINGS,
  parseJsonBatches,
  tryParseJson,
} from "./jsonBatches";
import {
  addRecord,
  assertHasHandles,
  createListContent,
  getLinkedHandle,
  LIST_KINDS,
  type ListContent,
  type ListKind,
} from "./listContent";
import { isUsernameLabel } from "./usernameLabels";

/**
 * The fields of the three record shapes. Every access uses optional chaining, which is safe on
 * any JSON value, and `addRecord` validates the results. A schema would cost more than parsing.
 */
type ListRecord = {
  title?: unknown;
  string_list_data?: ({ href?: unknown; value?: unknown; timestamp?: unknown } | null)[];
  label_values?: ({ label?: unknown; value?: unknown } | null)[];
  timestamp?: unknown;
} | null;

type PersonalInformation = { profile_user?: ({ string_map_data?: unknown } | null)[] } | null;

/** The root keys of Instagram's other lists and of Threads' lists. */
const OTHER_LIST_KEY_PATTERN = /^(?:relationships|text_post_app)_/;
const ISO_DATE_PATTERN = /^(\d{4}-\d{2}-\d{2}T[\d:.]+)(Z|[+-]\d{2}:\d{2})?$/;

function addListRecord(content: ListContent, record: ListRecord): void {
  if (Array.isArray(record?.label_values)) {
    const username = record.label_values.find((field) => isUsernameLabel(field?.label));
    addRecord(content, username?.value, record.timestamp);
    return;
  }
  const link = record?.string_list_data?.[0];
  addRecord(content, link?.value || getLinkedHandle(link?.href) || record?.title, link?.timestamp);
}

/** Returns null when the root key belongs to another list. */
function getRecords(root: unknown, kind: ListKind): ListRecord[] | null {
  if (Array.isArray(root)) {
    return root;
  }
  if (isJsonObject(root)) {
    const records = root[`relationships_${kind}`];
    if (Array.isArray(records)) {
      return records;
    }
    // Instagram writes a list of one record without the array.
    if ("label_values" in root || "string_list_data" in root) {
      return [root];
    }
    if (
      records === undefined &&
      Object.keys(root).some((key) => OTHER_LIST_KEY_PATTERN.test(key))
    ) {
      return null;
    }
  }
  throw new FormatError(`The root is neither an array nor has an array "relationships_${kind}"`);
}

/** Resolves to null when the file holds another list than `kind`, such as one from Threads. */
export async function parseJsonList(
  textChunks: AsyncIterable<string>,
  kind: ListKind,
): Promise<ListContent | null> {
  let content: ListContent | null = null;
  for await (const batch of parseJsonBatches(textChunks, ARRAY_OF_OBJECTS)) {
    const records = getRecords(batch, kind);
    if (records !== null) {
      content ??= createListContent();
      for (const record of records) {
        addListRecord(content, record);
      }
    }
  }
  if (content !== null) {
    assertHasHandles(content);
  }
  return content;
}

/** Returns Unix seconds. A date without an offset is in UTC. */
function parseIsoDate(value: unknown): number | null {
  const match = typeof value === "string" ? ISO_DATE_PATTERN.exec(value) : null;
  return match && Date.parse(`${match[1]}${match[2] ?? "Z"}`) / 1000;
}

/** Reads `connections.json` (until 2020), where each list maps a handle to its date. */
export async function parseConnections(
  textChunks: AsyncIterable<string>,
): Promise<Map<ListKind, ListContent>> {
  const contents = new Map<ListKind, ListContent>();
  for await (const batch of parseJsonBatches(textChunks, MAP_OF_STRINGS)) {
    for (const kind of LIST_KINDS) {
      const datesByHandle = isJsonObject(batch) ? batch[kind] : undefined;
      if (isJsonObject(datesByHandle)) {
        const content = contents.get(kind) ?? createListContent();
        contents.set(kind, content);
        for (const [handle, date] of Object.entries(datesByHandle)) {
          addRecord(content, handle, parseIsoDate(date));
        }
      }
    }
  }
  contents.forEach(assertHasHandles);
  return contents;
}

function findOwnerHandle(root: PersonalInformation): string | null {
  const fields = root?.profile_user?.[0]?.string_map_data;
  if (!isJsonObject(fields)) {
    return null;
  }
  const field = Object.entries(fields).find(([label]) => isUsernameLabel(label))?.[1];
  const value = isJsonObject(field) ? field.value : undefined;
  const handle = typeof value === "string" ? normalizeHandle(value) : "";
  return HANDLE_PATTERN.test(handle) ? handle : null;
}

/** Reads `personal_information.json`. The file is optional, so a malformed one names no owner. */
export async function parseOwnerHandle(textChunks: AsyncIterable<string>): Promise<string | null> {
  let text = "";
  for await (const chunk of textChunks) {
    text += chunk;
  }
  return findOwnerHandle((tryParseJson(text) ?? null) as PersonalInformation);
}
