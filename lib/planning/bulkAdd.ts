import { UserError } from "@/lib/errors/UserError";
import { type DraftPhoto, storePhoto } from "@/lib/photos/draftPhoto";
import { addPosts, type PostInput } from "@/lib/queue/postCommands";
import { MAX_LEAD_DAYS, validateCaption } from "@/lib/queue/postRules";
import type { OwnerScope } from "@/lib/storage/ownerScope";

export const MAX_BULK_PHOTO_COUNT = 20;

/** An unsaved post. Its time follows from its index in the list. */
export interface BulkItem {
  id: string;
  photo: DraftPhoto;
  caption: string;
}

export interface BulkInput {
  profileId: string;
  items: readonly BulkItem[];
  /** The time of the item with the same index. */
  times: readonly Date[];
}

/** Moves `item` to `index`, or inserts it there when `items` lacks it. */
export function withItemAtIndex(
  items: readonly BulkItem[],
  item: BulkItem,
  index: number,
): BulkItem[] {
  const otherItems = items.filter(({ id }) => id !== item.id);
  return [...otherItems.slice(0, index), item, ...otherItems.slice(index)];
}

/** Saves all items or none. `onProgress` receives the number of photos that are stored so far. */
export async function addBulkPosts(
  scope: OwnerScope,
  { profileId, items, times }: BulkInput,
  onProgress: (storedCount: number) => void,
): Promise<void> {
  const inputs = items.map(({ id, photo, caption }, index): PostInput => {
    const scheduledAt = times[index];
    if (scheduledAt === undefined) {
      throw new UserError("planning.bulk.tooFewTimes", { days: MAX_LEAD_DAYS });
    }
    if (validateCaption(caption) !== null) {
      throw new UserError("planning.bulk.captionTooLong", { position: index + 1 });
    }
    return {
      id,
      profileId,
      caption,
      scheduledAt,
      async createPhoto(transaction) {
        const storedPhoto = await storePhoto(scope.services.imageProcessor, transaction, photo);
        onProgress(index + 1);
        return storedPhoto;
      },
    };
  });
  await addPosts(scope, inputs);
}
