import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import type { ListName } from "@/lib/relations/snapshotLists";
import { createFile, createListFiles } from "@/tests/support/exports";

import { type App, expect, test } from "../support/fixtures";
import { chooseExportFiles, getConfirmButton } from "../support/importing";
import { getRowButton, openList, visitInstagram } from "../support/lists";
import { signIn } from "../support/signIn";

// Lists render only the visible rows. The longest list here has 32.
test.use({ viewport: { width: 390, height: 3200 } });

async function expectList(app: App, listName: ListName, expected: string[]) {
  await openList(app, listName);
  const readHandles = async () => {
    const labels = await app
      .getButton(/^(Follow|Following|Unfollow) @/)
      .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel ?? ""));
    return labels.map((label) => label.split("@")[1]).sort();
  };
  await expect.poll(readHandles).toEqual(expected);
}

async function importLists(app: App, followers: string[], following: string[]) {
  await chooseExportFiles(app, createListFiles(followers, following));
  await getConfirmButton(app).click();
}

async function launchWithLists(app: App) {
  await app.launchSignedIn("/import/:profileId", {
    profileCount: 1,
    hasRelations: false,
    hasPosts: false,
  });
  await importLists(app, ["a", "b", "c"], ["b", "c", "d"]);
}

async function reopenImport(app: App) {
  await app.openTab("accounts");
  await app.getButton(/^Import data for @/).click();
}

/** Imports a fixture and compares the five lists with plain set operations on its expected.json. */
async function verifyCase(app: App, caseName: string) {
  const caseDirectory = path.join("tests/fixtures/import-cases", caseName);
  const expected = JSON.parse(readFileSync(path.join(caseDirectory, "expected.json"), "utf8"));
  const getHandles = (rows: { handle: string }[]) => new Set(rows.map(({ handle }) => handle));
  const followers = getHandles(expected.followers);
  const following = getHandles(expected.following);
  const [archiveName] = readdirSync(path.join(caseDirectory, "input"));

  await app.chooseFiles("Choose files", path.join(caseDirectory, "input", archiveName));
  await getConfirmButton(app).click();

  await expectList(app, "fans", [...followers.difference(following)].sort());
  await expectList(app, "nonFollowers", [...following.difference(followers)].sort());
  await expectList(app, "mutual", [...followers.intersection(following)].sort());
  await expectList(app, "follows", [...following]);
  await expectList(app, "followedBy", [...followers]);
}

test("a new owner signs in, adds a profile and imports two exports", async ({ app }) => {
  await app.launch();
  await signIn(app);
  await app.getField("Handle").fill("zq7.sample_owner");
  await app.getButton("Continue").click();

  await verifyCase(app, "01_current_json_zip");
  await reopenImport(app);
  await verifyCase(app, "07_sharded_followers_zip");
});

test("acceptance 3: importing followers and following gives the five lists", async ({ app }) => {
  await launchWithLists(app);

  await expectList(app, "fans", ["a"]);
  await expectList(app, "nonFollowers", ["d"]);
  await expectList(app, "mutual", ["b", "c"]);
  await expectList(app, "follows", ["b", "c", "d"]);
  await expectList(app, "followedBy", ["a", "b", "c"]);
});

test("acceptance 5: a new import clears the pending action", async ({ app }) => {
  await launchWithLists(app);
  await openList(app, "fans");
  await getRowButton(app, "follow", "a").click();
  await visitInstagram(app);
  await app.getButton("Yes").click();
  await expectList(app, "mutual", ["a", "b", "c"]);

  await reopenImport(app);
  await importLists(app, ["a", "b", "e"], ["b", "d"]);

  await expectList(app, "fans", ["a", "e"]);
  await expectList(app, "mutual", ["b"]);
});

test("acceptance 12: a file that is not JSON is refused and the snapshot is kept", async ({
  app,
}) => {
  await launchWithLists(app);
  await reopenImport(app);

  await chooseExportFiles(app, [createFile("notes.txt", "not JSON")]);

  await expect(app.getText("Unrecognised file")).toBeVisible();
  await app.launch("/lists");
  await expectList(app, "mutual", ["b", "c"]);
});
