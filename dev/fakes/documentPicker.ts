import type { DocumentPicker, PickedFile } from "@/lib/services/documentPicker";

export interface FakeDocumentPicker extends DocumentPicker {
  /** The result of the next `pickFiles` call. Empty means that the owner cancels. */
  nextFiles: PickedFile[];
}

export function createPickedFile(name: string, content: Uint8Array | string): PickedFile {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  return {
    name,
    size: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const picker: FakeDocumentPicker = {
    nextFiles: [],
    pickFiles: async () => picker.nextFiles.splice(0),
  };
  return picker;
}
