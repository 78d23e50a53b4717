import { isEqual } from "date-fns/isEqual";
import { useState } from "react";

import { UserError } from "@/lib/errors/UserError";
import { type DraftPhoto, storePhoto } from "@/lib/photos/draftPhoto";
import { findCaptionDraft } from "@/lib/planning/captionDrafts";
import { getProposedTime, listQuickChoices } from "@/lib/planning/postingSchedule";
import { useProfilePlan } from "@/lib/planning/usePlanning";
import { addPosts, editPost, type PostInput } from "@/lib/queue/postCommands";
import { validateCapacity, validateCaption, validateScheduledAt } from "@/lib/queue/postRules";
import type { QueuedPost } from "@/lib/queue/records";
import { useOwnerData, useOwnerScope } from "@/lib/storage/ownerScope";

import { useCaptionAutosave } from "./useCaptionAutosave";

interface PostFields {
  profileId: string;
  caption: string;
  photo: DraftPhoto | null;
  /** Null until the owner picks a time. Until then, the time follows the post or the profile. */
  pickedTime: Date | null;
}

export interface PostFormOptions {
  /** Names the form across launches, so that it finds its unsaved caption again. */
  formKey: string;
  /** The post that is edited, or null for a new one. */
  post: QueuedPost | null;
  initialFields: PostFields;
  /** The day on which a new post's time is proposed. */
  day: Date | null;
}

interface PostForm {
  fields: PostFields;
  changeFields(fields: Partial<PostFields>): void;
  hasChanges: boolean;
  wasCaptionRestored: boolean;
  scheduledAt: Date;
  quickChoices: Date[];
  errors: Record<"photo" | "caption" | "time" | "capacity", UserError | null>;
  savePost(photo: DraftPhoto): Promise<void>;
}

/** Compares by value, because confirming an unchanged crop creates a new object. */
function isSamePhoto(first: DraftPhoto | null, second: DraftPhoto | null): boolean {
  return (
    first?.source === second?.source &&
    first?.aspect === second?.aspect &&
    (["x", "y", "width", "height"] as const).every((key) => first?.crop[key] === second?.crop[key])
  );
}

export function usePostForm(options: PostFormOptions, now: Date): PostForm {
  const { formKey, post, day } = options;
  const scope = useOwnerScope();
  const [postId] = useState(() => post?.id ?? scope.services.createId());
  const [initialFields] = useState(options.initialFields);
  const [draft] = useState(() => findCaptionDraft(scope.store.getState(), formKey));
  const [fields, setFields] = useState(
    draft
      ? { ...initialFields, profileId: draft.profileId, caption: draft.caption }
      : initialFields,
  );
  const { profileId, caption, photo, pickedTime } = fields;
  const isCaptionChanged = caption !== initialFields.caption;
  useCaptionAutosave(formKey, profileId, isCaptionChanged ? caption : null);

  const plan = useProfilePlan(profileId, [postId]);
  const otherPosts = useOwnerData((data) => data.posts).filter(({ id }) => id !== postId);
  const defaultTime = post ? new Date(post.scheduledAt) : getProposedTime(plan, now, day);
  const scheduledAt = pickedTime ?? defaultTime;
  const isTimeChanged = !isEqual(scheduledAt, defaultTime);
  const isPhotoChanged = !isSamePhoto(photo, initialFields.photo);
  const needsScheduling = post === null || isTimeChanged;

  function savePost(draftPhoto: DraftPhoto): Promise<void> {
    const content = { profileId, caption, scheduledAt };
    const createPhoto: PostInput["createPhoto"] = (transaction) =>
      storePhoto(scope.services.imageProcessor, transaction, draftPhoto);
    return post === null
      ? addPosts(scope, [{ ...content, id: postId, createPhoto }])
      : editPost(scope, postId, isPhotoChanged ? { ...content, createPhoto } : content);
  }

  return {
    fields,
    changeFields: (change) => setFields((current) => ({ ...current, ...change })),
    hasChanges:
      isTimeChanged || isPhotoChanged || isCaptionChanged || profileId !== initialFields.profileId,
    wasCaptionRestored: draft !== undefined,
    scheduledAt,
    quickChoices: listQuickChoices(plan, now),
    errors: {
      photo: photo === null ? new UserError("editor.errors.photoRequired") : null,
      caption: validateCaption(caption),
      time: needsScheduling ? validateScheduledAt(scheduledAt, now) : null,
      capacity: needsScheduling ? validateCapacity(otherPosts, 1, now) : null,
    },
    savePost,
  };
}
