import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { goBack } from "@/components/ui/navigation";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { useAction } from "@/components/ui/useAction";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import { REVIEW_OUTCOMES, type ReviewListName, type ReviewStep } from "@/lib/relations/records";
import { removeSkippedSteps } from "@/lib/relations/review";
import { useOwnerScope } from "@/lib/storage/ownerScope";

import { ReviewLayout } from "./ReviewLayout";

const OUTCOME_ICONS = {
  confirmed: "checkmark-circle-outline",
  kept: "bookmark-outline",
  skipped: "play-skip-forward-outline",
  unavailable: "help-circle-outline",
} as const;

interface ReviewSummaryProps {
  profileId: string;
  listName: ReviewListName;
  steps: readonly ReviewStep[];
}

export function ReviewSummary({ profileId, listName, steps }: ReviewSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const scope = useOwnerScope();
  const restart = useAction(() => removeSkippedSteps(scope, profileId, listName));
  const countSteps = (outcome: ReviewStep["outcome"]): number =>
    steps.filter((step) => step.outcome === outcome).length;
  const outcomeTitles = {
    confirmed: t(listName === "fans" ? "lists.marks.follow" : "lists.marks.unfollow"),
    kept: t("lists.marks.kept"),
    skipped: t("insights.review.skipped"),
    unavailable: t("lists.marks.unavailable"),
  };

  const buttons = (
    <>
      <Button label={t("insights.review.backToLists")} onPress={goBack} />
      {countSteps("skipped") > 0 && (
        <Button
          variant="secondary"
          label={t("insights.review.reviewSkipped")}
          onPress={restart.run}
        />
      )}
    </>
  );

  return (
    <ReviewLayout buttons={buttons}>
      <EmptyState
        icon="checkmark-done"
        title={t("insights.review.doneTitle")}
        message={t("insights.review.doneMessage", { list: t(`lists.names.${listName}`) })}
      />
      {steps.length > 0 && (
        <RowGroup>
          {REVIEW_OUTCOMES.map((outcome) => (
            <Row
              key={outcome}
              icon={OUTCOME_ICONS[outcome]}
              title={outcomeTitles[outcome]}
              value={formatNumber(countSteps(outcome))}
            />
          ))}
        </RowGroup>
      )}
    </ReviewLayout>
  );
}
