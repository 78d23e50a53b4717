/** One entry of a followers or following list. The profile URL is derived from the handle. */
export interface Relation {
  /** Matches HANDLE_PATTERN. */
  handle: string;
  /** When the follow began, in Unix seconds. Null when the export gives no readable date. */
  since: number | null;
}

/** The two lists of one export. Handles are unique within each list; the order is unspecified. */
export interface ExportedRelations {
  followers: Relation[];
  following: Relation[];
  /** The ISO instant of the export date in the ZIP name, if there is one. */
  exportedAt: string | null;
  /** Older followers may be missing, because of a limited date range or a missing last shard. */
  hasPartialDateRange: boolean;
}
