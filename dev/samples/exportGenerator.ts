// Writes lists as Instagram does, for tests and benchmarks. It shares no code with the importer.

import { zipSync } from "fflate";

import type { ListKind } from "@/lib/import/listContent";
import type { Relation } from "@/lib/relations/relation";

import { createSampleHandle } from "./sampleHandles";

export const EXPORT_LAYOUTS = ["current", "2023", "2022", "2020", "labels", "html"] as const;

type ExportLayout = (typeof EXPORT_LAYOUTS)[number];
export type ExportLists = Record<ListKind, readonly Relation[]>;

export interface ExportFile {
  name: string;
  bytes: Uint8Array;
}

export interface ExportOptions {
  layout?: ExportLayout;
  /** The number of followers per file, in the layouts that have shards. */
  shardSize?: number;
  isMinified?: boolean;
  /** For the HTML layout, January first. */
  monthNames?: readonly string[];
}

const ENGLISH_MONTH_NAMES = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");
const LIST_DIRECTORY = "connections/followers_and_following";
const NEWEST_TIMESTAMP = Date.parse("2027-01-09T15:00:00Z") / 1000;
const HISTORY_SECONDS = 8 * 365 * 86_400;

/** Returns `count` relations, newest first, spread over eight years. */
export function generateRelations(count: number, firstIndex = 0): Relation[] {
  return Array.from({ length: count }, (_, index) => ({
    handle: createSampleHandle(firstIndex + index),
    since: NEWEST_TIMESTAMP - Math.floor((index * HISTORY_SECONDS) / count),
  }));
}

/** Half of the shorter list is also in the other list. */
export function generateLists(followerCount: number, followingCount: number): ExportLists {
  const mutualCount = Math.floor(Math.min(followerCount, followingCount) / 2);
  return {
    followers: generateRelations(followerCount),
    following: generateRelations(followingCount, followerCount - mutualCount),
  };
}

function createValueRecord({ handle, since }: Relation): object {
  const link = {
    href: `https://www.instagram.com/${handle}`,
    value: handle,
    timestamp: since ?? 0,
  };
  return { title: "", media_list_data: [], string_list_data: [link] };
}

function createTitleRecord({ handle, since }: Relation): object {
  const link = { href: `https://www.instagram.com/_u/${handle}`, timestamp: since ?? 0 };
  return { title: handle, string_list_data: [link] };
}

function createLabelRecord({ handle, since }: Relation): object {
  const fields = [
    { label: "URL", value: "https://www.instagram.com/link.in.bio" },
    { label: "Name", value: "display.name" },
    { label: "Username", value: handle },
  ];
  return { timestamp: since ?? 0, media: [], label_values: fields };
}

function createDateMap(relations: readonly Relation[]): object {
  return Object.fromEntries(
    relations.map(({ handle, since }) => [
      handle,
      since === null ? "" : new Date(since * 1000).toISOString().replace(".000Z", "+00:00"),
    ]),
  );
}

function formatHtmlDate(since: number, monthNames: readonly string[]): string {
  const date = new Date(since * 1000);
  const pad = (value: number): string => String(value).padStart(2, "0");
  const hour = date.getUTCHours();
  const time = `${hour % 12 || 12}:${pad(date.getUTCMinutes())} ${hour < 12 ? "am" : "pm"}`;
  return `${monthNames[date.getUTCMonth()]} ${pad(date.getUTCDate())}, ${date.getUTCFullYear()} ${time}`;
}

export function createHtmlRecord(kind: ListKind, handle: string, dateText: string): string {
  const href = `https://www.instagram.com/${kind === "following" ? "_u/" : ""}${handle}`;
  const heading = kind === "following" ? `<h2 class="_3-95 _2pim _a6-h _a6-i">${handle}</h2>` : "";
  const link = `<a target="_blank" href="${href}">${kind === "following" ? href : handle}</a>`;
  return `<div class="pam _3-95 _2ph- _a6-g uiBoxWhite noborder">${heading}<div class="_a6-p"><div><div>${link}</div><div>${dateText}</div></div></div></div>`;
}

export function createHtmlPage(records: readonly string[]): string {
  const head = `<head><style type="text/css">.uiBoxWhite{border:1px solid}</style></head>`;
  return `<html>${head}<body><main class="_a706" role="main">${records.join("")}</main></body></html>`;
}

function splitIntoShards(relations: readonly Relation[], shardSize: number): Relation[][] {
  const shardCount = Math.max(1, Math.ceil(relations.length / shardSize));
  return Array.from({ length: shardCount }, (_, index) =>
    relations.slice(index * shardSize, (index + 1) * shardSize),
  );
}

export function generateListFiles(
  { followers, following }: ExportLists,
  {
    layout = "current",
    shardSize = 10_000,
    isMinified = false,
    monthNames = ENGLISH_MONTH_NAMES,
  }: ExportOptions = {},
): ExportFile[] {
  const createFile = (name: string, text: string): ExportFile => ({
    name,
    bytes: new TextEncoder().encode(text),
  });
  const createJsonFile = (name: string, root: object): ExportFile =>
    createFile(`${name}.json`, JSON.stringify(root, null, isMinified ? 0 : 2));
  const createHtmlFile = (name: string, kind: ListKind, list: readonly Relation[]): ExportFile => {
    const records = list.map(({ handle, since }) =>
      createHtmlRecord(kind, handle, since === null ? "" : formatHtmlDate(since, monthNames)),
    );
    return createFile(`${name}.html`, createHtmlPage(records));
  };
  const createShardFiles = (createRecord: (relation: Relation) => object): ExportFile[] =>
    splitIntoShards(followers, shardSize).map((shard, index) =>
      createJsonFile(`followers_${index + 1}`, shard.map(createRecord)),
    );
  const createFollowingFile = (createRecord: (relation: Relation) => object): ExportFile =>
    createJsonFile("following", { relationships_following: following.map(createRecord) });

  switch (layout) {
    case "current":
      return [...createShardFiles(createValueRecord), createFollowingFile(createTitleRecord)];
    case "2023":
      return [...createShardFiles(createValueRecord), createFollowingFile(createValueRecord)];
    case "labels":
      return [...createShardFiles(createLabelRecord), createFollowingFile(createLabelRecord)];
    case "2022":
      return [
        createJsonFile("followers", { relationships_followers: followers.map(createValueRecord) }),
        createFollowingFile(createValueRecord),
      ];
    case "2020":
      return [
        createJsonFile("connections", {
          blocked_users: { "blocked.account": "2019-05-01T12:00:00+00:00" },
          followers: createDateMap(followers),
          following: createDateMap(following),
        }),
      ];
    case "html":
      return [
        ...splitIntoShards(followers, shardSize).map((shard, index) =>
          createHtmlFile(`followers_${index + 1}`, "followers", shard),
        ),
        createHtmlFile("following", "following", following),
      ];
  }
}

/** Instagram stores entries uncompressed; an export that the owner zipped again is compressed. */
export function createExportArchive(
  files: readonly ExportFile[],
  { ownerHandle = "studio", exportDate = "2027-01-10", isCompressed = false } = {},
): ExportFile {
  const entries = files.map(({ name, bytes }) => [
    name.includes("/") ? name : `${LIST_DIRECTORY}/${name}`,
    bytes,
  ]);
  return {
    name: `instagram-${ownerHandle}-${exportDate}-Qx7Lm2Ra.zip`,
    bytes: zipSync(Object.fromEntries(entries), {
      level: isCompressed ? 6 : 0,
      // A fixed time makes the bytes reproducible.
      mtime: `${exportDate}T12:00:00`,
    }),
  };
}
