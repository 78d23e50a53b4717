import { createImportPreview } from "@/lib/import/importPreview";
import { createListFiles, importFiles } from "@/tests/support/exports";
import {
  addImportedProfile,
  confirmAction,
  createExport,
  openImportedProfile,
} from "@/tests/support/relations";

test("an empty following list is accepted with a warning", async () => {
  const actual = await importFiles(createListFiles(["ada"], []));

  expect(actual).toMatchObject({ outcome: "ok", warnings: ["empty_list"] });
});

test("the preview counts only the pending actions of its profile", async () => {
  const input = { followers: ["ada", "ben"] };
  const { scope, profileId } = await openImportedProfile(input);
  await confirmAction(scope, profileId, "follow", "ada");
  await confirmAction(scope, await addImportedProfile(scope, input, "shop"), "follow", "ben");

  const actual = await createImportPreview(scope, profileId, {
    relations: createExport(input),
    warnings: [],
    dateRange: null,
    mayLackLastShard: false,
  });

  expect(actual.pendingActionCount).toBe(1);
});
