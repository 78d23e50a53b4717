import { type App, expect } from "./fixtures";

/** Returns the paths of `count` sample photos. */
export function listSamplePhotos(count: number) {
  return Array.from(
    { length: count },
    (_, index) => `dev/samples/photos/${String(index + 1).padStart(2, "0")}.jpg`,
  );
}

export async function choosePhoto(
  app: App,
  file: Parameters<App["chooseFiles"]>[1] = listSamplePhotos(1),
) {
  await app.chooseFiles(app.t("editor.photo.library"), file);
  await expect(app.getButton(app.t("editor.photo.crop"))).toBeVisible();
}

export async function chooseBulkPhotos(app: App, count: number) {
  await app.chooseFiles(app.t("planning.bulk.choose"), listSamplePhotos(count));
  await expect(app.getButton(app.t("planning.bulk.save", { count }))).toBeVisible();
}
