import { DEFAULT_LIST_OPTIONS, type ListView, selectVisibleRows } from "@/lib/relations/listView";
import {
  createNumberedRelations,
  createRelation,
  type ExportInput,
  getHandles,
  loadLists,
  openImportedProfile,
} from "@/tests/support/relations";

const NOW = new Date("2027-01-13T12:00:00Z");

async function selectRows(input: ExportInput, view: Partial<ListView>, keptHandles: string[] = []) {
  const { scope, profileId } = await openImportedProfile(input);
  const fullView: ListView = { ...DEFAULT_LIST_OPTIONS, listName: "followedBy", ...view };
  const lists = await loadLists(scope, profileId);
  const visible = selectVisibleRows(lists, fullView, new Set(keptHandles), NOW);
  return { ...visible, rows: [...visible.rows], handles: getHandles(visible.rows) };
}

describe("Followed By", () => {
  const followers = createNumberedRelations(101);

  test("shows the newest 100 by default", async () => {
    const actual = await selectRows({ followers }, {});

    expect(actual.isLimited).toBe(true);
    expect(actual.rows).toEqual(followers.slice(1).reverse());
  });

  test.each(["name", "oldest"] as const)("sorts the same 100 in %s order", async (order) => {
    const actual = await selectRows({ followers }, { order });

    expect(actual.handles).toHaveLength(100);
    expect(actual.handles[0]).toBe("user1");
  });

  test("is not limited at exactly 100", async () => {
    expect((await selectRows({ followers: followers.slice(1) }, {})).isLimited).toBe(false);
  });

  test("expands to the full list", async () => {
    expect((await selectRows({ followers }, { showsAllFollowers: true })).rows).toHaveLength(101);
  });

  test("searches the full list", async () => {
    expect((await selectRows({ followers }, { query: "user0" })).handles).toEqual(["user0"]);
  });
});

test("Fans is never limited", async () => {
  const actual = await selectRows(
    { followers: createNumberedRelations(101) },
    { listName: "fans" },
  );

  expect(actual.rows).toHaveLength(101);
});

test.each([" @A.B ", "a.b", ".", "https://instagram.com/a.b/"])(
  "the search text %p finds only a.b",
  async (query) => {
    expect((await selectRows({ followers: ["a.b", "axb"] }, { query })).handles).toEqual(["a.b"]);
  },
);

describe("the filters of Non Followers", () => {
  const following = [
    createRelation("six.days", "2027-01-07T12:00:00Z"),
    createRelation("eight.days", "2027-01-05T12:00:00Z"),
    createRelation("undated", null),
  ];

  test("are off by default", async () => {
    const actual = await selectRows({ following }, { listName: "nonFollowers" }, ["undated"]);

    expect(actual.rows).toEqual(following);
  });

  test("hide kept people", async () => {
    const view = { listName: "nonFollowers", hidesKept: true } as const;

    const actual = await selectRows({ following }, view, ["undated"]);

    expect(actual).toMatchObject({ handles: ["six.days", "eight.days"], hiddenCount: 1 });
  });

  test("hide people followed in the last 7 days", async () => {
    const view = { listName: "nonFollowers", hidesRecentFollows: true } as const;

    expect((await selectRows({ following }, view)).handles).toEqual(["eight.days", "undated"]);
  });

  test("do not apply to Follows", async () => {
    const view = { listName: "follows", hidesKept: true, hidesRecentFollows: true } as const;

    expect((await selectRows({ following }, view, ["undated"])).rows).toEqual(following);
  });
});
