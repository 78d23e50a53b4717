import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AccentScope } from "@/components/ui/AccentScope";
import { Avatar } from "@/components/ui/Avatar";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useShowToast } from "@/components/ui/Toast";
import { useAction } from "@/components/ui/useAction";
import { useShowError } from "@/components/ui/useShowError";
import { useProfile } from "@/lib/profiles/useProfiles";
import { confirmFollowQuestion, reportProfileUnavailable } from "@/lib/relations/followCommands";
import type { FollowQuestion } from "@/lib/relations/records";
import { useOwnerScope } from "@/lib/storage/ownerScope";

interface FollowQuestionSheetProps {
  question: FollowQuestion;
  hasUndoToast: boolean;
  onDismiss(): void;
}

export function FollowQuestionSheet({
  question,
  hasUndoToast,
  onDismiss,
}: FollowQuestionSheetProps): ReactNode {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const showToast = useShowToast();
  const showError = useShowError();
  const profile = useProfile(question.profileId);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { kind, targetHandle: handle } = question;

  const confirmation = useAction(async (profileHandle: string) => {
    const undoConfirmation = await confirmFollowQuestion(scope, question);
    scope.services.haptics.playFeedback("success");
    if (hasUndoToast) {
      showToast({
        message: t(`lists.question.${kind}Toast`, { handle, profile: profileHandle }),
        action: { label: t("common.undo"), onPress: () => undoConfirmation().catch(showError) },
      });
    }
  }, setErrorMessage);
  const unavailableReport = useAction(
    () => reportProfileUnavailable(scope, question),
    setErrorMessage,
  );

  if (profile === undefined) {
    return null;
  }
  return (
    <AccentScope accent={profile.accent} className="absolute">
      <Sheet
        illustration={<Avatar handle={handle} size={56} />}
        title={t(`lists.question.${kind}Title`, { handle })}
        message={t("lists.question.message", { handle: profile.handle })}
        onClose={onDismiss}
      >
        {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
        <Button
          label={t("lists.question.yes")}
          isBusy={confirmation.isPending}
          onPress={() => confirmation.run(profile.handle)}
        />
        <Button variant="secondary" label={t("lists.question.no")} onPress={onDismiss} />
        {question.reviewListName !== null && (
          <Button
            variant="link"
            size="compact"
            label={t("insights.review.unavailable")}
            onPress={unavailableReport.run}
          />
        )}
      </Sheet>
    </AccentScope>
  );
}
