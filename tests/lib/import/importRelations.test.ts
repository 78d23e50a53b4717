import { secondsInDay } from "date-fns/constants";

import {
  createExportArchive,
  generateListFiles,
  generateLists,
} from "@/dev/samples/exportGenerator";
import {
  createFile,
  createListFiles,
  FOLLOW_TIMESTAMP,
  importFiles,
  inspectFiles,
} from "@/tests/support/exports";

const LIST_FILES = createListFiles(["a"], ["b"]);
const [FOLLOWERS_FILE, FOLLOWING_FILE] = LIST_FILES;

function inspectFollowers(root: object) {
  return inspectFiles([createFile("followers_1.json", root), FOLLOWING_FILE]);
}

function createRecord(value: unknown, timestamp: unknown = FOLLOW_TIMESTAMP) {
  return { string_list_data: [{ value, timestamp }] };
}

function createPersonalInformation(
  label: string,
  handle: string,
  directory = "personal_information",
) {
  return createFile(`${directory}/personal_information.json`, {
    profile_user: [
      { string_map_data: { Name: { value: "display.name" }, [label]: { value: handle } } },
    ],
  });
}

describe("records", () => {
  test.each([
    ["a title without a link", { title: "a", string_list_data: [] }],
    ["a link without a title", { string_list_data: [{ href: "https://www.instagram.com/_u/a" }] }],
    ["a link with a query", { string_list_data: [{ href: "https://instagram.com/a/?igsh=1" }] }],
    ["a value beside a display name", { title: "name", string_list_data: [{ value: "a" }] }],
    ["a localized label", { label_values: [{ label: "Nome utente", value: "a" }] }],
  ])("the handle is read from %s", async (_, record) => {
    expect((await inspectFollowers([record])).followers).toEqual([{ handle: "a", since: null }]);
  });

  test("a single record without an array is a list", async () => {
    expect((await inspectFollowers(createRecord("a"))).followers).toHaveLength(1);
  });

  test.each([null, -1, "yesterday", FOLLOW_TIMESTAMP * 1000])(
    "the timestamp %j gives a null date",
    async (timestamp) => {
      const actual = await inspectFollowers([createRecord("a", timestamp)]);

      expect(actual.followers).toEqual([{ handle: "a", since: null }]);
    },
  );

  test("a connections.json date without an offset is in UTC", async () => {
    const root = { followers: { a: "2018-05-01T12:00:00" }, following: {} };

    const actual = await inspectFiles([createFile("connections.json", root)]);

    expect(actual.followers[0].since).toBe("2018-05-01T12:00:00.000Z");
  });

  test("a repeated handle keeps its latest date", async () => {
    const timestamps = [0, FOLLOW_TIMESTAMP, FOLLOW_TIMESTAMP - 1];

    const actual = await inspectFollowers(
      timestamps.map((timestamp) => createRecord("a", timestamp)),
    );

    expect(actual.followers).toEqual([{ handle: "a", since: "2026-01-01T00:00:00.000Z" }]);
  });

  test("an invalid handle is skipped with a warning", async () => {
    const actual = await inspectFollowers([createRecord("a"), createRecord("not a handle")]);

    expect(actual).toMatchObject({ followers: [{ handle: "a" }], warnings: ["skipped_entries"] });
  });

  test("a list of only deleted accounts is empty", async () => {
    const actual = await inspectFollowers([createRecord("__DELETED__abcdefghijklmnop")]);

    expect(actual.warnings).toEqual(["empty_list", "skipped_entries"]);
  });

  test.each([
    ["records without any handle", [{ name: "Sample Person" }]],
    ["an object without a list", {}],
    ["a list key without an array", { relationships_followers: null }],
  ])("%s is unrecognized, not empty", async (_, root) => {
    expect((await inspectFollowers(root)).error).toBe("unrecognized_file");
  });

  test.each(["text_post_app_text_post_app_followers", "relationships_following"])(
    "the root key %s is not a followers list",
    async (key) => {
      expect((await inspectFollowers({ [key]: [createRecord("a")] })).error).toBe(
        "missing_followers",
      );
    },
  );
});

describe("shards", () => {
  test("a missing shard is named", async () => {
    const [first, , ...otherFiles] = createListFiles(["a", "b", "c"], [], {
      layout: "html",
      shardSize: 1,
    });

    expect(await importFiles([first, ...otherFiles])).toMatchObject({
      failure: { code: "missing_shard", fileName: "followers_2.html" },
    });
  });

  test.each([
    "followers_2 - Kopie.json",
    "followers_2 copy.json",
    "followers_2_copy.json",
    "followers_2のコピー.json",
    "Copia de followers_2.json",
  ])("a copy named %s is the second shard", async (name) => {
    const [first, second, following] = createListFiles(["a", "b"], [], { shardSize: 1 });

    expect((await inspectFiles([first, { ...second, name }, following])).followers).toHaveLength(2);
  });

  test("a sharded following list is joined", async () => {
    const shards = ["x", "y"].map((handle, index) =>
      createFile(`following_${index + 1}.json`, [createRecord(handle)]),
    );

    expect((await inspectFiles([FOLLOWERS_FILE, ...shards])).following).toHaveLength(2);
  });

  test.each([[["z"]], [["a", "z"]], [[]]])(
    "a second followers file with the handles %j is from another export",
    async (handles) => {
      const [otherFile] = createListFiles(handles, []);

      expect((await inspectFiles([...LIST_FILES, otherFile])).error).toBe("conflicting_lists");
    },
  );

  test.each([
    { followerCount: 10_000, isArchive: false, expected: true },
    { followerCount: 10_001, isArchive: false, expected: false },
    { followerCount: 10_000, isArchive: true, expected: false },
  ])(
    "mayLackLastShard is $expected for $followerCount followers (ZIP: $isArchive)",
    async ({ followerCount, isArchive, expected }) => {
      const files = generateListFiles(generateLists(followerCount, 1));

      const actual = await importFiles(isArchive ? [createExportArchive(files)] : files);

      expect(actual).toMatchObject({ mayLackLastShard: expected });
    },
  );
});

