import * as fc from "fast-check";

import {
  createPersonSearch,
  MAX_PERSON_COUNT,
  type SearchResults,
} from "@/lib/relations/personSearch";
import {
  addImportedProfile,
  confirmAction,
  corruptSnapshot,
  getHandles,
  openImportedProfile,
} from "@/tests/support/relations";
import { silenceReportedErrors } from "@/tests/support/reportedErrors";
import { openTestScope, type TestScope } from "@/tests/support/scope";

afterEach(() => jest.restoreAllMocks());

async function collectResults(scope: TestScope, query: string) {
  const updates: SearchResults[] = [];
  await createPersonSearch(scope.store)(query, (results) => updates.push(results));
  return { updates, ...updates[updates.length - 1] };
}

test("handles that start with the query come first", async () => {
  const { scope } = await openImportedProfile({ followers: ["ada.lee", "lee.b", "lee", "max"] });

  const { people } = await collectResults(scope, "lee");

  expect(getHandles(people)).toEqual(["lee", "lee.b", "ada.lee"]);
});

test("results arrive after each profile", async () => {
  const { scope } = await openImportedProfile({ followers: ["ada"] });
  await addImportedProfile(scope, { followers: ["adam"] }, "shop");

  const { updates } = await collectResults(scope, "ada");

  expect(updates.map(({ people, isComplete }) => [getHandles(people), isComplete])).toEqual([
    [["ada"], false],
    [["ada", "adam"], true],
  ]);
});

test("pending actions apply to their own profile", async () => {
  const { scope, profileId } = await openImportedProfile({ followers: ["ada"] });
  const shopId = await addImportedProfile(scope, { followers: ["ada"] }, "shop");
  await confirmAction(scope, profileId, "follow", "ada");

  const { people } = await collectResults(scope, "ada");

  expect(Object.fromEntries(people[0].relationships)).toEqual({
    [profileId]: { isFollower: true, isFollowed: true },
    [shopId]: { isFollower: true, isFollowed: false },
  });
});

test.each(["", "a\nb", "a b"])("the query %p matches nobody", async (query) => {
  const { scope } = await openImportedProfile({ followers: ["a", "b"] });

  expect(await collectResults(scope, query)).toMatchObject({ people: [], isComplete: true });
});

test("an unreadable profile is reported and the others are searched", async () => {
  silenceReportedErrors();
  const { scope, profileId } = await openImportedProfile({ followers: ["ada"] });
  const shopId = await addImportedProfile(scope, { followers: ["ada"] }, "shop");
  await corruptSnapshot(scope, profileId);

  const { profileStatuses } = await collectResults(scope, "ada");

  expect(Object.fromEntries(profileStatuses)).toEqual({
    [profileId]: "unreadable",
    [shopId]: "searched",
  });
});

test("an aborted search reports nothing", async () => {
  const { scope } = await openImportedProfile({ followers: ["ada"] });
  const controller = new AbortController();
  const onResults = jest.fn();

  const search = createPersonSearch(scope.store)("ada", onResults, controller.signal);
  controller.abort();

  await expect(search).rejects.toThrow("aborted");
  expect(onResults).not.toHaveBeenCalled();
});

test("the people and their relationships equal those of a full scan", async () => {
  const unit = fc.constantFrom(..."abc.");
  const handles = fc.uniqueArray(fc.string({ unit, minLength: 1, maxLength: 4 }), {
    maxLength: 150,
    size: "max",
  });
  const exports = fc.array(fc.record({ followers: handles, following: handles }), { maxLength: 3 });
  const queries = fc.string({ unit, minLength: 1, maxLength: 2 });

  const property = fc.asyncProperty(exports, queries, async (inputs, query) => {
    const scope = await openTestScope();
    const profileIds: string[] = [];
    for (const [index, input] of inputs.entries()) {
      profileIds.push(await addImportedProfile(scope, input, `profile${index}`));
    }
    const allHandles = inputs.flatMap((input) => [...input.followers, ...input.following]);
    const matches = [...new Set(allHandles)].filter((handle) => handle.includes(query)).sort();
    const expected = [
      ...new Set([...matches.filter((match) => match.startsWith(query)), ...matches]),
    ]
      .slice(0, MAX_PERSON_COUNT)
      .map((handle) => ({
        handle,
        connections: inputs.map(({ followers, following }) => [
          followers.includes(handle),
          following.includes(handle),
        ]),
      }));

    const { people } = await collectResults(scope, query);

    const actual = people.map(({ handle, relationships }) => ({
      handle,
      connections: profileIds.map((id) => [
        relationships.get(id)?.isFollower ?? false,
        relationships.get(id)?.isFollowed ?? false,
      ]),
    }));
    expect(actual).toEqual(expected);
  });
  await fc.assert(property, { seed: 20270110, numRuns: 100 });
});
