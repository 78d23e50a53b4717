export interface TemporaryFile {
  uri: string;
  appendBytes(bytes: Uint8Array): Promise<void>;
}

export type SharedMimeType = "image/jpeg" | "application/zip" | "text/csv";

export interface Sharing {
  /** Creates an empty file in the cache directory, replacing any file named `fileName`. */
  createTemporaryFile(fileName: string): Promise<TemporaryFile>;
  /** Opens the share sheet. The platforms do not report whether the owner completed the share. */
  shareFile(uri: string, mimeType: SharedMimeType): Promise<void>;
  /** Removes exports, and the copies that pickers and crops leave in the cache. */
  removeTemporaryFiles(): Promise<void>;
}
