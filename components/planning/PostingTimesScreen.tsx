import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useDayLabel } from "@/components/editor/useDayLabel";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useAction } from "@/components/ui/useAction";
import { useCurrentTime } from "@/components/ui/useCurrentTime";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import { findPostingSchedule, listQuickChoices } from "@/lib/planning/postingSchedule";
import { addPostingTime } from "@/lib/planning/scheduleCommands";
import { useProfilePlan } from "@/lib/planning/usePlanning";
import type { Profile } from "@/lib/profiles/records";
import { useOwnerData, useOwnerScope } from "@/lib/storage/ownerScope";

import { PostingTimeCard } from "./PostingTimeCard";

function NextFreeTimes({ profileId }: { profileId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const now = useCurrentTime("minute");
  const getDayLabel = useDayLabel(now);
  const plan = useProfilePlan(profileId);
  const freeTimes = plan.postingTimes.length === 0 ? [] : listQuickChoices(plan, now);

  if (freeTimes.length === 0) {
    return null;
  }
  return (
    <Section title={t("planning.times.next")} footnote={t("planning.times.footnote")}>
      <RowGroup>
        {freeTimes.map((time) => (
          <Row key={time.getTime()} title={getDayLabel(time)} value={formatTime(time)} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function PostingTimesScreen({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const schedule = useOwnerData((data) => findPostingSchedule(data.postingSchedules, profile.id));
  const times = schedule?.times ?? [];
  const addition = useAction(() => addPostingTime(scope, profile.id));
  const addAction = { label: t("planning.times.add"), onPress: addition.run };

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          hasBackButton
          title={t("planning.times.title")}
          subtitle={`@${profile.handle}`}
        />
      }
    >
      {times.length === 0 ? (
        <EmptyState
          icon="time-outline"
          title={t("planning.times.emptyTitle")}
          message={t("planning.times.introduction")}
          action={addAction}
        />
      ) : (
        <View className="gap-2.5">
          <Text tone="secondary" className="mb-2">
            {t("planning.times.introduction")}
          </Text>
          {times.map((time) => (
            <PostingTimeCard key={time.id} profileId={profile.id} time={time} />
          ))}
          <Button variant="secondary" icon="add" {...addAction} />
        </View>
      )}
      <NextFreeTimes profileId={profile.id} />
    </ScrollScreen>
  );
}
