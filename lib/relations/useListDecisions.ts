import { useMemo } from "react";

import { useOwnerData } from "@/lib/storage/ownerScope";

import { selectListRecords } from "./decisionRules";
import type { KeepMark, ReviewListName, ReviewStep } from "./records";

export interface ListDecisions {
  marks: KeepMark[];
  steps: ReviewStep[];
  keptHandles: ReadonlySet<string>;
  unavailableHandles: ReadonlySet<string>;
}

export function useListDecisions(profileId: string, listName: ReviewListName): ListDecisions {
  const keepMarks = useOwnerData((data) => data.keepMarks);
  const reviewSteps = useOwnerData((data) => data.reviewSteps);

  return useMemo(() => {
    const marks = selectListRecords(keepMarks, profileId, listName);
    const steps = selectListRecords(reviewSteps, profileId, listName);
    const unavailableSteps = steps.filter((step) => step.outcome === "unavailable");
    return {
      marks,
      steps,
      keptHandles: new Set(marks.map((mark) => mark.handle)),
      unavailableHandles: new Set(unavailableSteps.map((step) => step.handle)),
    };
  }, [keepMarks, reviewSteps, profileId, listName]);
}
