import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { createAuthApi } from "@/lib/api/authApi";
import type { Owner, Session } from "@/lib/api/types";
import { reportError } from "@/lib/errors/reportError";
import type { Services } from "@/lib/services/services";
import { guardWrite } from "@/lib/storage/errors";
import { idSchema } from "@/lib/storage/fields";
import { SESSION_KEY } from "@/lib/storage/keys";
import type { OwnerScope } from "@/lib/storage/ownerScope";
import { openOwnerStore } from "@/lib/storage/ownerStore";
import { readVersionedRecord, writeVersionedRecord } from "@/lib/storage/versionedRecord";

export type SessionState =
  | { status: "loading" }
  | { status: "signedOut" }
  | { status: "signedIn"; scope: OwnerScope; isNewSession: boolean }
  | { status: "failed"; owner: Owner | null; error: unknown };

export interface SessionStore extends Omit<StoreApi<SessionState>, "setState"> {
  /** Reads the stored session and its owner's data. Needs no network and never rejects. */
  restoreSession(): Promise<void>;
  startSession(session: Session): Promise<void>;
  /** Keeps the owner's data. Works offline. */
  endSession(): Promise<void>;
}

const ownerSchema = z.object({ id: idSchema, email: z.string(), createdAt: z.string() });

/** The owner record is written last: its presence is what signs the owner in on this phone. */
export async function saveSession(services: Services, session: Session): Promise<void> {
  await guardWrite("token", () => services.tokenStorage.writeToken(session.token));
  await writeVersionedRecord(
    services.keyValueStorage,
    SESSION_KEY,
    ownerSchema.parse(session.owner),
  );
}

export function createSessionStore(services: Services): SessionStore {
  const { keyValueStorage, tokenStorage } = services;
  const { setState, ...readableStore } = createStore<SessionState>(() => ({ status: "loading" }));

  async function loadSession(isNewSession: boolean): Promise<SessionState> {
    let owner: Owner | null = null;
    try {
      owner = await readVersionedRecord(keyValueStorage, SESSION_KEY, ownerSchema);
      if (owner === null) {
        // The iOS keychain outlives an uninstall.
        await tokenStorage.removeToken().catch(reportError);
        return { status: "signedOut" };
      }
      const store = await openOwnerStore(services, owner.id);
      return { status: "signedIn", scope: { owner, store, services }, isNewSession };
    } catch (error) {
      return { status: "failed", owner, error };
    }
  }

  async function revokeToken(): Promise<void> {
    const token = await tokenStorage.readToken();
    await tokenStorage.removeToken();
    if (token !== null) {
      // Sign-out does not wait for the network. A token that is not revoked expires unused.
      createAuthApi(services)
        .signOut(token)
        .catch(() => {});
    }
  }

  return {
    ...readableStore,
    restoreSession: async () => setState(await loadSession(false), true),
    async startSession(session) {
      await saveSession(services, session);
      setState(await loadSession(true), true);
    },
    async endSession() {
      await guardWrite(SESSION_KEY, () => keyValueStorage.removeMany([SESSION_KEY]));
      await revokeToken().catch(reportError);
      setState({ status: "signedOut" }, true);
    },
  };
}
