import { createFakeServices, type FakeServices } from "@/dev/fakes/services";
import { addProfile } from "@/lib/profiles/profileCommands";
import { getUnusedAccent } from "@/lib/profiles/profileRules";
import type { OwnerScope } from "@/lib/storage/ownerScope";
import { readOwnerState } from "@/lib/storage/ownerState";
import { openOwnerStore } from "@/lib/storage/ownerStore";

export interface TestScope extends OwnerScope {
  services: FakeServices;
}

export const TEST_OWNER = {
  id: "11111111-1111-4111-8111-111111111111",
  email: "owner@example.com",
  createdAt: "2027-01-01T00:00:00.000Z",
};

export async function openTestScope(
  services = createFakeServices(),
  owner = TEST_OWNER,
): Promise<TestScope> {
  return { owner, services, store: await openOwnerStore(services, owner.id) };
}

/** Opens the same disk with new services, as a new process would. */
export function restartScope({ services: { disk, clock }, owner }: TestScope) {
  return openTestScope(createFakeServices({ disk, clock }), owner);
}

/** Resolves to the ID of the new profile, which is active. */
export function addTestProfile(scope: OwnerScope, handle = "studio") {
  const accent = getUnusedAccent(scope.store.getState().profiles);
  return addProfile(scope, { handle, label: "", accent });
}

/** Makes every later write fail. Removals still work. */
export function fillDisk(services: FakeServices) {
  services.disk.beforeWrite = (operation, key) => {
    if (operation === "write") {
      throw new Error(`ENOSPC: cannot write "${key}"`);
    }
  };
}

/** Reads what is on the disk, without the cleanup that opening a store starts. */
export async function readStoredData({ services, owner }: TestScope) {
  return (await readOwnerState(services.keyValueStorage, owner.id)).data;
}
