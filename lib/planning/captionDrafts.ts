import type { OwnerData } from "@/lib/storage/ownerData";
import type { OwnerScope } from "@/lib/storage/ownerScope";

import type { CaptionDraft } from "./records";

export function findCaptionDraft(data: OwnerData, formKey: string): CaptionDraft | undefined {
  return data.captionDrafts.find((draft) => draft.formKey === formKey);
}

function listOtherDrafts(data: OwnerData, formKey: string): CaptionDraft[] {
  return data.captionDrafts.filter((draft) => draft.formKey !== formKey);
}

export function saveCaptionDraft(scope: OwnerScope, draft: CaptionDraft): Promise<void> {
  return scope.store.update((data) => ({
    ...data,
    captionDrafts: [...listOtherDrafts(data, draft.formKey), draft],
  }));
}

export function removeCaptionDraft(scope: OwnerScope, formKey: string): Promise<void> {
  return scope.store.update((data) =>
    findCaptionDraft(data, formKey)
      ? { ...data, captionDrafts: listOtherDrafts(data, formKey) }
      : data,
  );
}
