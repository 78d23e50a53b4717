import { screen } from "expo-router/testing-library";
import { Platform } from "react-native";

import { createPickedFile } from "@/dev/fakes/documentPicker";
import { createFakeServices, type FakeServices } from "@/dev/fakes/services";
import { openBackup } from "@/lib/backup/openBackup";
import { createI18n } from "@/lib/i18n/createI18n";
import { readLanguageSetting, writeLanguageSetting } from "@/lib/settings/languageSetting";
import { getManifestKey, SESSION_KEY, SETTINGS_KEY } from "@/lib/storage/keys";
import { createErrorResponse, createFakeApi, VALID_CODE } from "@/tests/support/fakeApi";
import {
  createBackupFile,
  openPopulatedScope,
  OTHER_OWNER,
  readOwnerContent,
} from "@/tests/support/ownerContent";
import {
  enterText,
  pressControl,
  renderApp,
  renderSignedInApp,
  returnToApp,
} from "@/tests/support/renderApp";
import { fillDisk, openTestScope, TEST_OWNER, type TestScope } from "@/tests/support/scope";

const MANIFEST_KEY = getManifestKey(TEST_OWNER.id);
const STORAGE_FULL_MESSAGE = "Couldn’t save. Free up storage on your phone and try again.";

async function renderSettings(services = createFakeServices()) {
  const scope = await openPopulatedScope(services);
  await renderSignedInApp(scope, "/settings");
  return scope;
}

async function listReminderIds({ reminders }: FakeServices) {
  return (await reminders.listPending()).map((reminder) => reminder.id).sort();
}

function listPostIds({ store }: TestScope) {
  return store
    .getState()
    .posts.map((post) => post.id)
    .sort();
}

/** Testing Library includes the glyphs of a row's icons in its name. */
function pressRow(title: string) {
  return pressControl(new RegExp(title));
}

async function signOut() {
  await pressRow("Sign out");
  await pressControl("Yes, sign out");
}

async function signIn(email: string) {
  await enterText("E-mail", email);
  await pressControl("Send code");
  await enterText("6-digit code", VALID_CODE);
}

async function deleteAccount() {
  await pressRow("Delete account");
  await pressControl("Delete my account");
}

describe("reminder permissions", () => {
  test("a denied permission links to the system settings", async () => {
    const services = createFakeServices();
    services.reminders.system.permission = "denied";
    await renderSettings(services);

    await pressControl(/Notifications.*Off/);

    expect(services.links.openedUrls).toEqual(["app-settings:"]);
  });

  test("a permission that was granted in the system settings shows on return", async () => {
    const services = createFakeServices();
    services.reminders.system.permission = "denied";
    await renderSettings(services);

    services.reminders.system.permission = "granted";
    await returnToApp(services);

    expect(screen.getByRole("button", { name: /Notifications\s*On/ })).toBeOnTheScreen();
  });

  test("the status of exact alarms is shown on Android only", async () => {
    const services = createFakeServices();
    services.reminders.system.hasExactAlarms = false;

    await renderSettings(services);

    const rows = screen.queryAllByRole("button", { name: /Exact alarms.*Off/ });
    expect(rows).toHaveLength(Platform.OS === "android" ? 1 : 0);
  });
});

describe("language", () => {
  test("a choice applies immediately to the screen and the reminders, and is stored", async () => {
    const { services } = await renderSettings();

    await pressRow("Language");
    await pressControl(/Deutsch/, "radio");

    expect(screen.getByText("Backup erstellen")).toBeOnTheScreen();
    expect((await services.reminders.listPending()).map(({ payload }) => payload.title)).toContain(
      createI18n("de").t("queue.reminder.title", { handle: "studio" }),
    );
    expect(await readLanguageSetting(services.keyValueStorage)).toBe("de");
  });

  test("the stored language applies to sign-in and its mail", async () => {
    const sendRequest = createFakeApi();
    const services = createFakeServices({ sendRequest });
    await writeLanguageSetting(services.keyValueStorage, "fr");
    const { t } = createI18n("fr");
    await renderApp(services);

    await enterText(t("auth.emailLabel"), TEST_OWNER.email);
    await pressControl(t("auth.sendCode"));

    expect(await sendRequest.mock.lastCall[0].json()).toMatchObject({ language: "fr" });
  });

  test("nothing is shown before the stored language is read", async () => {
    const services = createFakeServices();
    const { getMany } = services.keyValueStorage;
    services.keyValueStorage.getMany = (keys) =>
      keys.includes(SETTINGS_KEY) ? new Promise(() => {}) : getMany(keys);

    await renderApp(services);

    expect(screen.queryAllByText(/./)).toEqual([]);
  });

  test("by default, the app follows a change of the phone's language", async () => {
    const { services } = await renderSettings();

    services.locale.getLanguageTags = () => ["es-MX"];
    await returnToApp(services);

    expect(screen.getByText("Cerrar sesión")).toBeOnTheScreen();
  });

  test("a choice that cannot be stored shows an error and does not apply", async () => {
    const { services } = await renderSettings();
    fillDisk(services);

    await pressRow("Language");
    await pressControl(/Deutsch/, "radio");

    expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
  });
});

