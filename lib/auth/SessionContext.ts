import { createContext, use } from "react";
import { useStore } from "zustand";

import type { SessionState, SessionStore } from "./sessionStore";

export const SessionContext = createContext<SessionStore | null>(null);

export function useSessionStore(): SessionStore {
  const store = use(SessionContext);
  if (store === null) {
    throw new Error("useSessionStore was called outside a SessionContext provider");
  }
  return store;
}

export function useSession(): SessionState {
  return useStore(useSessionStore());
}
