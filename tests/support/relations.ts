import { confirmFollowQuestion } from "@/lib/relations/followCommands";
import { applyPendingActions, type ProfileLists } from "@/lib/relations/profileLists";
import type { ActionKind, Snapshot } from "@/lib/relations/records";
import type { ExportedRelations, Relation } from "@/lib/relations/relation";
import { orderRows, type SortOrder } from "@/lib/relations/rowSet";
import { saveSnapshot } from "@/lib/relations/saveSnapshot";
import { loadSnapshotLists } from "@/lib/relations/snapshotCache";
import type { ListName } from "@/lib/relations/snapshotLists";
import { findSnapshot } from "@/lib/relations/snapshotRules";
import { getChunkKey } from "@/lib/storage/keys";

import { addTestProfile, openTestScope, type TestScope } from "./scope";

/** A string is the handle of a relation dated March 5, 2026. */
type RelationInput = string | Relation;

export interface ExportInput extends Partial<Omit<ExportedRelations, "followers" | "following">> {
  followers?: RelationInput[];
  following?: RelationInput[];
}

export function createRelation(handle: string, date: string | null): Relation {
  return { handle, since: date === null ? null : Date.parse(date) / 1000 };
}

export function createExport({ followers = [], following = [], ...fields }: ExportInput) {
  const toRelation = (input: RelationInput) =>
    typeof input === "string" ? createRelation(input, "2026-03-05T12:00:00Z") : input;
  return {
    exportedAt: null,
    hasPartialDateRange: false,
    ...fields,
    followers: followers.map(toRelation),
    following: following.map(toRelation),
  };
}

/** Returns user0, user1 and so on, each newer than the one before. */
export function createNumberedRelations(count: number): Relation[] {
  return Array.from({ length: count }, (_, index) => ({
    handle: `user${index}`,
    since: 1_700_000_000 + index,
  }));
}

/** Resolves to the ID of a new, active profile that has imported `input`. */
export async function addImportedProfile(scope: TestScope, input: ExportInput, handle?: string) {
  const profileId = await addTestProfile(scope, handle);
  await saveSnapshot(scope, profileId, createExport(input));
  return profileId;
}

/** Opens a scope whose only profile, "studio", has imported `input`. */
export async function openImportedProfile(input: ExportInput) {
  const scope = await openTestScope();
  return { scope, profileId: await addImportedProfile(scope, input) };
}

export function getSnapshot({ store }: TestScope, profileId: string) {
  return findSnapshot(store.getState(), profileId) as Snapshot;
}

export async function loadLists(scope: TestScope, profileId: string) {
  const snapshotLists = await loadSnapshotLists(scope.store, getSnapshot(scope, profileId));
  const { pendingActions } = scope.store.getState();
  return applyPendingActions(
    snapshotLists,
    pendingActions.filter((action) => action.profileId === profileId),
  );
}

export function getRows(lists: ProfileLists, listName: ListName, order: SortOrder) {
  return [...orderRows(lists[listName], order)];
}

export function getHandles(rows: Iterable<{ handle: string }>) {
  return [...rows].map((row) => row.handle);
}

/** Resolves to the handles of one list in name order. */
export async function loadHandles(scope: TestScope, profileId: string, listName: ListName) {
  return getHandles(getRows(await loadLists(scope, profileId), listName, "name"));
}

/** Resolves to the command that undoes the action. */
export function confirmAction(
  scope: TestScope,
  profileId: string,
  kind: ActionKind,
  targetHandle: string,
) {
  return confirmFollowQuestion(scope, { profileId, targetHandle, kind, reviewListName: null });
}

/** Removes a chunk of the stored followers. Resolves to the command that restores it. */
export async function corruptSnapshot(scope: TestScope, profileId: string) {
  const storage = scope.services.keyValueStorage;
  const key = getChunkKey(scope.owner.id, getSnapshot(scope, profileId).followers.handles.id, 0);
  const [chunk] = await storage.getMany([key]);
  await storage.removeMany([key]);
  return () => storage.setMany([[key, String(chunk)]]);
}
