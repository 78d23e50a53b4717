import { createExportArchive, type ExportFile } from "@/dev/samples/exportGenerator";
import { createImportSession } from "@/lib/import/importSession";
import { saveSnapshot } from "@/lib/relations/saveSnapshot";
import { createFile, createListFiles, pickFiles } from "@/tests/support/exports";
import { addTestProfile, openTestScope } from "@/tests/support/scope";

const LIST_FILES = createListFiles(["a"], ["b"]);
const [FOLLOWERS_FILE, FOLLOWING_FILE] = LIST_FILES;

async function startSession({
  storedFollowers = [] as string[],
  exportedAt = null as string | null,
} = {}) {
  const scope = await openTestScope();
  await saveSnapshot(scope, await addTestProfile(scope), {
    followers: storedFollowers.map((handle) => ({ handle, since: null })),
    following: [],
    exportedAt,
    hasPartialDateRange: false,
  });
  const [profile] = scope.store.getState().profiles;
  const session = createImportSession(scope);
  return {
    ...session,
    profile,
    getState: session.store.getState,
    addFiles: (...files: ExportFile[]) => session.addFiles(profile, pickFiles(files)),
  };
}

describe("an incomplete selection", () => {
  test("is completed by later files, in any order", async () => {
    const [firstShard, secondShard, followingFile] = createListFiles(["a", "b"], [], {
      shardSize: 1,
    });
    const session = await startSession();

    await session.addFiles(secondShard);
    await session.addFiles(followingFile);
    await session.addFiles(firstShard);

    expect(session.getState()).toMatchObject({
      preview: { relations: { followers: [{ handle: "b" }, { handle: "a" }] } },
    });
  });

  test.each([
    ["an unrelated file", createFile("photo.png", "PNG")],
    ["a malformed list", createFile("following.json", "{")],
  ])("is kept when %s is reported", async (_, file) => {
    const session = await startSession();
    await session.addFiles(FOLLOWERS_FILE);

    await session.addFiles(file);

    expect(session.getState()).toMatchObject({
      failure: { code: "unrecognized_file" },
      incompleteSelection: { listFiles: [{ name: "followers_1.json" }] },
    });
  });

  test("takes the newer of two files with one name", async () => {
    const session = await startSession();
    await session.addFiles(FOLLOWERS_FILE);

    await session.addFiles(...createListFiles(["z"], []));

    expect(session.getState()).toMatchObject({
      preview: { relations: { followers: [{ handle: "z" }] } },
    });
  });

  test("is dropped when it conflicts with an added file", async () => {
    const session = await startSession();
    await session.addFiles(FOLLOWERS_FILE);

    await session.addFiles(createExportArchive(createListFiles(["z"], [])));

    expect(session.getState()).toMatchObject({
      failure: { code: "conflicting_lists" },
      incompleteSelection: null,
    });
  });

  test.each([
    { retry: "another profile", profileChange: { id: "other" }, expected: ["z"] },
    { retry: "a changed handle", profileChange: {}, expected: ["b", "z"] },
  ])("gives the followers $expected on a retry for $retry", async ({ profileChange, expected }) => {
    const [, secondShard] = createListFiles(["a", "b"], [], { shardSize: 1 });
    const session = await startSession();
    await session.addFiles(secondShard);
    await session.addFiles(
      createExportArchive(createListFiles(["z"], []), { ownerHandle: "shop" }),
    );

    await session.retryImport({ ...session.profile, handle: "shop", ...profileChange });

    expect(session.getState()).toMatchObject({
      preview: { relations: { followers: expected.map((handle) => ({ handle })) } },
    });
  });

  test("is forgotten by clearSelection", async () => {
    const session = await startSession();
    await session.addFiles(FOLLOWERS_FILE);

    session.clearSelection();
    await session.addFiles(FOLLOWING_FILE);

    expect(session.getState()).toMatchObject({
      incompleteSelection: { code: "missing_followers" },
    });
  });
});

test("cancelling returns to the state before reading", async () => {
  const session = await startSession();
  await session.addFiles(FOLLOWERS_FILE);
  const expected = session.getState();

  const reading = session.addFiles(FOLLOWING_FILE);
  session.cancelReading();
  await reading;

  expect(session.getState()).toBe(expected);
});

test("a cancelled read does not disturb the next one", async () => {
  const session = await startSession();
  const cancelledReading = session.addFiles(createExportArchive(createListFiles(["z"], [])));
  session.cancelReading();

  await Promise.all([session.addFiles(...LIST_FILES), cancelledReading]);

  expect(session.getState()).toMatchObject({
    preview: { relations: { followers: [{ handle: "a" }] } },
  });
});

describe("the preview", () => {
  test.each([
    { storedFollowers: ["a", "x"], expected: null },
    { storedFollowers: ["a", "x", "y"], expected: { previousCount: 3, retainedCount: 1 } },
  ])(
    "reports low retention only below half of $storedFollowers",
    async ({ storedFollowers, expected }) => {
      const session = await startSession({ storedFollowers });

      await session.addFiles(...LIST_FILES);

      expect(session.getState()).toMatchObject({ preview: { lowRetention: expected } });
    },
  );

  test.each([
    { exportDate: "2026-12-13", expected: true },
    { exportDate: "2026-12-14", expected: false },
  ])("marks an export of $exportDate as older: $expected", async ({ exportDate, expected }) => {
    const session = await startSession({ exportedAt: new Date(2026, 11, 14).toISOString() });

    await session.addFiles(createExportArchive(LIST_FILES, { exportDate }));

    expect(session.getState()).toMatchObject({ preview: { isOlderThanSnapshot: expected } });
  });
});
