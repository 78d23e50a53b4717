import type { ParseKeys } from "i18next";

/** A refusal that the owner can act on. The UI shows the translation of `messageKey`. */
export class UserError extends Error {
  override name = "UserError";

  constructor(
    readonly messageKey: ParseKeys,
    readonly values: Record<string, string | number> = {},
    options?: ErrorOptions,
  ) {
    super(`${messageKey} ${JSON.stringify(values)}`, options);
  }
}
