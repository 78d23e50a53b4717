import { z } from "zod";

import { countSchema, handleSchema, idSchema, instantSchema } from "@/lib/storage/fields";
import { ACCENT_NAMES } from "@/lib/theme/accents";

export const profileSchema = z.object({
  id: idSchema,
  handle: handleSchema,
  label: z.string().nullable(),
  accent: z.enum(ACCENT_NAMES),
  isActive: z.boolean(),
  lastImportAt: instantSchema.nullable(),
  followerCount: countSchema,
  followingCount: countSchema,
  createdAt: instantSchema,
});

export type Profile = z.infer<typeof profileSchema>;
