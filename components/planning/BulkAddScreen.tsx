import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { ProfileField } from "@/components/editor/ProfileField";
import { ProfileRequiredScreen } from "@/components/editor/ProfileRequiredScreen";
import { SelectionProblemBanner } from "@/components/editor/SelectionProblemBanner";
import { usePhotoSelection } from "@/components/editor/usePhotoSelection";
import { AccentScope } from "@/components/ui/AccentScope";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { ModalHeader } from "@/components/ui/ModalHeader";
import { goBack } from "@/components/ui/navigation";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Text } from "@/components/ui/Text";
import { useShowToast } from "@/components/ui/Toast";
import { useAction } from "@/components/ui/useAction";
import { useCurrentTime } from "@/components/ui/useCurrentTime";
import { useDiscardGuard } from "@/components/ui/useDiscardGuard";
import { getErrorMessage } from "@/lib/errors/getErrorMessage";
import { addBulkPosts, type BulkItem, MAX_BULK_PHOTO_COUNT } from "@/lib/planning/bulkAdd";
import { listAvailableTimes } from "@/lib/planning/postingSchedule";
import { useProfilePlan } from "@/lib/planning/usePlanning";
import type { Profile } from "@/lib/profiles/records";
import { useActiveProfile, useProfile } from "@/lib/profiles/useProfiles";
import { validateCapacity } from "@/lib/queue/postRules";
import { useOwnerData, useOwnerScope } from "@/lib/storage/ownerScope";

import { BulkItemList } from "./BulkItemList";
import { BulkStartField } from "./BulkStartField";

/** Keeps the hashtag sets under a caption visible above the keyboard. */
const KEYBOARD_MARGIN = 170;

interface BulkProgressProps {
  step: "loading" | "saving";
  completedCount: number;
  totalCount: number;
}

function BulkProgress({ step, completedCount, totalCount }: BulkProgressProps): ReactNode {
  const { t } = useTranslation();
  const position = Math.min(completedCount + 1, totalCount);
  const label = t(`planning.bulk.${step}`, { position, totalCount });
  return (
    <View className="min-h-[50px] justify-center gap-2">
      <Text isNumeric variant="label" tone="secondary">
        {label}
      </Text>
      <ProgressBar label={label} fraction={completedCount / totalCount} />
    </View>
  );
}

function BulkAddForm({ activeProfile }: { activeProfile: Profile }): ReactNode {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const showToast = useShowToast();
  const now = useCurrentTime("minute");
  const [profileId, setProfileId] = useState(activeProfile.id);
  const [items, setItems] = useState<BulkItem[]>([]);
  const [firstDay, setFirstDay] = useState<Date>();
  const [storedCount, setStoredCount] = useState(0);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const { handle, accent } = useProfile(profileId) ?? activeProfile;
  const guard = useDiscardGuard(items.length > 0);

  const itemIds = items.map(({ id }) => id);
  const plan = useProfilePlan(profileId, itemIds);
  const times = listAvailableTimes(plan, items.length, now, firstDay);
  const otherPosts = useOwnerData((data) => data.posts).filter(({ id }) => !itemIds.includes(id));
  const capacityError = validateCapacity(otherPosts, Math.max(items.length, 1), now);

  const selection = usePhotoSelection((photo) => {
    const item = { id: scope.services.createId(), photo, caption: "" };
    setItems((current) => [...current, item]);
  });
  const remainingCount = MAX_BULK_PHOTO_COUNT - items.length;
  const openLibrary = (): void => selection.selectPhotos("library", remainingCount);

  const submission = useAction(async () => {
    Keyboard.dismiss();
    setFailureMessage(null);
    setStoredCount(0);
    await addBulkPosts(scope, { profileId, items, times }, setStoredCount);
    scope.services.haptics.playFeedback("success");
    showToast({ message: t("planning.bulk.saved", { count: items.length, handle }) });
    guard.allowLeaving();
    goBack();
  }, setFailureMessage);

  function renderFooter(): ReactNode {
    if (selection.progress) {
      return <BulkProgress step="loading" {...selection.progress} />;
    }
    if (submission.isPending) {
      return <BulkProgress step="saving" completedCount={storedCount} totalCount={items.length} />;
    }
    const errorMessage = capacityError ? getErrorMessage(capacityError, t) : failureMessage;
    if (items.length === 0) {
      return errorMessage && <Banner tone="danger" message={errorMessage} />;
    }
    return (
      <>
        {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
        <Button
          label={t("planning.bulk.save", { count: items.length })}
          isDisabled={capacityError !== null}
          onPress={submission.run}
        />
      </>
    );
  }

  const header = (
    <ModalHeader
      title={t("queue.addSeveral")}
      subtitle={`@${handle}`}
      action={
        items.length > 0 && (
          <IconButton
            icon="add"
            label={t("planning.bulk.addMore")}
            isDisabled={remainingCount <= 0 || submission.isPending}
            onPress={openLibrary}
          />
        )
      }
      onCancel={goBack}
    />
  );

  return (
    <AccentScope accent={accent}>
      <ScrollScreen
        isModal
        gap={16}
        header={header}
        footer={renderFooter()}
        keyboardMargin={KEYBOARD_MARGIN}
      >
        {selection.problem && <SelectionProblemBanner problem={selection.problem} />}
        <ProfileField profileId={profileId} onChange={setProfileId} />
        {items.length === 0 ? (
          <EmptyState
            icon="images-outline"
            title={t("planning.bulk.emptyTitle")}
            message={t("planning.bulk.emptyMessage", { limit: MAX_BULK_PHOTO_COUNT })}
            action={{ label: t("planning.bulk.choose"), onPress: openLibrary }}
          />
        ) : (
          <>
            <BulkStartField
              firstDay={times[0] ?? firstDay ?? now}
              now={now}
              hasPostingTimes={plan.postingTimes.length > 0}
              onChange={setFirstDay}
            />
            <BulkItemList
              profileId={profileId}
              items={items}
              times={times}
              now={now}
              isLocked={submission.isPending}
              setItems={setItems}
            />
          </>
        )}
        {/* A save cannot be cancelled, so leaving waits until it has ended. */}
        {!submission.isPending && guard.discardSheet}
      </ScrollScreen>
    </AccentScope>
  );
}

export function BulkAddScreen(): ReactNode {
  const { t } = useTranslation();
  const activeProfile = useActiveProfile();
  return activeProfile ? (
    <BulkAddForm activeProfile={activeProfile} />
  ) : (
    <ProfileRequiredScreen title={t("queue.addSeveral")} />
  );
}
