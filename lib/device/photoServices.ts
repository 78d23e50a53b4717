import type { PhotoServices } from "@/lib/services/photoServices";

export function createPhotoServices(): PhotoServices {
  return {};
}
