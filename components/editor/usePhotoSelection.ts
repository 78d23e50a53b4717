import { useState } from "react";

import { useAction } from "@/components/ui/useAction";
import { UserError } from "@/lib/errors/UserError";
import { createDraftPhoto, type DraftPhoto } from "@/lib/photos/draftPhoto";
import type { PhotoSource, PickResult } from "@/lib/services/photoServices";
import { useServices } from "@/lib/services/ServicesContext";

export type SelectionProblem =
  { kind: "denied"; source: PhotoSource } | { kind: "failed"; message: string };

export interface PhotoSelection {
  selectPhotos(source: PhotoSource, maxCount: number): void;
  /** True from opening the picker until the last photo is downscaled. */
  isPending: boolean;
  /** Null unless picked photos are being downscaled. */
  progress: { completedCount: number; totalCount: number } | null;
  /** What went wrong in the last selection. Cancelling is not a problem. */
  problem: SelectionProblem | null;
}

/** Calls `onPhoto` for each picked photo that can be read, in the order of selection. */
export function usePhotoSelection(onPhoto: (photo: DraftPhoto) => void): PhotoSelection {
  const { photoPicker, imageProcessor } = useServices();
  const [problem, setProblem] = useState<SelectionProblem | null>(null);
  const [progress, setProgress] = useState<PhotoSelection["progress"]>(null);

  async function openSource(source: PhotoSource, maxCount: number): Promise<PickResult> {
    try {
      return await (source === "camera"
        ? photoPicker.takePhoto()
        : photoPicker.pickPhotos(maxCount));
    } catch (cause) {
      throw new UserError(`editor.errors.sourceFailed.${source}`, {}, { cause });
    }
  }

  /** One at a time, to bound memory. An unreadable photo does not stop the others. */
  async function loadPhotos(uris: string[]): Promise<void> {
    const readErrors: UserError[] = [];
    for (const [index, uri] of uris.entries()) {
      setProgress({ completedCount: index, totalCount: uris.length });
      try {
        onPhoto(await createDraftPhoto(imageProcessor, uri));
      } catch (error) {
        if (!(error instanceof UserError)) {
          throw error;
        }
        readErrors.push(error);
      }
    }
    if (readErrors.length > 0) {
      throw uris.length === 1
        ? readErrors[0]
        : new UserError("editor.errors.photosSkipped", { count: readErrors.length });
    }
  }

  const selection = useAction(
    async (source: PhotoSource, maxCount: number) => {
      setProblem(null);
      const result = await openSource(source, maxCount);
      if (result.status === "denied") {
        setProblem({ kind: "denied", source });
        return;
      }
      await loadPhotos(result.uris).finally(() => setProgress(null));
    },
    (message) => setProblem({ kind: "failed", message }),
  );

  return { selectPhotos: selection.run, isPending: selection.isPending, progress, problem };
}
