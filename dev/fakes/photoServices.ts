import type { PhotoServices } from "@/lib/services/photoServices";

import { FakeDateTimePicker } from "./DateTimePicker";
import type { FakeEnvironment } from "./environment";
import { createFakeImageProcessor } from "./imageProcessor";
import { createFakePhotoPicker, type FakePhotoPicker } from "./photoPicker";

export interface FakePhotoServices extends PhotoServices {
  photoPicker: FakePhotoPicker;
}

export function createFakePhotoServices({ disk }: FakeEnvironment): FakePhotoServices {
  return {
    photoPicker: createFakePhotoPicker(),
    imageProcessor: createFakeImageProcessor(disk),
    DateTimePicker: FakeDateTimePicker,
  };
}
