import { createFakeDisk } from "@/dev/fakes/disk";
import { createFakeServices } from "@/dev/fakes/services";
import { createSessionStore, saveSession, type SessionStore } from "@/lib/auth/sessionStore";
import { type Backup, openBackup } from "@/lib/backup/openBackup";
import { restoreBackup, restoreOverUnreadableData } from "@/lib/backup/restoreBackup";
import { getErrorMessage } from "@/lib/errors/getErrorMessage";
import { createI18n } from "@/lib/i18n/createI18n";
import { removeProfile } from "@/lib/profiles/profileCommands";
import { editPost } from "@/lib/queue/postCommands";
import { saveSnapshot } from "@/lib/relations/saveSnapshot";
import { readOwnerState } from "@/lib/storage/ownerState";
import {
  listReferencedResources,
  listStoredResources,
  subtractResources,
} from "@/lib/storage/resources";
import {
  createBackupFile,
  createExport,
  openPopulatedScope,
  readOwnerContent,
} from "@/tests/support/ownerContent";
import { addTestPost, createTestPhoto, getTimeAhead } from "@/tests/support/posts";
import { TEST_OWNER, type TestScope } from "@/tests/support/scope";

type Operation = (scope: TestScope, sessionStore: SessionStore) => Promise<unknown>;

const { t } = createI18n("en");

let initialEntries: Map<string, unknown>;
let backup: Backup;

const getProfileId = (scope: TestScope) => scope.store.getState().profiles[0].id;

const WRITING_OPERATIONS: Record<string, Operation> = {
  import: (scope) => saveSnapshot(scope, getProfileId(scope), createExport(["x"], ["y", "z"])),
  "profile removal": (scope) => removeProfile(scope, getProfileId(scope)),
  "post save": (scope) => addTestPost(scope, getProfileId(scope)),
  "photo change": (scope) =>
    editPost(scope, scope.store.getState().posts[0].id, {
      profileId: getProfileId(scope),
      caption: "Edited",
      scheduledAt: getTimeAhead(scope, 90),
      createPhoto: createTestPhoto,
    }),
  restore: (scope) => restoreBackup(scope, backup),
  "restore from the recovery screen": ({ services, owner }) =>
    restoreOverUnreadableData(services, owner.id, backup),
};

const deleteAllData: Operation = ({ owner }, sessionStore) =>
  sessionStore.eraseDataAndEndSession(owner.id);

beforeAll(async () => {
  const { services, owner } = await openPopulatedScope();
  await saveSession(services, { owner, token: "test-token" });
  initialEntries = services.disk.entries;
  backup = await openBackup(await createBackupFile(await openPopulatedScope()));
});

/** Launches on a copy of `entries`. */
async function launchApp(entries: Map<string, unknown>) {
  const services = createFakeServices({ disk: createFakeDisk(new Map(entries)) });
  const sessionStore = createSessionStore(services);
  await sessionStore.restoreSession();
  const session = sessionStore.getState();
  const store = session.status === "signedIn" ? session.scope.store : undefined;
  // Waits for the cleanup that a launch starts.
  await store?.update((data) => data);
  return { sessionStore, scope: { owner: TEST_OWNER, services, store } };
}

/**
 * Runs `operation` without a fault. `interruptedStates` holds the disk as it was before each write
 * and removal, which is what a process that ends there leaves behind.
 */
async function recordOperation(operation: Operation) {
  const { scope, sessionStore } = await launchApp(initialEntries);
  const oldContent = await readOwnerContent(scope);
  const steps: ("write" | "remove")[] = [];
  const interruptedStates: Map<string, unknown>[] = [];
  const { disk } = scope.services;
  disk.beforeWrite = (step) => {
    steps.push(step);
    interruptedStates.push(new Map(disk.entries));
  };
  await operation(scope, sessionStore);
  return { steps, interruptedStates, oldContent, newContent: await readOwnerContent(scope) };
}

async function listUnreferencedResources({ services, owner }: TestScope) {
  const state = await readOwnerState(services.keyValueStorage, owner.id);
  const { keys, imageNames } = subtractResources(
    await listStoredResources(services, owner.id),
    listReferencedResources(owner.id, state),
  );
  return [...keys, ...imageNames];
}

test.each(Object.entries({ ...WRITING_OPERATIONS, "delete all data": deleteAllData }))(
  "%s, interrupted at any write, restarts in the complete old or new state",
  async (_name, operation) => {
    const { interruptedStates, oldContent, newContent } = await recordOperation(operation);
    expect(newContent).not.toEqual(oldContent);

    for (const entries of interruptedStates) {
      const restarted = await launchApp(entries);

      expect(restarted.sessionStore.getState().status).not.toBe("failed");
      expect([oldContent, newContent]).toContainEqual(await readOwnerContent(restarted.scope));
      expect(await listUnreferencedResources(restarted.scope)).toEqual([]);
    }
  },
);

test.each(Object.entries(WRITING_OPERATIONS))(
  "%s, with a disk that fills at any write, reports it and keeps the old state",
  async (_name, operation) => {
    const { steps } = await recordOperation(operation);
    const writes = steps.filter((step) => step === "write");
    expect(writes.length).toBeGreaterThan(1);

    for (const failedIndex of writes.keys()) {
      const { scope, sessionStore } = await launchApp(initialEntries);
      const expectedData = scope.store.getState();
      let writeCount = 0;
      scope.services.disk.beforeWrite = (step, key) => {
        if (step === "write" && writeCount++ >= failedIndex) {
          throw new Error(`ENOSPC: cannot write "${key}"`);
        }
      };

      const message = await operation(scope, sessionStore).catch((error) =>
        getErrorMessage(error, t),
      );

      expect(message).toBe(t("common.errors.storageWrite"));
      expect(scope.store.getState()).toBe(expectedData);
      expect(scope.services.disk.entries).toEqual(initialEntries);
    }
  },
);

test("delete all data needs no write, so it works on a full disk", async () => {
  const { steps } = await recordOperation(deleteAllData);

  expect(new Set(steps)).toEqual(new Set(["remove"]));
});
