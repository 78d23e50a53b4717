import { randomUUID } from "expo-crypto";

import type { Services } from "@/lib/services/services";

import { documentPicker } from "./documentPicker";
import { haptics } from "./haptics";
import { imageFiles } from "./imageFiles";
import { keyValueStorage } from "./keyValueStorage";
import { links } from "./links";
import { createPhotoServices } from "./photoServices";
import { createPostingServices } from "./postingServices";
import { sharing } from "./sharing";
import { clock, lifecycle, locale, network } from "./system";
import { tokenStorage } from "./tokenStorage";

export function createDeviceServices(apiUrl: string): Services {
  return {
    ...createPhotoServices(),
    ...createPostingServices(),
    apiUrl,
    fetch: (request) => fetch(request),
    createId: randomUUID,
    clock,
    documentPicker,
    haptics,
    imageFiles,
    keyValueStorage,
    lifecycle,
    links,
    locale,
    network,
    sharing,
    tokenStorage,
  };
}
