import type { Services } from "@/lib/services/services";

import { createFakeDisk, type FakeDisk } from "./disk";
import { createFakeDocumentPicker, type FakeDocumentPicker } from "./documentPicker";
import { createFakeImageFiles } from "./imageFiles";
import { createFakeKeyValueStorage } from "./keyValueStorage";
import { createFakePhotoServices, type FakePhotoServices } from "./photoServices";
import { createFakePostingServices, type FakePostingServices } from "./postingServices";
import { createFakeSharing, type FakeSharing } from "./sharing";
import {
  createFakeClock,
  createFakeLifecycle,
  createFakeLinks,
  createFakeNetwork,
  type FakeClock,
  type FakeLifecycle,
  type FakeLinks,
  type FakeNetwork,
} from "./system";
import { createFakeTokenStorage } from "./tokenStorage";

/** The services, with the members through which tests and the dev panel control them. */
export type FakeServices = FakePhotoServices &
  FakePostingServices & {
    disk: FakeDisk;
    clock: FakeClock;
    documentPicker: FakeDocumentPicker;
    lifecycle: FakeLifecycle;
    links: FakeLinks;
    network: FakeNetwork;
    sharing: FakeSharing;
  } & Services;

export interface FakeServicesOptions {
  disk?: FakeDisk;
  clock?: FakeClock;
  apiUrl?: string;
  /** Sends a request to the API. Without it, the API is unreachable. */
  sendRequest?: Services["fetch"];
}

export function createFakeServices({
  disk = createFakeDisk(),
  clock = createFakeClock(),
  apiUrl = "http://localhost",
  sendRequest,
}: FakeServicesOptions = {}): FakeServices {
  const network = createFakeNetwork();
  return {
    ...createFakePhotoServices({ disk, clock }),
    ...createFakePostingServices({ disk, clock }),
    apiUrl,
    async fetch(request) {
      if (network.isAirplaneMode || sendRequest === undefined) {
        throw new TypeError("Network request failed");
      }
      return sendRequest(request);
    },
    createId: () => crypto.randomUUID(),
    clock,
    disk,
    documentPicker: createFakeDocumentPicker(),
    haptics: { playFeedback: () => {} },
    imageFiles: createFakeImageFiles(disk),
    keyValueStorage: createFakeKeyValueStorage(disk),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    locale: { getLanguageTags: () => ["en-US"], uses24HourClock: () => null },
    network,
    sharing: createFakeSharing(),
    tokenStorage: createFakeTokenStorage(disk),
  };
}
