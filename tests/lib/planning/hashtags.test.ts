import { insertHashtags, listHashtags } from "@/lib/planning/hashtags";
import { saveHashtagSet } from "@/lib/planning/hashtagSetCommands";
import { parseSetHashtags, validateSetHashtags } from "@/lib/planning/hashtagSetRules";
import { addPostingTime } from "@/lib/planning/scheduleCommands";
import { removeProfile } from "@/lib/profiles/profileCommands";
import { addTestProfile, openTestScope, readStoredData } from "@/tests/support/scope";

test.each([
  ["Sunrise! #alps, #early_bird.", ["#alps", "#early_bird"]],
  ["#café #東京 #भारत", ["#café", "#東京", "#भारत"]],
  ["#one#two # three", ["#one", "#two"]],
  ["#Alps #alps", ["#Alps"]],
  ["#caf\u00e9 #cafe\u0301", ["#caf\u00e9"]],
])("%j has the hashtags %j", (caption, expected) => {
  expect(listHashtags(caption)).toEqual(expected);
});

test.each([
  ["into an empty caption", "", "#art #film"],
  ["after text, as a new paragraph", "Hello ", "Hello\n\n#art #film"],
  ["after a hashtag, on its line", "Hello #sun", "Hello #sun #art #film"],
  ["without one that is present in another case", "#ART", "#ART #film"],
  ["despite a longer hashtag with the same start", "#artist", "#artist #art #film"],
  ["as no change when all are present", "#film #art\n", "#film #art\n"],
])("a set is inserted %s", (_name, caption, expected) => {
  expect(insertHashtags(caption, ["#art", "#film"])).toBe(expected);
});

test("parsing a set adds each missing # and removes duplicates", () => {
  expect(parseSetHashtags("art, #film\nArt#35mm")).toEqual(["#art", "#film", "#35mm"]);
});

test.each([
  ["no hashtag", " # , ", "hashtagsRequired"],
  ["punctuation", "art black-and-white", "invalid"],
  ["an overlong hashtag", "a".repeat(101), "tooLong"],
  ["31 hashtags", Array.from({ length: 31 }, (_, index) => `tag${index}`).join(" "), "tooMany"],
])("a set with %s is refused", (_name, text, reason) => {
  expect(validateSetHashtags(text)?.messageKey).toBe(`planning.hashtags.errors.${reason}`);
});

describe("stored sets", () => {
  async function openSet() {
    const scope = await openTestScope();
    const profileId = await addTestProfile(scope);
    const input = { id: "first", profileId, name: "Film", hashtagText: "analog" };
    await saveHashtagSet(scope, input);
    return { scope, input };
  }

  test("saving with the same ID replaces the set", async () => {
    const { scope, input } = await openSet();

    await saveHashtagSet(scope, { ...input, hashtagText: "35mm" });

    expect(scope.store.getState().hashtagSets).toMatchObject([{ hashtags: ["#35mm"] }]);
  });

  test("a profile cannot have two sets with one name", async () => {
    const { scope, input } = await openSet();

    const result = saveHashtagSet(scope, { ...input, id: "second", name: " film " });

    await expect(result).rejects.toMatchObject({
      messageKey: "planning.hashtags.errors.nameDuplicate",
    });
  });

  test("another profile can use the same name", async () => {
    const { scope, input } = await openSet();
    const profileId = await addTestProfile(scope, "shop");

    await saveHashtagSet(scope, { ...input, id: "second", profileId });

    expect(scope.store.getState().hashtagSets).toHaveLength(2);
  });

  test("removing a profile removes its sets and posting times", async () => {
    const { scope, input } = await openSet();
    await addPostingTime(scope, input.profileId);

    await removeProfile(scope, input.profileId);

    expect(await readStoredData(scope)).toMatchObject({ hashtagSets: [], postingSchedules: [] });
  });
});
