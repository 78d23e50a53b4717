/** Instagram counts at most this many hashtags of a caption. More is a warning, not an error. */
export const RECOMMENDED_HASHTAG_COUNT = 5;

/** Letters, their combining marks, digits and underscores, in any script. */
const HASHTAG_PATTERN = /#[\p{L}\p{M}\p{N}_]+/gu;

/** Instagram ignores case. Normalizing also equates composed and decomposed accents. */
function getComparisonKey(hashtag: string): string {
  return hashtag.normalize("NFC").toLowerCase();
}

/** Returns each hashtag of `text` once, in its first spelling. */
export function listHashtags(text: string): string[] {
  const hashtagsByKey = new Map<string, string>();
  for (const hashtag of text.match(HASHTAG_PATTERN) ?? []) {
    const key = getComparisonKey(hashtag);
    hashtagsByKey.set(key, hashtagsByKey.get(key) ?? hashtag);
  }
  return [...hashtagsByKey.values()];
}

export function isHashtag(text: string): boolean {
  return text.match(HASHTAG_PATTERN)?.[0] === text;
}

export function listMissingHashtags(caption: string, hashtags: readonly string[]): string[] {
  const presentKeys = new Set(listHashtags(caption).map(getComparisonKey));
  return hashtags.filter((hashtag) => !presentKeys.has(getComparisonKey(hashtag)));
}

/** Appends the `hashtags` that `caption` lacks: to its closing hashtags, or as a new paragraph. */
export function insertHashtags(caption: string, hashtags: readonly string[]): string {
  const addition = listMissingHashtags(caption, hashtags).join(" ");
  if (addition === "") {
    return caption;
  }
  const text = caption.trimEnd();
  const separator = isHashtag(text.split(/\s/).at(-1) ?? "") ? " " : "\n\n";
  return text === "" ? addition : text + separator + addition;
}
