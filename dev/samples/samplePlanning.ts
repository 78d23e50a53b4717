import type { HashtagSet, PostingTime } from "@/lib/planning/records";
import type { OwnerScope } from "@/lib/storage/ownerScope";

interface SamplePlan {
  times: Omit<PostingTime, "id">[];
  sets: Pick<HashtagSet, "name" | "hashtags">[];
}

/** For the first two profiles. The third has none, which shows the defaults. */
const SAMPLE_PLANS: SamplePlan[] = [
  {
    times: [
      { hours: 9, minutes: 0, weekdays: [1, 3, 5] },
      { hours: 18, minutes: 30, weekdays: [0, 2, 4, 6] },
    ],
    sets: [
      { name: "Landscape", hashtags: ["#landscape", "#goldenhour", "#mountains", "#wanderlust"] },
      { name: "Prints", hashtags: ["#fineartprint", "#wallart", "#limitededition"] },
      { name: "Film", hashtags: ["#filmphotography", "#35mm", "#analog", "#grain", "#darkroom"] },
    ],
  },
  {
    times: [{ hours: 12, minutes: 15, weekdays: [2, 4, 6] }],
    sets: [{ name: "Shop update", hashtags: ["#ceramics", "#handmade", "#shopsmall"] }],
  },
];

export function loadSamplePlanning(scope: OwnerScope, profileIds: string[]): Promise<void> {
  const { createId } = scope.services;
  const plans = profileIds.flatMap((profileId, index) => {
    const plan = SAMPLE_PLANS[index];
    return plan ? [{ profileId, ...plan }] : [];
  });
  return scope.store.update((data) => ({
    ...data,
    postingSchedules: plans.map(({ profileId, times }) => ({
      profileId,
      times: times.map((time) => ({ id: createId(), ...time })),
    })),
    hashtagSets: plans.flatMap(({ profileId, sets }) =>
      sets.map((set) => ({ id: createId(), profileId, ...set })),
    ),
  }));
}
