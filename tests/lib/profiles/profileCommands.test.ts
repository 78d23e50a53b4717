import { activateProfile, editProfile, removeProfile } from "@/lib/profiles/profileCommands";
import { addTestProfile, openTestScope } from "@/tests/support/scope";

async function createScopeWithProfiles(...handles) {
  const scope = await openTestScope();
  const ids = {};
  for (const handle of handles) {
    ids[handle] = await addTestProfile(scope, handle);
  }
  return { scope, ids };
}

function listActiveHandles(scope) {
  const { profiles } = scope.store.getState();
  return profiles.filter((profile) => profile.isActive).map((profile) => profile.handle);
}

test.each([
  ["  @My.Shop_1 ", "my.shop_1"],
  ["https://www.instagram.com/my.shop/?igsh=abc", "my.shop"],
  ["instagram.com/_u/my.shop", "my.shop"],
  ["a", "a"],
  ["a".repeat(30), "a".repeat(30)],
])("input %j is stored as handle %j", async (input, expected) => {
  const { scope } = await createScopeWithProfiles(input);

  expect(scope.store.getState().profiles[0].handle).toBe(expected);
});

test.each([
  ["", "handleRequired"],
  ["@", "handleRequired"],
  ["a".repeat(31), "handleTooLong"],
  ["bad handle!", "handleCharacters"],
  ["my-shop", "handleCharacters"],
  ["café", "handleCharacters"],
  ["STUDIO", "handleDuplicate"],
])("input %j is refused with %s", async (input, expectedKey) => {
  const { scope } = await createScopeWithProfiles("studio");

  await expect(addTestProfile(scope, input)).rejects.toMatchObject({
    messageKey: `accounts.errors.${expectedKey}`,
  });
});

test("an empty label is stored as null", async () => {
  const { scope } = await createScopeWithProfiles("studio");

  expect(scope.store.getState().profiles[0].label).toBeNull();
});

test("the eleventh profile is refused", async () => {
  const { scope } = await createScopeWithProfiles(..."abcdefghij");

  await expect(addTestProfile(scope, "k")).rejects.toMatchObject({
    messageKey: "accounts.errors.limitReached",
  });
});

test("ten profiles receive ten different accents", async () => {
  const { scope } = await createScopeWithProfiles(..."abcdefghij");

  expect(new Set(scope.store.getState().profiles.map((profile) => profile.accent)).size).toBe(10);
});

test("a new profile becomes the only active one", async () => {
  const { scope } = await createScopeWithProfiles("first", "second");

  expect(listActiveHandles(scope)).toEqual(["second"]);
});

test("activating a profile deactivates the others", async () => {
  const { scope, ids } = await createScopeWithProfiles("first", "second");

  await activateProfile(scope, ids.first);

  expect(listActiveHandles(scope)).toEqual(["first"]);
});

test("removing the active profile activates the first remaining one", async () => {
  const { scope, ids } = await createScopeWithProfiles("first", "second", "third");

  await removeProfile(scope, ids.third);

  expect(listActiveHandles(scope)).toEqual(["first"]);
});

test("removing an inactive profile keeps the active one", async () => {
  const { scope, ids } = await createScopeWithProfiles("first", "second", "third");

  await removeProfile(scope, ids.first);

  expect(listActiveHandles(scope)).toEqual(["third"]);
});

test("removing a profile removes only its own records", async () => {
  const { scope, ids } = await createScopeWithProfiles("first", "second");
  const hashtagSets = [ids.first, ids.second].map((profileId) => ({
    id: profileId,
    profileId,
    name: "Travel",
    hashtags: [],
  }));
  await scope.store.update((data) => ({ ...data, hashtagSets }));

  await removeProfile(scope, ids.first);

  expect(scope.store.getState().hashtagSets).toEqual([hashtagSets[1]]);
});

test("an edit may keep the profile's own handle", async () => {
  const { scope, ids } = await createScopeWithProfiles("studio");

  await editProfile(scope, ids.studio, { handle: "studio", label: " Shop ", accent: "teal" });

  expect(scope.store.getState().profiles[0]).toMatchObject({ label: "Shop", accent: "teal" });
});

test("an edit cannot take another profile's handle", async () => {
  const { scope, ids } = await createScopeWithProfiles("first", "second");

  const edit = editProfile(scope, ids.first, { handle: "Second", label: "", accent: "teal" });

  await expect(edit).rejects.toMatchObject({ messageKey: "accounts.errors.handleDuplicate" });
});
