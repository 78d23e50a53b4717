import {
  createExportArchive,
  generateListFiles,
  generateLists,
  generateRelations,
} from "@/dev/samples/exportGenerator";
import { MAX_FILE_BYTES } from "@/lib/import/limits";
import { createFile } from "@/tests/support/exports";

import { type App, expect } from "../support/fixtures";
import { chooseExportFiles, getConfirmButton } from "../support/importing";
import { defineScreenState } from "../support/screenState";

const LIST_FILES = generateListFiles(generateLists(1342, 427));
const ARCHIVE_NAME = createExportArchive([], { ownerHandle: "north.light.studio" }).name;

/** Resolves to the handle of the profile, which is longer on small screens. */
async function openImport(app: App) {
  await app.launchSignedIn("/import/:profileId", { hasPosts: false });
  return (await app.getText(/^@north\.light/).innerText()).slice(1);
}

defineScreenState("import", async (app) => {
  await openImport(app);
});

defineScreenState("import-progress", async (app) => {
  await openImport(app);
  // The second file never finishes loading, which holds the progress at the first file's share.
  await app.page.evaluate(() => {
    const bytes = new TextEncoder().encode("[]".padEnd(1_000_000));
    window.rollcue.services.documentPicker.pickFiles = async () => [
      { name: "followers_1.json", size: bytes.length, readBytes: async () => bytes },
      { name: "following.json", size: bytes.length / 2, readBytes: () => new Promise(() => {}) },
    ];
  });
  await app.getButton(app.t("importing.chooseFiles")).click();
  await expect(app.page.getByRole("progressbar")).toHaveAttribute("aria-valuenow", "65");
});

defineScreenState("import-preview", async (app) => {
  const ownerHandle = await openImport(app);
  await chooseExportFiles(app, [createExportArchive(LIST_FILES, { ownerHandle })]);
  await expect(getConfirmButton(app)).toBeVisible();
});

defineScreenState("import-preview-warnings", async (app) => {
  await openImport(app);
  const deletedAccount = { handle: "__deleted__bhiebedaeccjhhie", since: null };
  const lastYear = {
    followers: generateRelations(1342).slice(0, 160),
    following: [...generateRelations(427), deletedAccount],
  };
  await chooseExportFiles(app, generateListFiles(lastYear));
  await expect(app.getText(app.t("importing.warnings.partial_date_range.title"))).toBeVisible();
});

defineScreenState("lists-partial", async (app) => {
  await openImport(app);
  await chooseExportFiles(app, generateListFiles(generateLists(10_000, 427)));
  await getConfirmButton(app).click();
  await expect(app.getText(app.t("lists.partialRange.message"))).toBeVisible();
});

defineScreenState("import-missing-list", async (app) => {
  await openImport(app);
  await chooseExportFiles(app, LIST_FILES.slice(0, 1));
  await expect(app.getText(app.t("importing.missing.missing_following"))).toBeVisible();
});

defineScreenState("import-unrecognized", async (app) => {
  await openImport(app);
  await chooseExportFiles(app, [createFile("IMG_0412.PNG", "PNG")]);
  await expect(app.getText(app.t("importing.errors.unrecognized_file.title"))).toBeVisible();
});

defineScreenState("import-mismatch", async (app) => {
  await openImport(app);
  await chooseExportFiles(app, [createExportArchive(LIST_FILES, { ownerHandle: "clay_and_kiln" })]);
  await expect(app.getText(app.t("importing.mismatch.title"))).toBeVisible();
});

defineScreenState("import-different-dates", async (app) => {
  const ownerHandle = await openImport(app);
  const archives = ["2026-12-01", "2027-01-10"].map((exportDate) =>
    createExportArchive(LIST_FILES, { ownerHandle, exportDate }),
  );
  await chooseExportFiles(app, archives);
  await expect(app.getText(app.t("importing.errors.differentDates"))).toBeVisible();
});

defineScreenState("import-too-large", async (app) => {
  await openImport(app);
  await app.page.evaluate(
    (file) => {
      window.rollcue.services.documentPicker.pickFiles = async () => [
        { ...file, readBytes: () => Promise.reject(new Error("A refused file was read")) },
      ];
    },
    { name: ARCHIVE_NAME, size: MAX_FILE_BYTES + 1 },
  );
  await app.getButton(app.t("importing.chooseFiles")).click();
  await expect(app.getText(app.t("importing.errors.file_too_large.title"))).toBeVisible();
});
