import type { PickedFile } from "@/lib/services/documentPicker";

/** The picked files cannot be used. */
export type FileFailure =
  /** `fileName` is null when the list files exceed the limit only together. */
  | { code: "file_too_large"; fileName: string | null }
  /** `fileName` names the malformed file, or is null when no file belongs to an export. */
  | { code: "unrecognized_file"; fileName: string | null }
  /** `fileName` is null when the lists come from ZIPs with different export dates. */
  | { code: "conflicting_lists"; fileName: string | null }
  | { code: "empty_file" | "unreadable_file"; fileName: string }
  | { code: "handle_mismatch"; ownerHandle: string };

/** The picked files are valid, but the file named `fileName` is not among them. */
export interface IncompleteSelection {
  code: "missing_followers" | "missing_following" | "missing_shard";
  fileName: string;
  /** The picked files that hold a list. */
  listFiles: PickedFile[];
}

export type ImportFailure = FileFailure | IncompleteSelection;

export class ImportError extends Error {
  override name = "ImportError";

  constructor(
    readonly failure: ImportFailure,
    options?: ErrorOptions,
  ) {
    super(`Import failed with code "${failure.code}"`, options);
  }
}

/** The content of a file does not have the format that its name implies. */
export class FormatError extends Error {
  override name = "FormatError";
}
