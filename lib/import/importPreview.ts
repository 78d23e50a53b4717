import { createTimeSlicer } from "@/lib/async/timeSlicer";
import { compareWithSnapshot } from "@/lib/relations/exportComparison";
import type { OwnerScope } from "@/lib/storage/ownerScope";

import type { ImportedExport } from "./importRelations";

/** An export that was read, and how it compares with the snapshot that it would replace. */
export interface ImportPreview extends ImportedExport {
  /**
   * Set when fewer than half of the stored followers remain, which indicates another profile's
   * files or a limited date range.
   */
  lowRetention: { previousCount: number; retainedCount: number } | null;
  isOlderThanSnapshot: boolean;
  /** The number of pending actions that saving clears. */
  pendingActionCount: number;
}

export async function createImportPreview(
  scope: OwnerScope,
  profileId: string,
  importedExport: ImportedExport,
): Promise<ImportPreview> {
  const { relations, warnings } = importedExport;
  const comparison = await compareWithSnapshot(
    scope.store,
    profileId,
    relations,
    createTimeSlicer(),
  );
  const previousCount = comparison?.previous.followers.count ?? 0;
  const retainedCount = comparison?.retainedCount ?? 0;
  const isPartialByComparison = comparison?.isPartial && !relations.hasPartialDateRange;
  const { pendingActions } = scope.store.getState();
  return {
    ...importedExport,
    warnings: isPartialByComparison
      ? [...warnings, "partial_date_range" as const].sort()
      : warnings,
    lowRetention: retainedCount < previousCount / 2 ? { previousCount, retainedCount } : null,
    isOlderThanSnapshot: comparison?.isOlder ?? false,
    pendingActionCount: pendingActions.filter((action) => action.profileId === profileId).length,
  };
}
