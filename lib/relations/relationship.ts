import type { ActionKind, ReviewListName } from "./records";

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

/** The list that holds a one-sided relationship, or null for any other. */
export function getReviewListName({ isFollower, isFollowed }: Relationship): ReviewListName | null {
  if (isFollower === isFollowed) {
    return null;
  }
  return isFollower ? "fans" : "nonFollowers";
}
