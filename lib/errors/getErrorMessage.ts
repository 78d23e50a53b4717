import type { TFunction } from "i18next";

import { StorageReadError, StorageWriteError } from "@/lib/storage/errors";

import { UserError } from "./UserError";

/** Whether the error has a message of its own, as opposed to being a defect. */
export function isExpectedError(error: unknown): boolean {
  return [UserError, StorageReadError, StorageWriteError].some((type) => error instanceof type);
}

export function getErrorMessage(error: unknown, t: TFunction): string {
  if (error instanceof UserError) {
    // The key is dynamic, so the compiler cannot match `values` against its placeholders.
    return (t as (key: string, values: object) => string)(error.messageKey, error.values);
  }
  if (error instanceof StorageWriteError) {
    return t("common.errors.storageWrite");
  }
  if (error instanceof StorageReadError) {
    return t("common.errors.storageRead");
  }
  return t("common.errors.unexpected");
}
