import { fromUnixTime } from "date-fns";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { OtherConnections } from "@/components/lists/OtherConnections";
import { ProfileReminder } from "@/components/lists/ProfileReminder";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { useBottomInset } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useAction } from "@/components/ui/useAction";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import type { Profile } from "@/lib/profiles/records";
import { openProfile } from "@/lib/relations/followCommands";
import type { ReviewListName, ReviewStep } from "@/lib/relations/records";
import type { Relation } from "@/lib/relations/relation";
import { recordReviewStep } from "@/lib/relations/review";
import { useOwnerScope } from "@/lib/storage/ownerScope";
import { GUTTER } from "@/lib/theme/metrics";

interface ReviewPersonProps {
  profile: Profile;
  listName: ReviewListName;
  person: Relation;
  banners: ReactNode;
}

/** The current person of a review. The buttons stay in the same position for each person. */
export function ReviewPerson({
  profile,
  listName,
  person: { handle, since },
  banners,
}: ReviewPersonProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const scope = useOwnerScope();
  const bottomInset = useBottomInset();
  const profileId = profile.id;
  const isFan = listName === "fans";
  const kind = isFan ? "follow" : "unfollow";
  const opening = useAction(() =>
    openProfile(scope, { profileId, targetHandle: handle, kind, reviewListName: listName }),
  );
  const decision = useAction((outcome: ReviewStep["outcome"]) =>
    recordReviewStep(scope, { profileId, listName, handle, outcome }),
  );
  useAnnouncement(handle);

  return (
    <>
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingHorizontal: GUTTER }}>
        {banners}
        <Card className="mb-2.5 mt-3 grow items-center justify-center gap-3 p-4">
          <Avatar handle={handle} size={88} />
          <View aria-live="polite" className="w-full gap-1">
            <Text role="heading" variant="section" className="text-center">
              @{handle}
            </Text>
            <Text tone="secondary" className="text-center">
              {t(isFan ? "lists.relationships.fan" : "lists.relationships.nonFollower")}
            </Text>
            <Text variant="detail" tone="tertiary" className="text-center">
              {since === null
                ? t("lists.row.noDate")
                : t(`insights.review.since.${listName}`, { date: formatDate(fromUnixTime(since)) })}
            </Text>
          </View>
          <OtherConnections handle={handle} profileId={profileId} isFollower={isFan} />
        </Card>
        <ProfileReminder profile={profile} kind={kind} />
      </ScrollView>
      <View className="gap-2.5 px-gutter pt-3" style={{ paddingBottom: bottomInset + 4 }}>
        <Button icon="open-outline" label={t(`lists.row.${kind}`)} onPress={opening.run} />
        <View className="flex-row gap-2.5">
          <Button
            variant="secondary"
            className="grow"
            label={t(isFan ? "insights.review.keepFan" : "lists.action.keep")}
            onPress={() => decision.run("kept")}
          />
          <Button
            variant="secondary"
            className="shrink grow"
            label={t("insights.review.skip")}
            onPress={() => decision.run("skipped")}
          />
        </View>
        <Button
          variant="link"
          size="compact"
          className="-mt-1.5"
          label={t("insights.review.unavailable")}
          onPress={() => decision.run("unavailable")}
        />
      </View>
    </>
  );
}