describe("owners", () => {
  test("the sign-out confirmation states that the data is kept", async () => {
    await renderSettings();

    await pressRow("Sign out");

    expect(screen.getByText(/stay on this phone\. Reminders stop/)).toBeOnTheScreen();
  });

  test("signing in again restores the data and the reminders", async () => {
    const scope = await renderSettings(createFakeServices({ sendRequest: createFakeApi() }));
    await signOut();
    expect(await listReminderIds(scope.services)).toEqual([]);

    await signIn(TEST_OWNER.email);

    expect(screen.getByText("2 of 10 profiles")).toBeOnTheScreen();
    expect(await listReminderIds(scope.services)).toEqual(listPostIds(scope));
  });

  test("a second owner sees no data and gets no reminder of the first", async () => {
    const services = createFakeServices({ sendRequest: createFakeApi(OTHER_OWNER) });
    await renderSettings(services);
    await signOut();

    await signIn(OTHER_OWNER.email);
    await pressControl("Back");

    expect(screen.getByText("No accounts yet.")).toBeOnTheScreen();
    expect(await listReminderIds(services)).toEqual([]);
  });

  test("Delete all data works offline and leaves no key, file or reminder", async () => {
    const { services } = await renderSettings();

    await pressRow("Delete all data");
    await pressControl("Delete everything");

    expect(screen.getByLabelText("E-mail")).toBeOnTheScreen();
    expect([...services.disk.entries.keys()]).toEqual([]);
    expect(await listReminderIds(services)).toEqual([]);
  });

  test("Delete account removes the owner from the server and the phone", async () => {
    const sendRequest = createFakeApi();
    const { services } = await renderSettings(createFakeServices({ sendRequest }));

    await deleteAccount();

    expect(sendRequest.mock.calls[0][0].method).toBe("DELETE");
    expect([...services.disk.entries.keys()]).toEqual([]);
  });

  test("Delete account without the network shows an error and keeps the data", async () => {
    const { services } = await renderSettings();
    const expected = new Map(services.disk.entries);

    await deleteAccount();

    expect(screen.getByText(/^Deleting your account needs the network/)).toBeOnTheScreen();
    expect(services.disk.entries).toEqual(expected);
  });

  test("Delete account with an expired token asks for a new code first", async () => {
    const sendRequest = createFakeApi().mockResolvedValueOnce(createErrorResponse(401));
    const { services } = await renderSettings(createFakeServices({ sendRequest }));
    await deleteAccount();
    expect(services.disk.entries.has(`storage/${MANIFEST_KEY}`)).toBe(true);

    await enterText("6-digit code", VALID_CODE);

    const paths = sendRequest.mock.calls.map(([request]) => request.url.split("/").at(-1));
    expect(paths.slice(0, 4)).toEqual(["account", "request", "verify", "account"]);
    expect([...services.disk.entries.keys()]).toEqual([]);
  });

  test("a launch empties the cache directory", async () => {
    const services = createFakeServices();
    await services.sharing.createTemporaryFile("followers.csv");

    await renderSettings(services);

    expect(services.sharing.temporaryFiles.size).toBe(0);
  });
});

