import { del, entries, set } from "idb-keyval";

import { createFakeDisk } from "@/dev/fakes/disk";
import { createFakeServices, type FakeServices } from "@/dev/fakes/services";
import type { SharedFile } from "@/dev/fakes/sharing";
import { createFakeClock } from "@/dev/fakes/system";
import { getDevUrl } from "@/dev/ports";
import type { PickedFile } from "@/lib/services/documentPicker";

import { canvasImageProcessor } from "./canvasImageProcessor";
import { chooseFiles } from "./chooseFiles";
import { HtmlDateTimePicker } from "./HtmlDateTimePicker";

export const CLOCK_OFFSET_KEY = "clock/offsetMs";

function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

function downloadFile({ name, mimeType, bytes }: SharedFile): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
}

/** The fakes, with IndexedDB as their disk and the browser's dialogs as their pickers. */
export async function createBrowserServices(): Promise<FakeServices> {
  const disk = createFakeDisk(new Map(await entries<string>()), { set, del });
  const clock = createFakeClock();
  clock.offsetMs = Number(disk.entries.get(CLOCK_OFFSET_KEY) ?? 0);

  const services = createFakeServices({
    disk,
    clock,
    apiUrl: getDevUrl(location.href, "api"),
    sendRequest: (request) => fetch(request),
  });
  services.locale.getLanguageTags = () => [...navigator.languages];
  services.documentPicker.pickFiles = async ({ multiple }) =>
    (await chooseFiles({ multiple })).map(createPickedFile);
  services.photoPicker.chooseUris = async (maxCount) =>
    (await chooseFiles({ multiple: maxCount > 1, accept: "image/*" })).map(URL.createObjectURL);
  services.imageProcessor = canvasImageProcessor;
  services.DateTimePicker = HtmlDateTimePicker;
  services.sharing.onShare = downloadFile;
  return services;
}
