// Reads the central directory of a ZIP file, as section 4.3 of PKWARE's APPNOTE.TXT defines it.
// JSZip and fflate's unzip need the whole file in memory. fflate's streaming Unzip finds the end of
// an entry by searching for a signature, which the bytes of a stored JPEG can contain.
import { strFromU8 } from "fflate";

import type { PickedFile } from "@/lib/services/documentPicker";

/** An entry is held in memory whole. A list of a million followers takes about 15 MB. */
export const MAX_ENTRY_BYTES = 128 * 1024 * 1024;

const END_RECORD = { signature: 0x06054b50, size: 22, maxCommentSize: 0xffff };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_END_RECORD_SIZE = 56;
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const ZIP64_EXTRA_FIELD_ID = 1;
/** Stands for a value that is in the ZIP64 extra field. */
const ZIP64_MARKER = 0xffffffff;

interface ZipEntry {
  isCompressed: boolean;
  crc: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
}

/** Rejects when the range is oversized or not inside `file`. */
export async function readRange(
  file: PickedFile,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  if (length > MAX_ENTRY_BYTES || offset + length > file.size) {
    throw new RangeError(`Cannot read ${length} bytes at offset ${offset} of ${file.size}`);
  }
  return length === 0 ? new Uint8Array() : file.readBytes(offset, length);
}

export async function readView(
  file: PickedFile,
  offset: number,
  length: number,
): Promise<DataView> {
  const bytes = await readRange(file, offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function findEndRecord(tail: DataView): number {
  for (let offset = tail.byteLength - END_RECORD.size; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) === END_RECORD.signature) {
      return offset;
    }
  }
  throw new Error("The file has no end of central directory record");
}

async function readDirectoryBytes(file: PickedFile): Promise<DataView> {
  const maxTailSize = ZIP64_LOCATOR.size + END_RECORD.size + END_RECORD.maxCommentSize;
  const tailSize = Math.min(file.size, maxTailSize);
  const tail = await readView(file, file.size - tailSize, tailSize);
  const endOffset = findEndRecord(tail);

  const locatorOffset = endOffset - ZIP64_LOCATOR.size;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR.signature) {
    const record = await readView(file, getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD_SIZE);
    return readView(file, getUint64(record, 48), getUint64(record, 40));
  }
  return readView(file, tail.getUint32(endOffset + 16, true), tail.getUint32(endOffset + 12, true));
}

/** Returns the offset of the values of the ZIP64 field in the extra fields at `offset`. */
function findZip64Values(directory: DataView, offset: number): number {
  let fieldOffset = offset;
  while (directory.getUint16(fieldOffset, true) !== ZIP64_EXTRA_FIELD_ID) {
    fieldOffset += 4 + directory.getUint16(fieldOffset + 2, true);
  }
  return fieldOffset + 4;
}

function parseEntry(directory: DataView, offset: number, extraFieldsOffset: number): ZipEntry {
  let zip64ValueIndex = 0;
  function getValue(fieldOffset: number): number {
    const value = directory.getUint32(offset + fieldOffset, true);
    return value === ZIP64_MARKER
      ? getUint64(directory, findZip64Values(directory, extraFieldsOffset) + 8 * zip64ValueIndex++)
      : value;
  }
  return {
    isCompressed: directory.getUint16(offset + 10, true) !== 0,
    crc: directory.getUint32(offset + 16, true),
    // The ZIP64 field holds its values in this order.
    size: getValue(24),
    compressedSize: getValue(20),
    headerOffset: getValue(42),
  };
}

/** Resolves to the entries by path. Rejects when `file` is not a complete ZIP file. */
export async function readZipDirectory(file: PickedFile): Promise<Map<string, ZipEntry>> {
  const directory = await readDirectoryBytes(file);
  const entries = new Map<string, ZipEntry>();
  let offset = 0;
  while (offset < directory.byteLength) {
    if (directory.getUint32(offset, true) !== DIRECTORY_HEADER.signature) {
      throw new Error(`The central directory has no header at offset ${offset}`);
    }
    const pathOffset = offset + DIRECTORY_HEADER.size;
    const pathSize = directory.getUint16(offset + 28, true);
    const extraFieldsSize = directory.getUint16(offset + 30, true);
    const commentSize = directory.getUint16(offset + 32, true);
    const pathBytes = new Uint8Array(directory.buffer, directory.byteOffset + pathOffset, pathSize);
    entries.set(strFromU8(pathBytes), parseEntry(directory, offset, pathOffset + pathSize));
    offset = pathOffset + pathSize + extraFieldsSize + commentSize;
  }
  return entries;
}
