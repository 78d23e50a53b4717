import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListsLoader } from "@/components/lists/ListsLoader";
import { SnapshotBanners } from "@/components/lists/SnapshotBanners";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { useAction } from "@/components/ui/useAction";
import { useCurrentTime } from "@/components/ui/useCurrentTime";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import type { Profile } from "@/lib/profiles/records";
import type { ProfileLists } from "@/lib/relations/profileLists";
import type { Snapshot } from "@/lib/relations/records";
import {
  type ReviewOptions,
  selectUnreviewedRows,
  undoLastReviewStep,
} from "@/lib/relations/review";
import { type ListDecisions, useListDecisions } from "@/lib/relations/useListDecisions";
import { useOwnerScope } from "@/lib/storage/ownerScope";

import { ReviewPerson } from "./ReviewPerson";
import { ReviewSummary } from "./ReviewSummary";

interface ReviewScreenProps extends ReviewOptions {
  profile: Profile;
}

interface ReviewContentProps extends ReviewScreenProps {
  lists: ProfileLists;
  snapshot: Snapshot;
  decisions: ListDecisions;
}

function ReviewContent({
  profile,
  listName,
  hidesRecentFollows,
  lists,
  snapshot,
  decisions: { marks, steps },
}: ReviewContentProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const now = useCurrentTime("day");
  const rows = useMemo(
    () => selectUnreviewedRows(lists, { listName, hidesRecentFollows }, [...marks, ...steps], now),
    [lists, listName, hidesRecentFollows, marks, steps, now],
  );
  const [person] = rows;
  const totalCount = steps.length + rows.length;

  if (person === undefined) {
    return <ReviewSummary profileId={profile.id} listName={listName} steps={steps} />;
  }
  return (
    <>
      <View className="flex-row items-center gap-3 px-gutter">
        <View className="flex-1">
          <ProgressBar
            fraction={steps.length / totalCount}
            label={t("insights.review.progressLabel")}
          />
        </View>
        <Text isNumeric variant="detail" tone="secondary">
          {t("insights.review.progress", {
            position: formatNumber(steps.length + 1),
            total: formatNumber(totalCount),
          })}
        </Text>
      </View>
      <ReviewPerson
        profile={profile}
        listName={listName}
        person={person}
        banners={<SnapshotBanners snapshot={snapshot} now={now} />}
      />
    </>
  );
}

function ReviewSkeleton(): ReactNode {
  return (
    <View className="px-gutter pt-1">
      <Skeleton>
        <SkeletonBlock className="h-2" />
        <Card className="mt-4 h-72" />
      </Skeleton>
    </View>
  );
}

export function ReviewScreen(props: ReviewScreenProps): ReactNode {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const { profile, listName } = props;
  const decisions = useListDecisions(profile.id, listName);
  const undo = useAction(() => undoLastReviewStep(scope, profile.id, listName));

  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={t(`lists.names.${listName}`)}
        subtitle={`@${profile.handle}`}
        actions={
          <IconButton
            icon="arrow-undo"
            label={t("insights.review.undo")}
            isDisabled={decisions.steps.length === 0}
            onPress={undo.run}
          />
        }
      />
      <ListsLoader profile={profile} skeleton={<ReviewSkeleton />}>
        {(lists, snapshot) => (
          <ReviewContent {...props} lists={lists} snapshot={snapshot} decisions={decisions} />
        )}
      </ListsLoader>
    </Screen>
  );
}
