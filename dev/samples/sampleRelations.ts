import type { OwnerScope } from "@/lib/storage/ownerScope";

export async function loadSampleRelations(
  _scope: OwnerScope,
  _profileIds: string[],
  _options: { hasExtremeValues?: boolean },
): Promise<void> {}
