import type { PostingServices } from "@/lib/services/postingServices";

export function createPostingServices(): PostingServices {
  return {};
}
