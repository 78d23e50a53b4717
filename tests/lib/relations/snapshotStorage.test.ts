import { saveSnapshot } from "@/lib/relations/saveSnapshot";
import { getCachedLists, loadSnapshotLists } from "@/lib/relations/snapshotCache";
import { validateRelationBlobs } from "@/lib/relations/validateRelationBlobs";
import { StorageReadError } from "@/lib/storage/errors";
import {
  addImportedProfile,
  corruptSnapshot,
  createExport,
  createNumberedRelations,
  createRelation,
  getSnapshot,
  loadHandles,
  openImportedProfile,
} from "@/tests/support/relations";
import { openTestScope } from "@/tests/support/scope";

test("opening the store reads no snapshot", async () => {
  const { scope, profileId } = await openImportedProfile({ followers: ["a"] });
  const getMany = jest.spyOn(scope.services.keyValueStorage, "getMany");

  await openTestScope(scope.services);

  const { handles, dates } = getSnapshot(scope, profileId).followers;
  expect(getMany).toHaveBeenCalled();
  expect(getMany.mock.calls.join()).not.toMatch(new RegExp(`${handles.id}|${dates.id}`));
});

describe("the snapshot cache", () => {
  test("reads a snapshot once", async () => {
    const { scope, profileId } = await openImportedProfile({ followers: ["a"] });
    const load = () => loadSnapshotLists(scope.store, getSnapshot(scope, profileId));

    expect(await load()).toBe(await load());
  });

  test("evicts the least recently used snapshot when it is full", async () => {
    const scope = await openTestScope();
    const followers = createNumberedRelations(120_000);
    const snapshots = [];
    for (const handle of ["one", "two", "three"]) {
      snapshots.push(getSnapshot(scope, await addImportedProfile(scope, { followers }, handle)));
    }
    const [first, second, third] = snapshots;

    for (const snapshot of [first, second, first, third]) {
      await loadSnapshotLists(scope.store, snapshot);
    }

    const actual = snapshots.map((snapshot) => getCachedLists(scope.store, snapshot) !== undefined);
    expect(actual).toEqual([true, false, true]);
  });

  test("does not keep a failed read", async () => {
    const { scope, profileId } = await openImportedProfile({ followers: ["a"] });
    const restoreSnapshot = await corruptSnapshot(scope, profileId);
    await expect(loadHandles(scope, profileId, "fans")).rejects.toThrow(StorageReadError);

    await restoreSnapshot();

    expect(await loadHandles(scope, profileId, "fans")).toEqual(["a"]);
  });
});

describe("validateRelationBlobs", () => {
  test("accepts what imports write", async () => {
    const { scope, profileId } = await openImportedProfile({ followers: ["a", "b"] });
    const followers = ["b", "c", createRelation("d", null)];
    await saveSnapshot(scope, profileId, createExport({ followers }));

    const validation = validateRelationBlobs(scope.store.getState(), scope.store.readBlob);

    await expect(validation).resolves.toBeUndefined();
  });

  test.each([
    ["an invalid handle", "handles", "a\nb/../c"],
    ["a missing handle", "handles", "a"],
    ["a repeated handle", "handles", "a\na"],
    ["handles out of order", "handles", "b\na"],
    ["dates that are not JSON", "dates", "{"],
    ["dates without an order", "dates", '{"offsets":[]}'],
    ["an index out of range", "dates", '{"order":[0,2],"offsets":[]}'],
    ["an index that is text", "dates", '{"order":[0,"length"],"offsets":[]}'],
    ["a repeated index", "dates", '{"order":[0,0],"offsets":[]}'],
    ["dates out of order", "dates", '{"order":[0,1],"offsets":[5,1]}'],
    ["an impossible date", "dates", '{"order":[0,1],"offsets":[1e20,0]}'],
  ] as const)("rejects %s", async (_description, blobName, text) => {
    const { scope, profileId } = await openImportedProfile({ followers: ["a", "b"] });
    const replacedId = getSnapshot(scope, profileId).followers[blobName].id;

    const validation = validateRelationBlobs(scope.store.getState(), async (blob) =>
      blob.id === replacedId ? text : scope.store.readBlob(blob),
    );

    await expect(validation).rejects.toThrow(StorageReadError);
  });
});
