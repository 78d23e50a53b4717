import { createContext, use } from "react";
import { useStore } from "zustand";

import type { Owner } from "@/lib/api/types";
import type { Services } from "@/lib/services/services";

import type { OwnerData } from "./ownerData";
import type { OwnerStore } from "./ownerStore";

/** The first argument of every command that reads or changes the signed-in owner's data. */
export interface OwnerScope {
  owner: Owner;
  store: OwnerStore;
  services: Services;
}

export const OwnerScopeContext = createContext<OwnerScope | null>(null);

export function useOwnerScope(): OwnerScope {
  const scope = use(OwnerScopeContext);
  if (scope === null) {
    throw new Error("useOwnerScope was called outside an OwnerScopeContext provider");
  }
  return scope;
}

/** `select` must return a stored table, a stored record or a primitive, never a new object. */
export function useOwnerData<Selection>(select: (data: OwnerData) => Selection): Selection {
  return useStore(useOwnerScope().store, select);
}
