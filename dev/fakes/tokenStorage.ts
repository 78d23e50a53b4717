import type { TokenStorage } from "@/lib/services/tokenStorage";

import type { FakeDisk } from "./disk";

const KEY = "keychain/token";

export function createFakeTokenStorage(disk: FakeDisk): TokenStorage {
  return {
    readToken: async () => (disk.entries.get(KEY) as string | undefined) ?? null,
    writeToken: (token) => disk.writeEntry(KEY, token),
    removeToken: () => disk.removeEntry(KEY),
  };
}
