export const MAX_HANDLE_LENGTH = 30;

/** A normalized handle. Handles are stored and compared in lower case. */
export const HANDLE_PATTERN = /^[a-z0-9._]{1,30}$/;

const PROFILE_URL_PATTERN = /^(?:https?:\/\/)?(?:www\.|m\.)?instagram\.com\/(?:_u\/)?([^/?#]+)/i;

/** Reduces "@Name" or a profile URL to "name". The result can still be an invalid handle. */
export function normalizeHandle(input: string): string {
  const trimmedInput = input.trim();
  const handle = PROFILE_URL_PATTERN.exec(trimmedInput)?.[1] ?? trimmedInput;
  return handle.replace(/^@/, "").toLowerCase();
}
