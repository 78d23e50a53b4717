import type { ExportFile } from "@/dev/samples/exportGenerator";

import type { App } from "./fixtures";

export function chooseExportFiles(app: App, files: ExportFile[]) {
  const payloads = files.map(({ name, bytes }) => ({
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(bytes),
  }));
  return app.chooseFiles(app.t("importing.chooseFiles"), payloads);
}

export function getConfirmButton(app: App) {
  return app.getButton(app.t("importing.preview.confirm"));
}
