import { useEffect } from "react";

import { reportError } from "@/lib/errors/reportError";
import { removeCaptionDraft, saveCaptionDraft } from "@/lib/planning/captionDrafts";
import { useOwnerScope } from "@/lib/storage/ownerScope";

const AUTOSAVE_DELAY_MS = 400;

/**
 * Keeps `unsavedCaption` on disk while the form is open, because the system can end the process
 * whenever the owner is in another app. Closing the form, by saving or discarding, removes it.
 * A failure is not shown: the caption is still on the screen, and Save reports its own failure.
 */
export function useCaptionAutosave(
  formKey: string,
  profileId: string,
  unsavedCaption: string | null,
): void {
  const scope = useOwnerScope();

  useEffect(() => {
    const timer = setTimeout(() => {
      const update =
        unsavedCaption === null
          ? removeCaptionDraft(scope, formKey)
          : saveCaptionDraft(scope, { formKey, profileId, caption: unsavedCaption });
      update.catch(reportError);
    }, AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [scope, formKey, profileId, unsavedCaption]);

  useEffect(() => {
    return () => void removeCaptionDraft(scope, formKey).catch(reportError);
  }, [scope, formKey]);
}
