import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import { startOfHour } from "date-fns/startOfHour";
import { subMinutes } from "date-fns/subMinutes";

import type { QueuedPost } from "@/lib/queue/records";
import type { OwnerScope } from "@/lib/storage/ownerScope";
import type { Transaction } from "@/lib/storage/transaction";

import { loadSamplePhoto, SAMPLE_CAPTIONS, SAMPLE_PHOTO_SIZE } from "./samplePhotos";

interface SamplePost {
  photoIndex: number;
  time: Date;
  isPosted?: boolean;
}

/** By profile. The first profile has one due, five scheduled and six posted posts. */
function listSamplePosts(now: Date): SamplePost[][] {
  function createSample(photoIndex: number, dayOffset: number, hour: number): SamplePost {
    const time = setHours(startOfDay(addDays(now, dayOffset)), hour);
    return { photoIndex, time, isPosted: dayOffset < 0 };
  }

  return [
    [
      { photoIndex: 0, time: startOfHour(subMinutes(now, 5)) },
      { photoIndex: 3, time: startOfHour(addHours(now, 8)) },
      createSample(6, 2, 9),
      createSample(9, 2, 18),
      createSample(8, 5, 9),
      createSample(5, 7, 18),
      createSample(2, -2, 9),
      createSample(10, -5, 18),
      createSample(11, -7, 9),
      createSample(3, -9, 18),
      createSample(9, -14, 9),
      createSample(6, -16, 18),
    ],
    [createSample(1, 1, 12), createSample(4, 2, 12), createSample(7, -1, 12)],
    [createSample(2, 1, 17), createSample(11, 4, 17), createSample(5, -3, 17)],
  ];
}

async function createSamplePost(
  transaction: Transaction,
  id: string,
  profileId: string,
  { photoIndex, time, isPosted = false }: SamplePost,
): Promise<QueuedPost> {
  const uri = await loadSamplePhoto(photoIndex);
  const instant = time.toISOString();
  return {
    id,
    profileId,
    photo: {
      aspect: "4:5",
      crop: { x: 0, y: 0, ...SAMPLE_PHOTO_SIZE },
      sourceSize: SAMPLE_PHOTO_SIZE,
      sourceName: await transaction.copyImage(uri),
      imageName: await transaction.copyImage(uri),
      thumbnailName: await transaction.copyImage(uri),
    },
    caption: SAMPLE_CAPTIONS[photoIndex % SAMPLE_CAPTIONS.length] ?? "",
    scheduledAt: instant,
    status: isPosted ? "posted" : "scheduled",
    snoozeCount: 0,
    postedAt: isPosted ? instant : null,
    isInCameraRoll: isPosted,
    isAwaitingConfirmation: false,
    updatedAt: instant,
  };
}

/** Writes the records directly, because `addPosts` refuses times in the past. */
export function loadSampleQueue(
  { services, store }: OwnerScope,
  profileIds: string[],
): Promise<void> {
  const samplesByProfile = listSamplePosts(services.clock.now());
  return store.update(async (data, transaction) => {
    const posts = await Promise.all(
      profileIds.flatMap((profileId, index) =>
        (samplesByProfile[index] ?? []).map((sample) =>
          createSamplePost(transaction, services.createId(), profileId, sample),
        ),
      ),
    );
    return { ...data, posts: [...data.posts, ...posts] };
  });
}
