import { z } from "zod";

import { idSchema } from "@/lib/storage/fields";

/** A wall-clock time instead of an instant, so that it stays the same across DST changes. */
const postingTimeSchema = z.object({
  id: idSchema,
  hours: z.int().min(0).max(23),
  minutes: z.int().min(0).max(59),
  /** As `Date.prototype.getDay` numbers them: 0 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)),
});

/** At most one per profile. */
const postingScheduleSchema = z.object({
  profileId: idSchema,
  times: z.array(postingTimeSchema),
});

const hashtagSetSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  name: z.string(),
  /** Each starts with "#". */
  hashtags: z.array(z.string()),
});

/** The caption of an open editor. It outlives the editor only when the process was ended. */
const captionDraftSchema = z.object({
  /** Identifies what the editor was opened for: a new post, or the edit or copy of a saved one. */
  formKey: z.string(),
  profileId: idSchema,
  caption: z.string(),
});

export const planningRecordSchemas = {
  postingSchedules: postingScheduleSchema,
  hashtagSets: hashtagSetSchema,
  captionDrafts: captionDraftSchema,
};

export type PostingTime = z.infer<typeof postingTimeSchema>;
export type PostingSchedule = z.infer<typeof postingScheduleSchema>;
export type CaptionDraft = z.infer<typeof captionDraftSchema>;
export type HashtagSet = z.infer<typeof hashtagSetSchema>;