describe("backup", () => {
  async function previewBackupOf(source: TestScope) {
    const file = await createBackupFile(source);
    const scope = await renderSettings();
    scope.services.documentPicker.nextFiles = [file];
    await pressRow("Restore from a backup");
    return scope;
  }

  test("the shared file is a valid backup", async () => {
    const { services, store } = await renderSettings();

    await pressRow("Create a backup");

    const [{ name, bytes }] = services.sharing.sharedFiles;
    expect(name).toMatch(/^rollcue-backup-[\d-]+\.zip$/);
    expect((await openBackup(createPickedFile(name, bytes))).data).toEqual(store.getState());
  });

  test("restoring replaces the data and reschedules the reminders", async () => {
    const source = await openPopulatedScope();
    const scope = await previewBackupOf(source);

    await pressControl("Replace my data");

    expect(screen.getByText("Backup restored.")).toBeOnTheScreen();
    expect(await readOwnerContent(scope)).toEqual(await readOwnerContent(source));
    expect(await listReminderIds(scope.services)).toEqual(listPostIds(source));
  });

  test("the preview compares the counts before anything is replaced", async () => {
    await previewBackupOf(await openTestScope());

    expect(screen.getAllByLabelText("Now: 2")).toHaveLength(3);
    expect(screen.getAllByLabelText("Backup: 0")).toHaveLength(4);
  });

  test("restoring on a full disk shows an error", async () => {
    const { services } = await previewBackupOf(await openPopulatedScope());
    fillDisk(services);

    await pressControl("Replace my data");

    expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
  });

  test("another file is refused with an explanation", async () => {
    const { services } = await renderSettings();
    services.documentPicker.nextFiles = [createPickedFile("notes.txt", "notes")];

    await pressRow("Restore from a backup");

    expect(screen.getByText(/^This file isn’t a complete Rollcue backup/)).toBeOnTheScreen();
  });

  test("cancelling a backup shares nothing and shows no error", async () => {
    const { services } = await renderSettings();
    const { promise, resolve } = Promise.withResolvers<Uint8Array>();
    services.imageFiles.readImage = () => promise;
    await pressRow("Create a backup");

    await pressControl("Cancel");
    resolve(Uint8Array.of(1));
    await returnToApp(services);

    expect(services.sharing.sharedFiles).toEqual([]);
    expect(screen.queryByText("Creating your backup")).toBeNull();
    expect(screen.queryByText(/^Something went wrong/)).toBeNull();
  });
});

describe("recovery", () => {
  async function renderWithManifest(scope: TestScope, text: string) {
    await scope.services.keyValueStorage.setMany([[MANIFEST_KEY, text]]);
    await renderSignedInApp(scope);
  }

  test.each([
    ["Your data can’t be opened", "{"],
    ["Update Rollcue to continue", JSON.stringify({ version: 2, value: {} })],
  ])("“%s” is shown, and trying again overwrites nothing", async (title, text) => {
    const scope = await openPopulatedScope();
    const expected = new Map(scope.services.disk.entries).set(`storage/${MANIFEST_KEY}`, text);
    await renderWithManifest(scope, text);

    await pressControl("Try again");

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect([...scope.services.disk.entries]).toEqual(expect.arrayContaining([...expected]));
  });

  test("a confirmed restore opens the app", async () => {
    const scope = await openPopulatedScope();
    scope.services.documentPicker.nextFiles = [await createBackupFile(scope)];
    await renderWithManifest(scope, "{");

    await pressRow("Restore from a backup");
    await pressControl("Replace my data");

    expect(screen.getByText("2 of 10 profiles")).toBeOnTheScreen();
  });

  test("a confirmed deletion removes the unreadable data", async () => {
    const scope = await openPopulatedScope();
    await renderWithManifest(scope, "{");

    await pressRow("Delete all data");
    await pressControl("Delete everything");

    expect([...scope.services.disk.entries.keys()]).toEqual([]);
  });

  test("an unreadable session record is repaired by signing in again", async () => {
    const services = createFakeServices({ sendRequest: createFakeApi() });
    await openPopulatedScope(services);
    await services.keyValueStorage.setMany([[SESSION_KEY, "{"]]);
    await renderApp(services);

    await signOut();
    await signIn(TEST_OWNER.email);

    expect(screen.getByText("2 of 10 profiles")).toBeOnTheScreen();
  });
});
