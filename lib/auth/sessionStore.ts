import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { createAuthApi } from "@/lib/api/authApi";
import type { Owner, Session } from "@/lib/api/types";
import { reportError } from "@/lib/errors/reportError";
import { clearReminders } from "@/lib/queue/clearReminders";
import type { Services } from "@/lib/services/services";
import { guardWrite } from "@/lib/storage/errors";
import { idSchema } from "@/lib/storage/fields";
import { SESSION_KEY } from "@/lib/storage/keys";
import { eraseOwnerData } from "@/lib/storage/ownerReset";
import type { OwnerScope } from "@/lib/storage/ownerScope";
import { openOwnerStore } from "@/lib/storage/ownerStore";
import {
  readVersionedRecord,
  removeVersionedRecord,
  writeVersionedRecord,
} from "@/lib/storage/versionedRecord";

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
  /** Erases the owner's data on this phone, then ends the session. Works offline. */
  eraseDataAndEndSession(ownerId: string): Promise<void>;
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

  async function restoreSession(): Promise<void> {
    const session = await loadSession(false);
    setState(session, true);
    if (session.status === "signedOut") {
      // The process can end between a sign-out's commit and its removal of the reminders.
      await clearReminders(services).catch(reportError);
    }
  }

  /**
   * `eraseData` runs while the owner is still signed in, so that the next launch opens the owner's
   * store and completes an interrupted erasure.
   */
  async function closeSession(eraseData?: () => Promise<void>): Promise<void> {
    const session = readableStore.getState();
    try {
      if (session.status === "signedIn") {
        await session.scope.store.close();
      }
      await eraseData?.();
      await removeVersionedRecord(keyValueStorage, SESSION_KEY);
    } catch (error) {
      // The owner stays signed in, and needs an open store again.
      await restoreSession();
      throw error;
    }
    await revokeToken().catch(reportError);
    await services.sharing.removeTemporaryFiles().catch(reportError);
    setState({ status: "signedOut" }, true);
    await clearReminders(services).catch(reportError);
  }

  return {
    ...readableStore,
    restoreSession,
    async startSession(session) {
      await saveSession(services, session);
      setState(await loadSession(true), true);
    },
    endSession: () => closeSession(),
    eraseDataAndEndSession: (ownerId) => closeSession(() => eraseOwnerData(services, ownerId)),
  };
}
