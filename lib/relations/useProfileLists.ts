import { useCallback, useMemo } from "react";

import { type LoadState, useLoadedValue } from "@/lib/async/useLoadedValue";
import { useOwnerData, useOwnerScope } from "@/lib/storage/ownerScope";

import { applyPendingActions, type ProfileLists } from "./profileLists";
import type { Snapshot } from "./records";
import { getCachedLists, loadSnapshotLists } from "./snapshotCache";
import { findSnapshot } from "./snapshotRules";

export function useSnapshot(profileId: string): Snapshot | undefined {
  return useOwnerData((data) => findSnapshot(data, profileId));
}

/** A cached snapshot is ready in the first render, so switching profiles shows no skeleton. */
export function useProfileLists(snapshot: Snapshot): LoadState<ProfileLists> {
  const { store } = useOwnerScope();
  const pendingActions = useOwnerData((data) => data.pendingActions);
  const state = useLoadedValue(
    useCallback(() => loadSnapshotLists(store, snapshot), [store, snapshot]),
  );
  const snapshotLists = state.status === "ready" ? state.value : getCachedLists(store, snapshot);

  const lists = useMemo(() => {
    const actions = pendingActions.filter((action) => action.profileId === snapshot.profileId);
    return snapshotLists && applyPendingActions(snapshotLists, actions);
  }, [snapshotLists, pendingActions, snapshot.profileId]);

  if (lists !== undefined) {
    return { status: "ready", value: lists };
  }
  return state.status === "failed" ? state : { status: "loading" };
}
