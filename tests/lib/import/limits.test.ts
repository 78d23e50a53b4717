import {
  createExportArchive,
  generateListFiles,
  generateLists,
} from "@/dev/samples/exportGenerator";
import { importRelations } from "@/lib/import/importRelations";
import { MAX_FILE_BYTES } from "@/lib/import/limits";
import {
  createFile,
  createListFiles,
  importFiles,
  inspectFiles,
  pickFiles,
} from "@/tests/support/exports";

const OPTIONS = { profileHandle: "studio" };
const LIST_FILES = createListFiles(["a"], ["b"]);
const [, FOLLOWING_FILE] = LIST_FILES;

function createUnreadableFile(name: string, size: number) {
  return { name, size, readBytes: jest.fn().mockRejectedValue(new Error("EIO")) };
}

/** An empty list, padded with spaces. */
function createPaddedList(byteCount: number) {
  const bytes = new Uint8Array(byteCount).fill(0x20);
  bytes.set(new TextEncoder().encode("[]"));
  return { name: "followers_1.json", bytes };
}

describe("size limits", () => {
  test("a file over the limit is refused before any file is read", async () => {
    const files = [
      createUnreadableFile("following.json", 10),
      createUnreadableFile("export.zip", MAX_FILE_BYTES + 1),
    ];

    const actual = await importRelations(files, OPTIONS);

    expect(actual).toMatchObject({ failure: { code: "file_too_large", fileName: "export.zip" } });
    expect(files[0].readBytes).not.toHaveBeenCalled();
  });

  test("a file of exactly the limit is read", async () => {
    const actual = await importFiles([createPaddedList(MAX_FILE_BYTES), FOLLOWING_FILE]);

    expect(actual.outcome).toBe("ok");
  });

  test("list files over the total limit are refused before they are read", async () => {
    const files = [1, 2, 3, 4, 5, 6].map((shardNumber) =>
      createUnreadableFile(`followers_${shardNumber}.json`, MAX_FILE_BYTES),
    );

    const actual = await importRelations(files, OPTIONS);

    expect(actual).toMatchObject({ failure: { code: "file_too_large", fileName: null } });
  });

  test("ZIP entries count towards the total limit", async () => {
    const listFiles = [1, 2, 3, 4, 5].map((shardNumber) =>
      createUnreadableFile(`following_${shardNumber}.json`, MAX_FILE_BYTES),
    );
    const archive = createExportArchive([createPaddedList(MAX_FILE_BYTES / 5)]);

    const actual = await importRelations([...pickFiles([archive]), ...listFiles], OPTIONS);

    expect(actual).toMatchObject({ failure: { code: "file_too_large", fileName: null } });
  });
});

describe("a ZIP entry that expands past the limit", () => {
  const largeList = createPaddedList(2 * MAX_FILE_BYTES);
  const archive = createExportArchive([largeList], { isCompressed: true });

  test("is stopped before its end", async () => {
    const onProgress = jest.fn();

    const actual = await importRelations(pickFiles([archive]), { ...OPTIONS, onProgress });

    expect(actual).toMatchObject({
      failure: { code: "file_too_large", fileName: "followers_1.json" },
    });
    // Decompression is the first half of an entry's progress, and the limit is half of this entry.
    expect(onProgress.mock.lastCall[0]).toBeLessThanOrEqual(0.25);
  });

  test("takes precedence over an empty and a malformed file", async () => {
    const otherFiles = [createFile("empty.zip", ""), createFile("following.json", "{")];

    expect((await inspectFiles([...otherFiles, archive])).error).toBe("file_too_large");
  });

  test("is ignored when it is not a list", async () => {
    const video = {
      name: "media/video.mp4",
      bytes: largeList.bytes.subarray(0, MAX_FILE_BYTES + 1),
    };

    const actual = await importFiles([
      createExportArchive([video, ...LIST_FILES], { isCompressed: true }),
    ]);

    expect(actual.outcome).toBe("ok");
  });
});

test("a file that the phone cannot read is named", async () => {
  const actual = await importRelations([createUnreadableFile("export.zip", 10)], OPTIONS);

  expect(actual).toMatchObject({ failure: { code: "unreadable_file", fileName: "export.zip" } });
});

describe.each(["list files", "a ZIP"])("while reading %s", (selection) => {
  const listFiles = generateListFiles(generateLists(3000, 500), { shardSize: 1000 });
  const files = pickFiles(
    selection === "a ZIP" ? [createExportArchive(listFiles, { isCompressed: true })] : listFiles,
  );

  test("progress rises to nearly 1", async () => {
    const fractions: number[] = [];

    await importRelations(files, {
      ...OPTIONS,
      onProgress: (fraction) => fractions.push(fraction),
    });

    const actual = fractions.map((fraction) => Math.round(fraction * 100));
    expect(actual).toEqual([...actual].sort((left, right) => left - right));
    expect(actual.at(-1)).toBeGreaterThan(90);
  });

  test("aborting stops at the next chunk", async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    const result = importRelations(files, { ...OPTIONS, signal: controller.signal, onProgress });

    await expect(result).rejects.toThrow("aborted");
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});
