import { z } from "zod";

import { idSchema } from "@/lib/storage/fields";

const hashtagSetSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  name: z.string(),
  hashtags: z.array(z.string()),
});

export const planningRecordSchemas = {
  hashtagSets: hashtagSetSchema,
};

export type HashtagSet = z.infer<typeof hashtagSetSchema>;
