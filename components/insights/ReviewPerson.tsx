import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProfileReminder } from "@/components/lists/ProfileReminder";
import { Button } from "@/components/ui/Button";
import { useAction } from "@/components/ui/useAction";
import type { Profile } from "@/lib/profiles/records";
import { openProfile } from "@/lib/relations/followCommands";
import type { ReviewListName, ReviewStep } from "@/lib/relations/records";
import type { Relation } from "@/lib/relations/relation";
import { recordReviewStep } from "@/lib/relations/review";
import { useOwnerScope } from "@/lib/storage/ownerScope";

import { ReviewCard } from "./ReviewCard";
import { ReviewLayout } from "./ReviewLayout";

interface ReviewPersonProps {
  profile: Profile;
  listName: ReviewListName;
  person: Relation;
  banners: ReactNode;
}

/** The current person of a review, with the decisions about them. */
export function ReviewPerson({ profile, listName, person, banners }: ReviewPersonProps): ReactNode {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const { handle } = person;
  const profileId = profile.id;
  const isFan = listName === "fans";
  const kind = isFan ? "follow" : "unfollow";
  const opening = useAction(() =>
    openProfile(scope, { profileId, targetHandle: handle, kind, reviewListName: listName }),
  );
  const decision = useAction((outcome: ReviewStep["outcome"]) =>
    recordReviewStep(scope, { profileId, listName, handle, outcome }),
  );

  const buttons = (
    <>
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
        className="-my-1.5"
        label={t("insights.review.unavailable")}
        onPress={() => decision.run("unavailable")}
      />
    </>
  );

  return (
    <ReviewLayout buttons={buttons}>
      {banners}
      <ReviewCard profileId={profileId} listName={listName} person={person} />
      <ProfileReminder profile={profile} kind={kind} />
    </ReviewLayout>
  );
}
