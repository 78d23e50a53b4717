import type { ReactNode } from "react";

import type { Profile } from "@/lib/profiles/records";
import type { ProfileLists } from "@/lib/relations/profileLists";
import type { Snapshot } from "@/lib/relations/records";
import { useProfileLists, useSnapshot } from "@/lib/relations/useProfileLists";

import { NoSnapshotState, UnreadableState } from "./SnapshotStates";

interface ListsLoaderProps {
  profile: Profile;
  skeleton: ReactNode;
  children(lists: ProfileLists, snapshot: Snapshot): ReactNode;
}

function SnapshotLoader({
  snapshot,
  skeleton,
  children,
}: Omit<ListsLoaderProps, "profile"> & { snapshot: Snapshot }): ReactNode {
  const state = useProfileLists(snapshot);
  switch (state.status) {
    case "loading":
      return skeleton;
    case "failed":
      return <UnreadableState profileId={snapshot.profileId} onRetry={state.retry} />;
    case "ready":
      return children(state.value, snapshot);
  }
}

/** Renders `children` with the profile's lists, or the state that explains why there are none. */
export function ListsLoader({ profile, ...props }: ListsLoaderProps): ReactNode {
  const snapshot = useSnapshot(profile.id);
  return snapshot ? (
    <SnapshotLoader snapshot={snapshot} {...props} />
  ) : (
    <NoSnapshotState profile={profile} />
  );
}
