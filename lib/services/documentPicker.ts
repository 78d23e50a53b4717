export interface PickedFile {
  name: string;
  /** In bytes. Known before any content is read. */
  size: number;
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Resolves to an empty array when the owner cancels. */
  pickFiles(options: { multiple: boolean }): Promise<PickedFile[]>;
}
