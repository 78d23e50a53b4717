import { createFakeServices } from "@/dev/fakes/services";
import { createSessionStore, type SessionStore } from "@/lib/auth/sessionStore";
import { StorageWriteError } from "@/lib/storage/errors";
import { getManifestKey, SESSION_KEY } from "@/lib/storage/keys";
import { createFakeApi } from "@/tests/support/fakeApi";
import { OTHER_OWNER, populateAllTables, readOwnerContent } from "@/tests/support/ownerContent";
import { getTimeAhead } from "@/tests/support/posts";
import { addTestProfile, TEST_OWNER, type TestScope } from "@/tests/support/scope";

const REMINDER_PAYLOAD = {
  title: "Time to post",
  body: "",
  imageUri: "",
  badgeCount: 1,
  remainingSnoozeCount: 1,
};

function getScope(sessionStore: SessionStore) {
  const session = sessionStore.getState();
  if (session.status !== "signedIn") {
    throw new Error(`Session status is "${session.status}"; expected "signedIn"`);
  }
  return session.scope as TestScope;
}

async function signInWithData(services = createFakeServices(), owner = TEST_OWNER) {
  const sessionStore = createSessionStore(services);
  await sessionStore.startSession({ owner, token: "test-token" });
  const scope = getScope(sessionStore);
  await populateAllTables(scope);
  return { sessionStore, scope, services };
}

function scheduleReminder(scope: TestScope, id: string, minutes: number) {
  return scope.services.reminders.schedule(id, getTimeAhead(scope, minutes), REMINDER_PAYLOAD);
}

function failRemovalOf({ services }: TestScope, failingKey: string) {
  services.disk.beforeWrite = (operation, key) => {
    if (operation === "remove" && key.includes(failingKey)) {
      throw new Error(`EIO: cannot remove "${key}"`);
    }
  };
}

test("a token without an owner record is discarded at launch", async () => {
  const services = createFakeServices();
  await services.tokenStorage.writeToken("token-of-an-earlier-install");

  await createSessionStore(services).restoreSession();

  expect(await services.tokenStorage.readToken()).toBeNull();
});

test("an owner record without a token still opens the data", async () => {
  const { services } = await signInWithData();
  await services.tokenStorage.removeToken();
  const sessionStore = createSessionStore(services);

  await sessionStore.restoreSession();

  expect(getScope(sessionStore).store.getState().profiles).toHaveLength(2);
});

test("signing out offline removes the session and the token, and keeps the data", async () => {
  const { sessionStore, services } = await signInWithData();
  const expected = new Map(services.disk.entries);
  expected.delete(`storage/${SESSION_KEY}`);
  expected.delete("keychain/token");

  await sessionStore.endSession();

  expect(sessionStore.getState().status).toBe("signedOut");
  expect(services.disk.entries).toEqual(expected);
});

test("signing out revokes the token on the server", async () => {
  const sendRequest = createFakeApi();
  const { sessionStore } = await signInWithData(createFakeServices({ sendRequest }));

  await sessionStore.endSession();

  const [request] = sendRequest.mock.lastCall;
  expect(request.url).toMatch(/\/auth\/signout$/);
  expect(request.headers.get("Authorization")).toBe("Bearer test-token");
});

test("signing out does not wait for the server's response", async () => {
  const sendRequest = () => new Promise<Response>(() => {});
  const { sessionStore } = await signInWithData(createFakeServices({ sendRequest }));
  jest.useFakeTimers();

  void sessionStore.endSession();
  await jest.advanceTimersByTimeAsync(1000);

  expect(sessionStore.getState().status).toBe("signedOut");
});

test("a launch after an interrupted sign-out cancels the remaining reminders", async () => {
  const { scope, services } = await signInWithData();
  await scheduleReminder(scope, "pending", 60);
  await services.keyValueStorage.removeMany([SESSION_KEY]);

  await createSessionStore(services).restoreSession();

  expect(await services.reminders.listPending()).toEqual([]);
});

test("a failed sign-out leaves the owner signed in with a working store", async () => {
  const { sessionStore, scope } = await signInWithData();
  failRemovalOf(scope, SESSION_KEY);

  await expect(sessionStore.endSession()).rejects.toThrow(StorageWriteError);

  await addTestProfile(getScope(sessionStore), "third");
  expect(getScope(sessionStore).store.getState().profiles).toHaveLength(3);
});

describe.each([
  ["signing out", (sessionStore: SessionStore) => sessionStore.endSession()],
  ["erasing", (sessionStore: SessionStore) => sessionStore.eraseDataAndEndSession(TEST_OWNER.id)],
])("%s", (_name, closeSession) => {
  test("closes the store", async () => {
    const { sessionStore, scope } = await signInWithData();

    await closeSession(sessionStore);

    await expect(addTestProfile(scope, "late")).rejects.toThrow("is closed");
  });

  test("cancels pending reminders and dismisses delivered ones", async () => {
    const { sessionStore, scope, services } = await signInWithData();
    await scheduleReminder(scope, "delivered", 5);
    await scheduleReminder(scope, "pending", 60);
    services.clock.setTime(getTimeAhead(scope, 10));
    expect(services.reminders.fireDueReminders()).toHaveLength(1);

    await closeSession(sessionStore);

    expect(await services.reminders.listPending()).toEqual([]);
    expect(await services.reminders.listDelivered()).toEqual([]);
  });

  test("empties the cache directory", async () => {
    const { sessionStore, services } = await signInWithData();
    await services.sharing.createTemporaryFile("followers.csv");

    await closeSession(sessionStore);

    expect(services.sharing.temporaryFiles.size).toBe(0);
  });
});

test("erasing leaves no key or file, even of an update that was in progress", async () => {
  const { sessionStore, scope, services } = await signInWithData();
  const update = addTestProfile(scope, "third");

  await sessionStore.eraseDataAndEndSession(TEST_OWNER.id);

  await update;
  expect([...services.disk.entries.keys()]).toEqual([]);
});

test("erasing one owner keeps the data of another", async () => {
  const other = await signInWithData(createFakeServices(), OTHER_OWNER);
  const expected = await readOwnerContent(other.scope);
  await other.sessionStore.endSession();
  const { sessionStore } = await signInWithData(other.services);

  await sessionStore.eraseDataAndEndSession(TEST_OWNER.id);

  expect(await readOwnerContent(other.scope)).toEqual(expected);
});

test("an erasure that fails before its commit keeps all data", async () => {
  const { sessionStore, scope, services } = await signInWithData();
  const expected = new Map(services.disk.entries);
  failRemovalOf(scope, getManifestKey(TEST_OWNER.id));

  const erasure = sessionStore.eraseDataAndEndSession(TEST_OWNER.id);

  await expect(erasure).rejects.toThrow(StorageWriteError);
  expect(services.disk.entries).toEqual(expected);
});

test("an erasure that leaves a file does not report success", async () => {
  const { sessionStore, scope } = await signInWithData();
  failRemovalOf(scope, ".jpg");
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});

  const erasure = sessionStore.eraseDataAndEndSession(TEST_OWNER.id);

  await expect(erasure).rejects.toThrow(StorageWriteError);
  expect(sessionStore.getState().status).toBe("signedIn");
});
