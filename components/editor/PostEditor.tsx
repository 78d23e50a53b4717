import { router } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { useLeavePost } from "@/components/queue/useLeavePost";
import { AccentScope } from "@/components/ui/AccentScope";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ModalHeader } from "@/components/ui/ModalHeader";
import { goBack } from "@/components/ui/navigation";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { useShowToast } from "@/components/ui/Toast";
import { useAction } from "@/components/ui/useAction";
import { useCurrentTime } from "@/components/ui/useCurrentTime";
import { useDiscardGuard } from "@/components/ui/useDiscardGuard";
import { getErrorMessage } from "@/lib/errors/getErrorMessage";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import { useProfile } from "@/lib/profiles/useProfiles";
import { useServices } from "@/lib/services/ServicesContext";
import { DEFAULT_ACCENT } from "@/lib/theme/accents";

import { CaptionField } from "./CaptionField";
import { PhotoField } from "./PhotoField";
import { ProfileField } from "./ProfileField";
import { SavedPostActions } from "./SavedPostActions";
import { TimeField } from "./TimeField";
import { usePhotoSelection } from "./usePhotoSelection";
import { type PostFormOptions, usePostForm } from "./usePostForm";

/** Keeps the hashtag sets under the caption visible above the keyboard. */
const KEYBOARD_MARGIN = 150;

export function PostEditor({ title, ...options }: PostFormOptions & { title: string }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatWeekdayDate, formatTime } = useFormatter();
  const showToast = useShowToast();
  const leavePost = useLeavePost();
  const now = useCurrentTime("minute");
  const form = usePostForm(options, now);
  const { fields, changeFields, errors, scheduledAt } = form;
  const { post } = options;
  const { handle = "", accent = DEFAULT_ACCENT } = useProfile(fields.profileId) ?? {};
  const selection = usePhotoSelection((photo) => changeFields({ photo }));
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  function revealFirstError(): void {
    haptics.playFeedback("error");
    if (errors.photo ?? errors.caption) {
      scrollView.current?.scrollTo({ y: 0 });
    } else {
      scrollView.current?.scrollToEnd();
    }
  }

  const submission = useAction(async (navigate: () => void) => {
    Keyboard.dismiss();
    setWasSubmitted(true);
    setFailureMessage(null);
    if (fields.photo === null || Object.values(errors).some((error) => error !== null)) {
      revealFirstError();
      return;
    }
    await form.savePost(fields.photo);
    haptics.playFeedback("success");
    const values = { date: formatWeekdayDate(scheduledAt), time: formatTime(scheduledAt) };
    showToast({ message: t("editor.saved", { ...values, handle }) });
    leaveEditor(navigate);
  }, setFailureMessage);
  const guard = useDiscardGuard(form.hasChanges || submission.isPending);

  function leaveEditor(navigate: () => void): void {
    guard.allowLeaving();
    navigate();
  }

  /** Changing the parameters keeps the page sheet: iOS cannot present one while another closes. */
  function copyPost(postId: string): void {
    const openCopy = (): void => router.setParams({ postId: undefined, copyOf: postId });
    if (form.hasChanges) {
      submission.run(openCopy);
    } else {
      openCopy();
    }
  }

  const bannerMessage = errors.capacity ? getErrorMessage(errors.capacity, t) : failureMessage;
  const header = (
    <>
      <ModalHeader
        title={title}
        subtitle={`@${handle}`}
        action={
          <Button
            size="compact"
            label={t("common.save")}
            isBusy={submission.isPending}
            isDisabled={selection.progress !== null}
            onPress={() => submission.run(goBack)}
          />
        }
        onCancel={goBack}
      />
      {bannerMessage !== null && (
        <View className="px-gutter pb-2">
          <Banner tone="danger" message={bannerMessage} />
        </View>
      )}
    </>
  );

  return (
    <AccentScope accent={accent}>
      <ScrollScreen
        isModal
        gap={20}
        header={header}
        keyboardMargin={KEYBOARD_MARGIN}
        scrollRef={scrollView}
      >
        {form.wasCaptionRestored && <Banner tone="accent" message={t("editor.caption.restored")} />}
        <PhotoField
          photo={fields.photo}
          selection={selection}
          error={wasSubmitted && errors.photo ? getErrorMessage(errors.photo, t) : null}
          onCrop={(photo) => changeFields({ photo })}
        />
        <CaptionField
          profileId={fields.profileId}
          caption={fields.caption}
          onChange={(caption) => changeFields({ caption })}
        />
        <ProfileField
          profileId={fields.profileId}
          onChange={(profileId) => changeFields({ profileId })}
        />
        <TimeField
          time={scheduledAt}
          now={now}
          quickChoices={form.quickChoices}
          error={errors.time && getErrorMessage(errors.time, t)}
          onChange={(pickedTime) => changeFields({ pickedTime })}
        />
        {post && (
          <SavedPostActions
            post={post}
            hasChanges={form.hasChanges}
            onCopy={() => copyPost(post.id)}
            onDeleted={() => leaveEditor(leavePost)}
          />
        )}
        {/* A save cannot be cancelled, so leaving waits until it has ended. */}
        {!submission.isPending && guard.discardSheet}
      </ScrollScreen>
    </AccentScope>
  );
}
