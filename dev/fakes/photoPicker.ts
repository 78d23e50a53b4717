import type { PhotoPicker, PhotoSource, PickResult } from "@/lib/services/photoServices";

export interface FakePhotoPicker extends PhotoPicker {
  /** The result of the next call. Empty means that the owner cancels. */
  nextUris: string[];
  deniedSources: PhotoSource[];
  /** Stands for the system's picker or camera. By default it consumes `nextUris`. */
  chooseUris: (maxCount: number) => Promise<string[]>;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  async function openSource(source: PhotoSource, maxCount: number): Promise<PickResult> {
    if (picker.deniedSources.includes(source)) {
      return { status: "denied" };
    }
    return { status: "completed", uris: (await picker.chooseUris(maxCount)).slice(0, maxCount) };
  }

  const picker: FakePhotoPicker = {
    nextUris: [],
    deniedSources: [],
    chooseUris: async () => picker.nextUris.splice(0),
    pickPhotos: (maxCount) => openSource("library", maxCount),
    takePhoto: () => openSource("camera", 1),
  };
  return picker;
}
