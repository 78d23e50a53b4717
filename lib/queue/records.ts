import { z } from "zod";

import { countSchema, idSchema, imageNameSchema, instantSchema } from "@/lib/storage/fields";

export const ASPECTS = ["1:1", "4:5", "3:4", "1.91:1"] as const;

const postPhotoSchema = z.object({
  aspect: z.enum(ASPECTS),
  /** The cropped region, in pixels of the source image. */
  crop: z.object({ x: countSchema, y: countSchema, width: countSchema, height: countSchema }),
  sourceSize: z.object({ width: countSchema, height: countSchema }),
  /** The downscaled original, from which every later crop starts. */
  sourceName: imageNameSchema,
  /** The cropped JPEG that Post Now shares. */
  imageName: imageNameSchema,
  thumbnailName: imageNameSchema,
});

/** A post's reminder has the ID of the post, so no notification ID is stored. */
const queuedPostSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  photo: postPhotoSchema,
  caption: z.string(),
  scheduledAt: instantSchema,
  /**
   * "due" is derived from the clock by `getPostStatus`, so it needs no write that could fail.
   * A cancelled post is removed together with its images.
   */
  status: z.enum(["scheduled", "posted"]),
  snoozeCount: countSchema,
  postedAt: instantSchema.nullable(),
  /** Whether the current `photo` was saved to the camera roll. */
  isInCameraRoll: z.boolean(),
  /** Set before the share sheet opens, so that "Posted?" survives the end of the process. */
  isAwaitingConfirmation: z.boolean(),
  updatedAt: instantSchema,
});

export const queueRecordSchemas = {
  posts: queuedPostSchema,
};

export type Aspect = (typeof ASPECTS)[number];
export type PostPhoto = z.infer<typeof postPhotoSchema>;
export type QueuedPost = z.infer<typeof queuedPostSchema>;

export function listQueueImages(data: { posts: readonly QueuedPost[] }): string[] {
  return data.posts.flatMap(({ photo }) => [
    photo.sourceName,
    photo.imageName,
    photo.thumbnailName,
  ]);
}
