import type { PostingServices } from "@/lib/services/postingServices";

import type { FakeEnvironment } from "./environment";

export type FakePostingServices = PostingServices;

export function createFakePostingServices(_environment: FakeEnvironment): FakePostingServices {
  return {};
}
