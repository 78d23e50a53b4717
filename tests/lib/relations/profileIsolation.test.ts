import {
  addImportedProfile,
  confirmAction,
  loadHandles,
  openImportedProfile,
} from "@/tests/support/relations";

const EXPORT = { followers: ["ada"] };

test("two profiles each keep their pending action for the same handle", async () => {
  const { scope, profileId } = await openImportedProfile(EXPORT);
  const shopId = await addImportedProfile(scope, EXPORT, "shop");
  await confirmAction(scope, profileId, "follow", "ada");

  await confirmAction(scope, shopId, "follow", "ada");

  expect(await loadHandles(scope, profileId, "mutual")).toEqual(["ada"]);
  expect(await loadHandles(scope, shopId, "mutual")).toEqual(["ada"]);
});
