// Searches the stored text of each list instead of loading its rows: ten profiles of 100,000
// followers take 15 MB as text, and do not evict the profile whose lists are open.
import { createTimeSlicer } from "@/lib/async/timeSlicer";
import { reportError } from "@/lib/errors/reportError";
import { HANDLE_PATTERN } from "@/lib/profiles/handle";
import type { OwnerStore } from "@/lib/storage/ownerStore";

import type { PendingAction, Snapshot, StoredList } from "./records";
import type { Relationship } from "./relationship";
import { compareByName } from "./sortedRelations";
import { HANDLE_SEPARATOR } from "./storedList";

export const MAX_PERSON_COUNT = 20;

export interface PersonMatch {
  handle: string;
  /** By profile ID. A searched profile without an entry has no connection to the person. */
  relationships: ReadonlyMap<string, Relationship>;
}

export interface SearchResults {
  /** Handles that start with the query come first. */
  people: PersonMatch[];
  /** By profile ID. A profile without an entry has not been searched. */
  profileStatuses: ReadonlyMap<string, "searched" | "unreadable">;
  isComplete: boolean;
}

/** Calls `onResults` after each profile, and rejects once `signal` is aborted. */
type SearchPeople = (
  query: string,
  onResults: (results: SearchResults) => void,
  signal?: AbortSignal,
) => Promise<void>;

/** Returns the first handles whose line contains `pattern`. Separators enclose each line. */
function findHandles(text: string, pattern: string): string[] {
  const handles: string[] = [];
  let matchIndex = text.indexOf(pattern);
  while (matchIndex !== -1 && handles.length < MAX_PERSON_COUNT) {
    const startIndex = text.lastIndexOf(HANDLE_SEPARATOR, matchIndex) + 1;
    const endIndex = text.indexOf(HANDLE_SEPARATOR, startIndex);
    handles.push(text.slice(startIndex, endIndex));
    matchIndex = text.indexOf(pattern, endIndex);
  }
  return handles;
}

/**
 * `text` is in name order, so these include the best matches of the list. A person who is among
 * the best matches overall is therefore found in every list that contains them.
 */
function findBestHandles(text: string, query: string): Set<string> {
  return new Set([...findHandles(text, HANDLE_SEPARATOR + query), ...findHandles(text, query)]);
}

function matchProfile(
  followersText: string,
  followingText: string,
  pendingActions: readonly PendingAction[],
  query: string,
): [string, Relationship][] {
  const followers = findBestHandles(followersText, query);
  const following = findBestHandles(followingText, query);
  const actions = pendingActions.filter((action) => action.targetHandle.includes(query));
  const pendingKinds = new Map(actions.map((action) => [action.targetHandle, action.kind]));
  return [...new Set([...followers, ...following, ...pendingKinds.keys()])].map((handle) => {
    const pendingKind = pendingKinds.get(handle);
    const isFollowed = pendingKind ? pendingKind === "follow" : following.has(handle);
    return [handle, { isFollower: followers.has(handle), isFollowed }];
  });
}

function rankPeople(
  relationshipsByHandle: ReadonlyMap<string, PersonMatch["relationships"]>,
  query: string,
): PersonMatch[] {
  const getRank = ({ handle }: PersonMatch): number => (handle.startsWith(query) ? 0 : 1);
  return [...relationshipsByHandle]
    .map(([handle, relationships]) => ({ handle, relationships }))
    .sort((left, right) => getRank(left) - getRank(right) || compareByName(left, right))
    .slice(0, MAX_PERSON_COUNT);
}

/** The returned function takes a normalized query, and keeps the text that it has read. */
export function createPersonSearch(store: OwnerStore): SearchPeople {
  const textsByBlobId = new Map<string, Promise<string>>();

  function loadText({ handles }: StoredList): Promise<string> {
    const text =
      textsByBlobId.get(handles.id) ??
      store.readBlob(handles).then((lines) => HANDLE_SEPARATOR + lines + HANDLE_SEPARATOR);
    textsByBlobId.set(handles.id, text);
    return text;
  }

  function loadTexts({ followers, following }: Snapshot): Promise<[string, string] | null> {
    return Promise.all([loadText(followers), loadText(following)]).catch((error: unknown) => {
      reportError(error);
      return null;
    });
  }

  return async (query, onResults, signal) => {
    const { snapshots, pendingActions } = store.getState();
    const slicer = createTimeSlicer(signal);
    const relationshipsByHandle = new Map<string, PersonMatch["relationships"]>();
    const profileStatuses = new Map<string, "searched" | "unreadable">();
    const searchedSnapshots = HANDLE_PATTERN.test(query) ? snapshots : [];
    const reportResults = (): void =>
      onResults({
        people: rankPeople(relationshipsByHandle, query),
        profileStatuses: new Map(profileStatuses),
        isComplete: profileStatuses.size === searchedSnapshots.length,
      });

    if (searchedSnapshots.length === 0) {
      reportResults();
    }
    for (const snapshot of searchedSnapshots) {
      const { profileId } = snapshot;
      const texts = await loadTexts(snapshot);
      await slicer.yieldIfDue();
      const actions = pendingActions.filter((action) => action.profileId === profileId);
      for (const [handle, relationship] of texts ? matchProfile(...texts, actions, query) : []) {
        const relationships = new Map(relationshipsByHandle.get(handle));
        relationshipsByHandle.set(handle, relationships.set(profileId, relationship));
      }
      profileStatuses.set(profileId, texts ? "searched" : "unreadable");
      reportResults();
    }
  };
}
