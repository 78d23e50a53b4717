import type { OwnerScope } from "@/lib/storage/ownerScope";

export async function loadSamplePlanning(
  _scope: OwnerScope,
  _profileIds: string[],
): Promise<void> {}
