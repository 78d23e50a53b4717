import type { OwnerScope } from "@/lib/storage/ownerScope";

export async function loadSampleQueue(_scope: OwnerScope, _profileIds: string[]): Promise<void> {}
