import type { OwnerScope } from "@/lib/storage/ownerScope";

import { parseSetHashtags, validateSetHashtags, validateSetName } from "./hashtagSetRules";

/** The fields of the set form, as typed. */
interface HashtagSetInput {
  id: string;
  profileId: string;
  name: string;
  hashtagText: string;
}

/** Replaces the set that has the input's ID, or adds one. */
export function saveHashtagSet(scope: OwnerScope, input: HashtagSetInput): Promise<void> {
  const { id, profileId, name, hashtagText } = input;
  return scope.store.update((data) => {
    const sets = data.hashtagSets;
    const otherSets = sets.filter((set) => set.profileId === profileId && set.id !== id);
    const error = validateSetName(name, otherSets) ?? validateSetHashtags(hashtagText);
    if (error !== null) {
      throw error;
    }
    const savedSet = { id, profileId, name: name.trim(), hashtags: parseSetHashtags(hashtagText) };
    const hashtagSets = sets.some((set) => set.id === id)
      ? sets.map((set) => (set.id === id ? savedSet : set))
      : [...sets, savedSet];
    return { ...data, hashtagSets };
  });
}

export function deleteHashtagSet(scope: OwnerScope, setId: string): Promise<void> {
  return scope.store.update((data) => ({
    ...data,
    hashtagSets: data.hashtagSets.filter(({ id }) => id !== setId),
  }));
}
