// The fixtures were written by format version 1. Every later release must open them unchanged.
import { readFileSync } from "node:fs";

import { createFakeDisk } from "@/dev/fakes/disk";
import { createPickedFile } from "@/dev/fakes/documentPicker";
import { createFakeServices } from "@/dev/fakes/services";
import { createSessionStore } from "@/lib/auth/sessionStore";
import { openBackup } from "@/lib/backup/openBackup";
import { restoreBackup } from "@/lib/backup/restoreBackup";
import { validateRelationBlobs } from "@/lib/relations/validateRelationBlobs";
import { readLanguageSetting } from "@/lib/settings/languageSetting";
import expectedContent from "@/tests/fixtures/format-v1/content.json";
import storedEntries from "@/tests/fixtures/format-v1/storage.json";
import { readOwnerContent } from "@/tests/support/ownerContent";
import { openTestScope, TEST_OWNER } from "@/tests/support/scope";

function createFixtureServices() {
  return createFakeServices({ disk: createFakeDisk(new Map(Object.entries(storedEntries))) });
}

test("the stored session signs its owner in", async () => {
  const sessionStore = createSessionStore(createFixtureServices());

  await sessionStore.restoreSession();

  expect(sessionStore.getState()).toMatchObject({
    status: "signedIn",
    scope: { owner: TEST_OWNER },
  });
});

test("the stored language is read", async () => {
  expect(await readLanguageSetting(createFixtureServices().keyValueStorage)).toBe("pt-BR");
});

test("all stored tables, blobs and images survive a launch", async () => {
  const scope = await openTestScope(createFixtureServices());

  await scope.store.close();

  expect(await readOwnerContent(scope)).toMatchObject(expectedContent);
});

test("the stored follower lists are readable", async () => {
  const { store } = await openTestScope(createFixtureServices());

  await expect(validateRelationBlobs(store.getState(), store.readBlob)).resolves.toBeUndefined();
});

test("the backup restores all tables, blobs and images", async () => {
  const file = createPickedFile("backup.zip", readFileSync("tests/fixtures/format-v1/backup.zip"));
  const scope = await openTestScope();

  await restoreBackup(scope, await openBackup(file));

  expect(await readOwnerContent(scope)).toMatchObject(expectedContent);
});
