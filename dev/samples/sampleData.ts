import { activateProfile, addProfile } from "@/lib/profiles/profileCommands";
import { getUnusedAccent } from "@/lib/profiles/profileRules";
import type { OwnerScope } from "@/lib/storage/ownerScope";

import { loadSamplePlanning } from "./samplePlanning";
import { loadSampleQueue } from "./sampleQueue";
import { loadSampleRelations } from "./sampleRelations";

export interface SampleOptions {
  /** Defaults to 3. Profiles after the third have no data. */
  profileCount?: number;
  /** Gives the first profile a 30-character handle and seven-digit counts. */
  hasExtremeValues?: boolean;
  /** Replaces the number of fans of the first profile, which then has one import. */
  firstFanCount?: number;
  /** Defaults to true. */
  hasRelations?: boolean;
  /** Defaults to true. */
  hasPosts?: boolean;
}

const SAMPLE_PROFILES = [
  { handle: "north.light.studio", label: "Photography" },
  { handle: "clay_and_kiln", label: "Shop" },
  { handle: "slow.trails", label: "Personal" },
  ...["books", "garden", "kitchen", "music", "prints", "runs", "sketches"].map((topic) => ({
    handle: `weekend.${topic}`,
    label: "",
  })),
];

const LONGEST_HANDLE = "north.light.studio.photography";

export async function loadSampleData(scope: OwnerScope, options: SampleOptions): Promise<void> {
  const { profileCount = 3, hasExtremeValues, hasRelations = true, hasPosts = true } = options;
  const profileIds: string[] = [];
  for (const [index, profile] of SAMPLE_PROFILES.slice(0, profileCount).entries()) {
    const handle = hasExtremeValues && index === 0 ? LONGEST_HANDLE : profile.handle;
    const accent = getUnusedAccent(scope.store.getState().profiles);
    profileIds.push(await addProfile(scope, { ...profile, handle, accent }));
  }
  const populatedProfileIds = profileIds.slice(0, 3);
  if (hasRelations) {
    await loadSampleRelations(scope, populatedProfileIds, options);
  }
  if (hasPosts) {
    await loadSampleQueue(scope, populatedProfileIds);
    await loadSamplePlanning(scope, populatedProfileIds);
  }
  await activateProfile(scope, profileIds[0] ?? "");
}
