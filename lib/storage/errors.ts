/** A stored record cannot be used. The record is kept unchanged. */
export class StorageReadError extends Error {
  override name = "StorageReadError";

  constructor(
    readonly reason: "unreadable" | "newer_version",
    key: string,
    options?: ErrorOptions,
  ) {
    super(`Cannot read the record at key "${key}": ${reason}`, options);
  }
}

/** A write failed, usually because the disk is full. The previous state is intact. */
export class StorageWriteError extends Error {
  override name = "StorageWriteError";

  constructor(target: string, options?: ErrorOptions) {
    super(`Cannot write "${target}"`, options);
  }
}

export async function guardWrite<Result>(
  target: string,
  write: () => Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (cause) {
    throw new StorageWriteError(target, { cause });
  }
}
