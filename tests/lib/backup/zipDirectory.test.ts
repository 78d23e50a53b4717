import { Zip, type ZipInputFile } from "fflate";

import { readZipDirectory } from "@/lib/backup/zipDirectory";
import type { PickedFile } from "@/lib/services/documentPicker";

const GIBIBYTE = 2 ** 30;

/** A ZIP file that fflate wrote, of which only the directory is in memory. The rest reads as 0. */
function createSparseZip(entrySizes: number[]): PickedFile {
  let size = 0;
  let directory: Uint8Array;
  const zip = new Zip((_error, chunk) => {
    size += chunk.length;
    directory = chunk;
  });
  for (const [index, entrySize] of entrySizes.entries()) {
    const entry: ZipInputFile = { filename: `${index}`, size: entrySize, crc: 0, compression: 0 };
    zip.add(entry);
    entry.ondata(null, { length: entrySize } as Uint8Array<ArrayBuffer>, true);
  }
  zip.end();

  const directoryOffset = size - directory.length;
  return {
    name: "sparse.zip",
    size,
    readBytes: async (offset, length) =>
      Uint8Array.from({ length }, (_, index) => directory[offset + index - directoryOffset] ?? 0),
  };
}

test("an entry beyond 4 GiB has its 64-bit offset", async () => {
  const entries = await readZipDirectory(createSparseZip([3 * GIBIBYTE, 3 * GIBIBYTE, 7]));

  const localHeaderAndDescriptorSize = 31 + 16;
  expect(entries.get("2")).toMatchObject({
    size: 7,
    compressedSize: 7,
    headerOffset: 2 * (3 * GIBIBYTE + localHeaderAndDescriptorSize),
  });
});

test("a directory of more than 65,535 entries is read completely", async () => {
  const entries = await readZipDirectory(createSparseZip(Array(65_537).fill(1)));

  expect(entries.size).toBe(65_537);
});
