import { z } from "zod";

import { HANDLE_PATTERN } from "@/lib/profiles/handle";

/** Identifiers become parts of storage keys and file names, so they contain no separator. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

export const imageNameSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}\.jpg$/);

export const handleSchema = z.string().regex(HANDLE_PATTERN);

/** An ISO 8601 instant in UTC, as `Date.prototype.toISOString` writes it. */
export const instantSchema = z.iso.datetime();

export const countSchema = z.int().nonnegative();

/** Identifies immutable text that is stored in `chunkCount` values. */
export const blobReferenceSchema = z.object({ id: idSchema, chunkCount: countSchema });

export type BlobReference = z.infer<typeof blobReferenceSchema>;
