import { addMinutes } from "date-fns/addMinutes";

import { addPosts, type PostInput } from "@/lib/queue/postCommands";
import { findPost } from "@/lib/queue/postRules";
import type { PostPhoto, QueuedPost } from "@/lib/queue/records";
import type { OwnerScope } from "@/lib/storage/ownerScope";
import type { Transaction } from "@/lib/storage/transaction";

export const TEST_IMAGE_BYTES = Uint8Array.of(2, 2, 2);

/** Writes three small files with different content. */
export async function createTestPhoto(transaction: Transaction): Promise<PostPhoto> {
  const size = { width: 1080, height: 1350 };
  return {
    aspect: "4:5",
    crop: { x: 0, y: 0, ...size },
    sourceSize: size,
    sourceName: await transaction.writeImage(Uint8Array.of(1, 1, 1)),
    imageName: await transaction.writeImage(TEST_IMAGE_BYTES),
    thumbnailName: await transaction.writeImage(Uint8Array.of(3, 3, 3)),
  };
}

export function getTimeAhead(scope: OwnerScope, minutes: number): Date {
  return addMinutes(scope.services.clock.now(), minutes);
}

/** By default, a post in one hour. */
export function createPostInput(
  scope: OwnerScope,
  profileId: string,
  fields: Partial<PostInput> = {},
): PostInput {
  return {
    id: scope.services.createId(),
    profileId,
    caption: "Morning light",
    scheduledAt: getTimeAhead(scope, 60),
    createPhoto: createTestPhoto,
    ...fields,
  };
}

export function getTestPost(scope: OwnerScope, postId: string): QueuedPost {
  const post = findPost(scope.store.getState(), postId);
  if (post === undefined) {
    throw new Error(`No post has postId "${postId}"`);
  }
  return post;
}

export async function addTestPost(
  scope: OwnerScope,
  profileId: string,
  fields: Partial<PostInput> = {},
): Promise<QueuedPost> {
  const input = createPostInput(scope, profileId, fields);
  await addPosts(scope, [input]);
  return getTestPost(scope, input.id);
}
