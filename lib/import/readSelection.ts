import type { TimeSlicer } from "@/lib/async/timeSlicer";
import type { PickedFile } from "@/lib/services/documentPicker";

import { FormatError, ImportError } from "./errors";
import { getBaseName, getFileRole, parseArchiveName } from "./fileNames";
import { MAX_FILE_BYTES, MAX_TOTAL_BYTES } from "./limits";
import { type ParsedFile, parseFile, type ProgressHandler, type Shard } from "./parseFile";
import { decompressEntry, hasZipSignature, listZipEntries } from "./zipArchive";

export interface SelectedShard extends Shard {
  fileName: string;
  /** The list file itself, or the ZIP that holds it. */
  pickedFile: PickedFile;
  isFromArchive: boolean;
  /** The export date in the name of the ZIP that holds the list. */
  exportedAt: string | null;
}

/** Everything that the picked files state, before it is checked for completeness. */
export interface Selection {
  shards: SelectedShard[];
  ownerHandles: string[];
}

interface ReadContext {
  selection: Selection;
  slicer: TimeSlicer;
  /** The size of the list files so far, decompressed. */
  totalBytes: number;
  /** Reported after all files are read, because a size error in a later file takes precedence. */
  malformedFileError: ImportError | null;
}

function sumSizes(files: readonly PickedFile[]): number {
  return files.reduce((sum, file) => sum + file.size, 0);
}

function assertWithinLimits(fileName: string, fileBytes: number, totalBytes: number): void {
  if (fileBytes > MAX_FILE_BYTES) {
    throw new ImportError({ code: "file_too_large", fileName });
  }
  if (totalBytes > MAX_TOTAL_BYTES) {
    throw new ImportError({ code: "file_too_large", fileName: null });
  }
}

/** Maps the progress of one step to the part of `onProgress` that begins at `start`. */
function scaleProgress(onProgress: ProgressHandler, start: number, share: number): ProgressHandler {
  return (fraction) => onProgress(start + fraction * share);
}

async function recordFormatError(
  context: ReadContext,
  fileName: string,
  read: () => Promise<void>,
): Promise<void> {
  try {
    await read();
  } catch (cause) {
    if (!(cause instanceof FormatError)) {
      throw cause;
    }
    context.malformedFileError ??= new ImportError(
      { code: "unrecognized_file", fileName },
      { cause },
    );
  }
}

function addParsedFile(
  { selection }: ReadContext,
  { shards, ownerHandle }: ParsedFile,
  source: Omit<SelectedShard, keyof Shard>,
): void {
  selection.shards.push(...shards.map((shard) => ({ ...shard, ...source })));
  if (ownerHandle !== null) {
    selection.ownerHandles.push(ownerHandle);
  }
}

async function readArchive(
  context: ReadContext,
  pickedFile: PickedFile,
  bytes: Uint8Array,
  onProgress: ProgressHandler,
): Promise<void> {
  const { selection, slicer } = context;
  const entries = (await listZipEntries(bytes)).flatMap((entry) => {
    const role = getFileRole(entry.name);
    return role === null ? [] : [{ entry, role }];
  });
  const archiveName = parseArchiveName(pickedFile.name);
  if (archiveName !== null) {
    selection.ownerHandles.push(archiveName.ownerHandle);
  }
  const exportedAt = archiveName?.exportedAt ?? null;

  for (const [index, { entry, role }] of entries.entries()) {
    const fileName = getBaseName(entry.name);
    const onEntryProgress = scaleProgress(onProgress, index / entries.length, 1 / entries.length);
    const previousTotalBytes = context.totalBytes;
    await recordFormatError(context, fileName, async () => {
      const chunks = await decompressEntry(entry, slicer, (byteCount, fraction) => {
        context.totalBytes = previousTotalBytes + byteCount;
        assertWithinLimits(fileName, byteCount, context.totalBytes);
        onEntryProgress(fraction / 2);
      });
      const parsed = await parseFile(
        role,
        chunks,
        slicer,
        scaleProgress(onEntryProgress, 0.5, 0.5),
      );
      addParsedFile(context, parsed, { fileName, pickedFile, isFromArchive: true, exportedAt });
    });
  }
}

async function readAllBytes(file: PickedFile): Promise<Uint8Array> {
  try {
    return await file.readBytes(0, file.size);
  } catch (cause) {
    throw new ImportError({ code: "unreadable_file", fileName: file.name }, { cause });
  }
}

async function readPickedFile(
  context: ReadContext,
  pickedFile: PickedFile,
  onProgress: ProgressHandler,
): Promise<void> {
  const fileName = pickedFile.name;
  const role = getFileRole(fileName);
  const bytes = await readAllBytes(pickedFile);
  // Opening a ZIP cannot be interrupted, so a cancellation must be noticed before it.
  await context.slicer.yieldIfDue();
  if (role !== null) {
    const parsed = await parseFile(role, [bytes], context.slicer, onProgress);
    addParsedFile(context, parsed, {
      fileName,
      pickedFile,
      isFromArchive: false,
      exportedAt: null,
    });
  } else if (hasZipSignature(bytes) || /\.zip$/i.test(fileName)) {
    await readArchive(context, pickedFile, bytes, onProgress);
  }
}

/** Reads one file at a time. Rejects with an ImportError when a file is unusable. */
export async function readSelection(
  files: readonly PickedFile[],
  slicer: TimeSlicer,
  onProgress: ProgressHandler,
): Promise<Selection> {
  const listBytes = sumSizes(files.filter((file) => getFileRole(file.name) !== null));
  files.forEach((file) => assertWithinLimits(file.name, file.size, listBytes));

  const context: ReadContext = {
    selection: { shards: [], ownerHandles: [] },
    slicer,
    totalBytes: listBytes,
    malformedFileError: null,
  };
  const selectedBytes = sumSizes(files);
  let completedFraction = 0;
  for (const file of files.filter(({ size }) => size > 0)) {
    const share = file.size / selectedBytes;
    const onFileProgress = scaleProgress(onProgress, completedFraction, share);
    await recordFormatError(context, file.name, () =>
      readPickedFile(context, file, onFileProgress),
    );
    completedFraction += share;
  }

  const emptyFile = files.find(({ size }) => size === 0);
  if (emptyFile !== undefined) {
    throw new ImportError({ code: "empty_file", fileName: emptyFile.name });
  }
  if (context.malformedFileError !== null) {
    throw context.malformedFileError;
  }
  return context.selection;
}
