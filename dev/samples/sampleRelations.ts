import { getUnixTime, subDays } from "date-fns";
import { secondsInDay } from "date-fns/constants";

import type { ExportedRelations, Relation } from "@/lib/relations/relation";
import { saveSnapshot } from "@/lib/relations/saveSnapshot";
import type { OwnerScope } from "@/lib/storage/ownerScope";

import { createSampleHandle } from "./sampleHandles";

/** The ranges of handle indexes overlap, so some people know several profiles. */
const AUDIENCES = [
  { firstIndex: 0, fanCount: 936, mutualCount: 348, nonFollowerCount: 64, hasHistory: true },
  { firstIndex: 5, fanCount: 431, mutualCount: 96, nonFollowerCount: 23, hasHistory: false },
  { firstIndex: 2, fanCount: 58, mutualCount: 154, nonFollowerCount: 41, hasHistory: false },
];

type Audience = (typeof AUDIENCES)[number];

const HISTORY_DAYS = 900;
const PREVIOUS_IMPORT_AGE_DAYS = 21;
const LOST_FOLLOWER_COUNT = 9;
const OLDER_IMPORTS = [
  { ageDays: 160, followerRatio: 0.66 },
  { ageDays: 124, followerRatio: 0.73 },
  { ageDays: 90, followerRatio: 0.81 },
  { ageDays: 55, followerRatio: 0.87 },
];
const LONGEST_HANDLES = ["wilhelmina.montgomery.ceramics", "maximilian_von_hohenberg_photo"];

/** Returns a fraction that is evenly spread over consecutive values of `index`. */
function getSpreadFraction(index: number): number {
  return (index * 0.618033988749895) % 1;
}

function createRelations(
  audience: Audience,
  now: Date,
  hasLongestHandles: boolean,
): ExportedRelations {
  const { firstIndex, fanCount, mutualCount, nonFollowerCount } = audience;
  const personCount = fanCount + mutualCount + nonFollowerCount;
  const followers: Relation[] = [];
  const following: Relation[] = [];
  for (let index = 0; index < personCount; index++) {
    const handle = createSampleHandle(firstIndex + index);
    // The exponent gives recent months more followers, and the sine makes the growth uneven.
    const evenAgeDays = HISTORY_DAYS * (index / personCount) ** 1.35;
    const ageDays = 1 + evenAgeDays + 9 * Math.sin(evenAgeDays / 17);
    const since = getUnixTime(now) - Math.round(ageDays * secondsInDay);
    const rank = getSpreadFraction(index) * personCount;
    if (rank < fanCount + mutualCount) {
      followers.push({ handle, since });
    }
    if (rank >= fanCount) {
      following.push({ handle, since: since - (index % 5) * secondsInDay });
    }
  }
  if (hasLongestHandles) {
    const [fanHandle = "", nonFollowerHandle = ""] = LONGEST_HANDLES;
    followers.push({ handle: fanHandle, since: getUnixTime(now) });
    following.push({ handle: nonFollowerHandle, since: getUnixTime(now) });
  }
  return { followers, following, exportedAt: null, hasPartialDateRange: false };
}

/** Imports the lists as they were three weeks ago, after the counts of still older imports. */
async function loadHistory(
  scope: OwnerScope,
  profileId: string,
  { followers, following }: ExportedRelations,
): Promise<void> {
  const now = scope.services.clock.now();
  const olderCounts = OLDER_IMPORTS.map(({ ageDays, followerRatio }) => ({
    profileId,
    capturedAt: subDays(now, ageDays).toISOString(),
    followerCount: Math.round(followers.length * followerRatio),
    followingCount: following.length,
    hasPartialDateRange: false,
  }));
  await scope.store.update((data) => ({
    ...data,
    importCounts: [...data.importCounts, ...olderCounts],
  }));

  const exportDate = subDays(now, PREVIOUS_IMPORT_AGE_DAYS);
  const existedAtExport = ({ since }: Relation): boolean => Number(since) < getUnixTime(exportDate);
  const followerHandles = new Set(followers.map((follower) => follower.handle));
  const lostFollowers = following
    .filter((relation) => existedAtExport(relation) && !followerHandles.has(relation.handle))
    .slice(0, LOST_FOLLOWER_COUNT);
  await saveSnapshot(scope, profileId, {
    followers: [...followers.filter(existedAtExport), ...lostFollowers],
    following: following.filter(existedAtExport),
    exportedAt: exportDate.toISOString(),
    hasPartialDateRange: false,
  });
}

/** Changes only the counts on the profile: a million relations would take too long to load. */
function setExtremeCounts(scope: OwnerScope, profileId: string): Promise<void> {
  return scope.store.update((data) => ({
    ...data,
    profiles: data.profiles.map((profile) =>
      profile.id === profileId
        ? { ...profile, followerCount: 8_888_888, followingCount: 1_234_567 }
        : profile,
    ),
  }));
}

export async function loadSampleRelations(
  scope: OwnerScope,
  profileIds: string[],
  {
    hasExtremeValues = false,
    firstFanCount,
  }: { hasExtremeValues?: boolean; firstFanCount?: number },
): Promise<void> {
  const audiences = AUDIENCES.map((audience, index) =>
    index === 0 && firstFanCount !== undefined
      ? { ...audience, fanCount: firstFanCount, hasHistory: false }
      : audience,
  );
  for (const [index, audience] of audiences.entries()) {
    const profileId = profileIds[index];
    if (profileId === undefined) {
      return;
    }
    const isExtreme = hasExtremeValues && index === 0;
    const relations = createRelations(audience, scope.services.clock.now(), isExtreme);
    if (audience.hasHistory) {
      await loadHistory(scope, profileId, relations);
    }
    await saveSnapshot(scope, profileId, relations);
    if (isExtreme) {
      await setExtremeCounts(scope, profileId);
    }
  }
}
