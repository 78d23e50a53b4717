import type { SharedMimeType, Sharing } from "@/lib/services/sharing";

import { decodeDataUri } from "./imageFiles";

export interface SharedFile {
  name: string;
  mimeType: SharedMimeType;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FakeSharing extends Sharing {
  sharedFiles: SharedFile[];
  temporaryFiles: Map<string, Uint8Array[]>;
  onShare: (file: SharedFile) => void;
}

const CACHE_URI = "file:///cache/";

function concatenateBytes(parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(parts.reduce((total, part) => total + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    sharedFiles: [],
    temporaryFiles: new Map(),
    onShare: () => {},
    async createTemporaryFile(fileName) {
      const uri = CACHE_URI + fileName;
      const parts: Uint8Array[] = [];
      sharing.temporaryFiles.set(uri, parts);
      return { uri, appendBytes: async (bytes) => void parts.push(bytes.slice()) };
    },
    async shareFile(uri, mimeType) {
      const parts = sharing.temporaryFiles.get(uri);
      const file: SharedFile = {
        name: parts ? uri.slice(CACHE_URI.length) : "photo.jpg",
        mimeType,
        bytes: concatenateBytes(parts ?? [decodeDataUri(uri)]),
      };
      sharing.sharedFiles.push(file);
      sharing.onShare(file);
    },
    removeTemporaryFiles: async () => sharing.temporaryFiles.clear(),
  };
  return sharing;
}
