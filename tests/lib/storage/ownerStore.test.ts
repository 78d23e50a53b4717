import { createFakeServices } from "@/dev/fakes/services";
import { activateProfile } from "@/lib/profiles/profileCommands";
import { getActiveProfile } from "@/lib/profiles/profileRules";
import { StorageWriteError } from "@/lib/storage/errors";
import { getManifestKey } from "@/lib/storage/keys";
import {
  addTestProfile,
  fillDisk,
  openTestScope,
  restartScope,
  TEST_OWNER,
} from "@/tests/support/scope";

const MANIFEST_KEY = getManifestKey(TEST_OWNER.id);

test("a committed update survives a restart", async () => {
  const scope = await openTestScope();
  await addTestProfile(scope);

  const restartedScope = await restartScope(scope);

  expect(restartedScope.store.getState()).toEqual(scope.store.getState());
});

test("concurrent updates each see the result of the previous one", async () => {
  const scope = await openTestScope();

  await Promise.all([addTestProfile(scope, "first"), addTestProfile(scope, "second")]);

  expect(scope.store.getState().profiles).toHaveLength(2);
});

test("a table larger than the value limit is stored in chunks", async () => {
  const scope = await openTestScope();
  const profileId = await addTestProfile(scope);
  const name = "🌅".repeat(800_000);
  const hashtagSets = [{ id: "set", profileId, name, hashtags: [] }];

  await scope.store.update((data) => ({ ...data, hashtagSets }));

  expect((await restartScope(scope)).store.getState().hashtagSets).toEqual(hashtagSets);
});

test("a failed write rejects and keeps the previous data", async () => {
  const scope = await openTestScope();
  fillDisk(scope.services);

  await expect(addTestProfile(scope)).rejects.toThrow(StorageWriteError);

  expect(scope.store.getState().profiles).toEqual([]);
});

test("a failed optimistic update is reverted", async () => {
  const scope = await openTestScope();
  const firstId = await addTestProfile(scope, "first");
  await addTestProfile(scope, "second");
  const activeHandles = [];
  scope.store.subscribe((data) => activeHandles.push(getActiveProfile(data).handle));
  fillDisk(scope.services);

  await expect(activateProfile(scope, firstId)).rejects.toThrow(StorageWriteError);

  expect(activeHandles).toEqual(["first", "second"]);
});

test("a record that fails its schema is not written", async () => {
  const scope = await openTestScope();

  const update = scope.store.update((data) => ({ ...data, profiles: [{ id: "incomplete" }] }));

  await expect(update).rejects.toThrow();
  expect(await scope.services.keyValueStorage.listKeys()).toEqual([]);
});

test("content that no record references is removed after the update", async () => {
  const scope = await openTestScope();

  await scope.store.update(async (data, transaction) => {
    await transaction.writeBlob("text");
    await transaction.writeImage(Uint8Array.of(1));
    return data;
  });

  expect([...scope.services.disk.entries.keys()]).toEqual([]);
});

test("launch removes the files of an interrupted update", async () => {
  const services = createFakeServices();
  await services.imageFiles.writeImage(TEST_OWNER.id, "orphan.jpg", Uint8Array.of(1));

  const scope = await openTestScope(services);
  await scope.store.update((data) => data);

  expect(await services.imageFiles.listImages(TEST_OWNER.id)).toEqual([]);
});

test.each([
  ["unreadable", "{"],
  ["newer_version", JSON.stringify({ version: 2, value: {} })],
])("a manifest that is %s is reported and kept", async (reason, text) => {
  const services = createFakeServices();
  await services.keyValueStorage.setMany([[MANIFEST_KEY, text]]);

  await expect(openTestScope(services)).rejects.toMatchObject({ reason });

  expect(await services.keyValueStorage.getMany([MANIFEST_KEY])).toEqual([text]);
});

test("a record of an unknown profile is not written", async () => {
  const scope = await openTestScope();
  const hashtagSets = [{ id: "set", profileId: "removed", name: "Set", hashtags: ["tag"] }];

  const update = scope.store.update((data) => ({ ...data, hashtagSets }));

  await expect(update).rejects.toThrow('unknown profileId "removed"');
});

test("a rejected manifest write that the storage applied anyway is rolled back", async () => {
  const scope = await openTestScope();
  await addTestProfile(scope, "first");
  const expected = scope.store.getState();
  const storage = scope.services.keyValueStorage;
  const { setMany } = storage;
  storage.setMany = async (entries) => {
    await setMany(entries);
    if (entries[0][0] === MANIFEST_KEY) {
      throw new Error("Failed to write manifest file");
    }
  };

  await expect(addTestProfile(scope, "second")).rejects.toThrow(StorageWriteError);

  expect((await restartScope(scope)).store.getState()).toEqual(expected);
});

test("two stores of one owner keep each other's updates", async () => {
  const scope = await openTestScope();
  const otherScope = await openTestScope(scope.services);

  await Promise.all([addTestProfile(scope, "first"), addTestProfile(otherScope, "second")]);

  const { profiles } = (await restartScope(scope)).store.getState();
  expect(profiles.map((profile) => profile.handle)).toEqual(["first", "second"]);
});

test("closing a store waits for the updates that it has accepted", async () => {
  const scope = await openTestScope();
  void addTestProfile(scope);

  await scope.store.close();

  expect(scope.store.getState().profiles).toHaveLength(1);
});

test("a closed store rejects updates", async () => {
  const scope = await openTestScope();

  await scope.store.close();

  await expect(addTestProfile(scope)).rejects.toThrow("is closed");
});
