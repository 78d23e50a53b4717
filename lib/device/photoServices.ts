import type { PhotoServices } from "@/lib/services/photoServices";

import { DateTimePicker } from "./DateTimePicker";
import { imageProcessor } from "./imageProcessor";
import { photoPicker } from "./photoPicker";

export function createPhotoServices(): PhotoServices {
  return { photoPicker, imageProcessor, DateTimePicker };
}
