import { countRetainedFollowers } from "@/lib/relations/saveSnapshot";
import { findSnapshot } from "@/lib/relations/snapshotRules";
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
  const { relations } = importedExport;
  const retention = await countRetainedFollowers(scope, profileId, relations);
  const data = scope.store.getState();
  const storedExportedAt = findSnapshot(data, profileId)?.exportedAt ?? null;
  return {
    ...importedExport,
    lowRetention:
      retention !== null && retention.retainedCount < retention.previousCount / 2
        ? retention
        : null,
    isOlderThanSnapshot:
      relations.exportedAt !== null &&
      storedExportedAt !== null &&
      relations.exportedAt < storedExportedAt,
    pendingActionCount: data.pendingActions.filter((action) => action.profileId === profileId)
      .length,
  };
}
