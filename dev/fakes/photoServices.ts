import type { PhotoServices } from "@/lib/services/photoServices";

import type { FakeEnvironment } from "./environment";

export type FakePhotoServices = PhotoServices;

export function createFakePhotoServices(_environment: FakeEnvironment): FakePhotoServices {
  return {};
}