describe("the owner", () => {
  test.each([
    "instagram-My_Shop.1-2026-12-14-Qx7Lm2Ra.zip",
    "instagram-my_shop.1-2026-12-14-Qx7Lm2Ra (1).zip",
    "instagram-my_shop.1-2026-12-14-Qx7Lm2Ra-2.zip",
    "instagram-my_shop.1-2026-12-14-12345678.zip",
    "my_shop.1_20230615.zip",
    "my_shop.1_20230615_part_1.zip",
  ])("is read from the name %s", async (name) => {
    const actual = await importFiles([{ ...createExportArchive(LIST_FILES), name }]);

    expect(actual).toMatchObject({
      failure: { code: "handle_mismatch", ownerHandle: "my_shop.1" },
    });
  });

  test.each([
    "Archive.zip",
    "instagram-export-2026-12-14.zip",
    "backup_20239999.zip",
    "instagram_20270110.zip",
    "export_20270110.zip",
    "backup_20270110.zip",
  ])("is not read from the name %s", async (name) => {
    expect((await importFiles([{ ...createExportArchive(LIST_FILES), name }])).outcome).toBe("ok");
  });

  test.each([
    "Username",
    "Nom d’utilisateur",
    "Имя пользователя",
    "Kullanıcı adı",
    "ユーザーネーム",
  ])("is read from the label %s in Instagram's encoding", async (label) => {
    const encodedLabel = Buffer.from(label).toString("latin1");
    const archive = createExportArchive([
      ...LIST_FILES,
      createPersonalInformation(encodedLabel, "shop"),
    ]);

    expect(await importFiles([archive])).toMatchObject({ failure: { ownerHandle: "shop" } });
  });

  test.each([
    ["differs only in case", createPersonalInformation("Username", "STUDIO")],
    ["has an unknown label", createPersonalInformation("Unknown label", "shop")],
    ["is the Threads profile", createPersonalInformation("Username", "shop", "threads")],
    ["is in a malformed file", createFile("personal_information.json", "{")],
  ])("is accepted when the handle %s", async (_, file) => {
    expect((await importFiles([createExportArchive([...LIST_FILES, file])])).outcome).toBe("ok");
  });

  test("a mismatch takes precedence over a missing list", async () => {
    const archive = createExportArchive([FOLLOWING_FILE], { ownerHandle: "shop" });

    expect((await inspectFiles([archive])).error).toBe("handle_mismatch");
  });
});

describe("dates", () => {
  test("the export date is the local date in the ZIP name", async () => {
    const actual = await importFiles([
      createExportArchive(LIST_FILES, { exportDate: "2026-12-14" }),
    ]);

    expect(actual).toMatchObject({
      relations: { exportedAt: new Date(2026, 11, 14).toISOString() },
    });
  });

  test("a ZIP without lists does not set the export date", async () => {
    const actual = await importFiles([
      createExportArchive([createFile("media/photo.jpg", "JPEG")], { exportDate: "2026-10-01" }),
      createExportArchive(LIST_FILES, { exportDate: "2026-12-14" }),
    ]);

    expect(actual).toMatchObject({
      relations: { exportedAt: new Date(2026, 11, 14).toISOString() },
    });
  });

  test("lists from ZIPs with different dates are refused", async () => {
    const actual = await importFiles([
      createExportArchive([FOLLOWERS_FILE], { exportDate: "2026-10-01" }),
      createExportArchive([FOLLOWING_FILE], { exportDate: "2026-12-14" }),
    ]);

    expect(actual).toMatchObject({ failure: { code: "conflicting_lists", fileName: null } });
  });

  test("the date range spans both lists and ignores unknown dates", async () => {
    const followers = [
      { handle: "a", since: 300 },
      { handle: "b", since: null },
    ];

    const actual = await importFiles(
      generateListFiles({ followers, following: [{ handle: "c", since: 100 }] }),
    );

    expect(actual).toMatchObject({ dateRange: { oldest: 100, newest: 300 } });
  });

  test.each([
    { followerDays: 370, gapDays: 180, expected: true },
    { followerDays: 371, gapDays: 180, expected: false },
    { followerDays: 370, gapDays: 179, expected: false },
  ])(
    "hasPartialDateRange is $expected for $followerDays days of followers and a gap of $gapDays",
    async ({ followerDays, gapDays, expected }) => {
      const createRelation = (handle: string, ageDays: number) => ({
        handle,
        since: FOLLOW_TIMESTAMP - ageDays * secondsInDay,
      });
      const followers = [createRelation("a", followerDays)];
      const following = [createRelation("b", 0), createRelation("c", followerDays + gapDays)];

      const actual = await importFiles(generateListFiles({ followers, following }));

      expect(actual).toMatchObject({ relations: { hasPartialDateRange: expected } });
    },
  );
});
