import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { CaptionNotice } from "@/components/editor/CaptionFeedback";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { useAction } from "@/components/ui/useAction";
import { getErrorMessage } from "@/lib/errors/getErrorMessage";
import { saveHashtagSet } from "@/lib/planning/hashtagSetCommands";
import {
  MAX_SET_NAME_LENGTH,
  parseSetHashtags,
  validateSetHashtags,
  validateSetName,
} from "@/lib/planning/hashtagSetRules";
import type { HashtagSet } from "@/lib/planning/records";
import { useHashtagSets } from "@/lib/planning/usePlanning";
import { useOwnerScope } from "@/lib/storage/ownerScope";

interface HashtagSetSheetProps {
  profileId: string;
  /** The set that is edited. Without it, the sheet adds one. */
  set?: HashtagSet;
  initialHashtags?: readonly string[];
  onClose(): void;
}

export function HashtagSetSheet({
  profileId,
  set,
  initialHashtags = set?.hashtags ?? [],
  onClose,
}: HashtagSetSheetProps): ReactNode {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const [initialInput] = useState(() => ({
    id: set?.id ?? scope.services.createId(),
    profileId,
    name: set?.name ?? "",
    hashtagText: initialHashtags.join(" "),
  }));
  const [input, setInput] = useState(initialInput);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const otherSets = useHashtagSets(profileId).filter(({ id }) => id !== input.id);
  const nameError = validateSetName(input.name, otherSets);
  const hashtagsError = validateSetHashtags(input.hashtagText);
  const hasChanges = JSON.stringify(input) !== JSON.stringify(initialInput);

  const submission = useAction(async () => {
    setWasSubmitted(true);
    if (nameError === null && hashtagsError === null) {
      await saveHashtagSet(scope, input);
      onClose();
    }
  }, setFailureMessage);

  if (isDiscarding) {
    return (
      <ConfirmSheet
        isDestructive
        title={t("common.discard.title")}
        message={t("common.discard.message")}
        confirmLabel={t("common.discard.confirm")}
        cancelLabel={t("common.discard.cancel")}
        onConfirm={onClose}
        onClose={() => setIsDiscarding(false)}
      />
    );
  }
  return (
    <Sheet
      title={t(set ? "planning.hashtags.edit" : "planning.hashtags.add")}
      onClose={hasChanges ? () => setIsDiscarding(true) : onClose}
    >
      <TextField
        label={t("planning.hashtags.name")}
        placeholder={t("planning.hashtags.namePlaceholder")}
        value={input.name}
        maxLength={MAX_SET_NAME_LENGTH}
        error={wasSubmitted && nameError ? getErrorMessage(nameError, t) : null}
        onChangeText={(name) => setInput({ ...input, name })}
      />
      <TextField
        multiline
        label={t("planning.hashtags.hashtags")}
        hint={t("planning.hashtags.hashtagsHint")}
        value={input.hashtagText}
        autoCapitalize="none"
        autoCorrect={false}
        error={wasSubmitted && hashtagsError ? getErrorMessage(hashtagsError, t) : null}
        onChangeText={(hashtagText) => setInput({ ...input, hashtagText })}
      />
      <CaptionNotice caption={parseSetHashtags(input.hashtagText).join(" ")} />
      {failureMessage !== null && <Banner tone="danger" message={failureMessage} />}
      <Button
        className="mt-1.5"
        label={t("planning.hashtags.save")}
        isBusy={submission.isPending}
        onPress={submission.run}
      />
    </Sheet>
  );
}
