import type { ActionKind } from "./records";

/** How one person and one of the owner's profiles are connected. */
export interface Relationship {
  /** The person follows the profile. */
  isFollower: boolean;
  /** The profile follows the person. */
  isFollowed: boolean;
}

export type RelationshipName = "mutual" | "fan" | "nonFollower" | "none";

export function getRelationshipName({ isFollower, isFollowed }: Relationship): RelationshipName {
  if (isFollower) {
    return isFollowed ? "mutual" : "fan";
  }
  return isFollowed ? "nonFollower" : "none";
}

export function getActionKind({ isFollowed }: Relationship): ActionKind {
  return isFollowed ? "unfollow" : "follow";
}
