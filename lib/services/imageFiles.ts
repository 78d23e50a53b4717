/**
 * The durable image directory of each owner. Records store file names instead of URIs, because
 * the iOS container path changes when the app is updated.
 */
export interface ImageFiles {
  copyImage(ownerId: string, fileName: string, sourceUri: string): Promise<void>;
  writeImage(ownerId: string, fileName: string, bytes: Uint8Array): Promise<void>;
  readImage(ownerId: string, fileName: string): Promise<Uint8Array>;
  /** Does nothing when the file does not exist. */
  removeImage(ownerId: string, fileName: string): Promise<void>;
  listImages(ownerId: string): Promise<string[]>;
  getImageUri(ownerId: string, fileName: string): string;
}
