import { UserError } from "@/lib/errors/UserError";

import { isHashtag, listHashtags } from "./hashtags";
import type { HashtagSet } from "./records";

export const MAX_SET_NAME_LENGTH = 30;
const MAX_SET_HASHTAG_COUNT = 30;
const MAX_HASHTAG_LENGTH = 100;

/** Splits at spaces, commas and "#", so the owner need not type "#". */
function splitIntoHashtags(text: string): string[] {
  return text
    .split(/[\s,#]+/)
    .filter((word) => word !== "")
    .map((word) => `#${word}`);
}

export function parseSetHashtags(text: string): string[] {
  return listHashtags(splitIntoHashtags(text).join(" "));
}

/** Returns why `name` cannot join the profile's `otherSets`, or null if it can. */
export function validateSetName(name: string, otherSets: readonly HashtagSet[]): UserError | null {
  const key = name.trim().toLowerCase();
  if (key === "") {
    return new UserError("planning.hashtags.errors.nameRequired");
  }
  return otherSets.some((set) => set.name.toLowerCase() === key)
    ? new UserError("planning.hashtags.errors.nameDuplicate")
    : null;
}

/** Returns why `text` is not the content of a set, or null if it is. */
export function validateSetHashtags(text: string): UserError | null {
  const words = splitIntoHashtags(text);
  if (words.length === 0) {
    return new UserError("planning.hashtags.errors.hashtagsRequired");
  }
  if (words.some((word) => word.length > MAX_HASHTAG_LENGTH)) {
    return new UserError("planning.hashtags.errors.tooLong", { limit: MAX_HASHTAG_LENGTH });
  }
  const invalidWord = words.find((word) => !isHashtag(word));
  if (invalidWord !== undefined) {
    return new UserError("planning.hashtags.errors.invalid", { hashtag: invalidWord });
  }
  return parseSetHashtags(text).length > MAX_SET_HASHTAG_COUNT
    ? new UserError("planning.hashtags.errors.tooMany", { limit: MAX_SET_HASHTAG_COUNT })
    : null;
}
