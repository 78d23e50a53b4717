import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import type { Profile } from "@/lib/profiles/records";
import type { QueuedPost } from "@/lib/queue/records";
import type { ShareOutcome } from "@/lib/queue/sharePost";

import { LaterButton } from "./LaterButton";
import { PostThumbnail } from "./PostThumbnail";
import { ShareOutcomeList } from "./ShareOutcomeList";
import { useMarkAsPosted } from "./useMarkAsPosted";

interface PostedQuestionSheetProps {
  post: QueuedPost;
  profile: Profile;
  /** Null when the question was restored after a restart. */
  outcome: ShareOutcome | null;
  onClose(): void;
}

export function PostedQuestionSheet({
  post,
  profile,
  outcome,
  onClose,
}: PostedQuestionSheetProps): ReactNode {
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const confirmation = useMarkAsPosted(post, profile, setErrorMessage);

  return (
    <Sheet
      illustration={<PostThumbnail post={post} className="h-20 w-16 rounded-thumbnail" />}
      title={t("queue.question.title")}
      message={t("queue.question.message", { handle: profile.handle })}
      onClose={onClose}
    >
      {outcome && <ShareOutcomeList outcome={outcome} />}
      {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
      <Button
        label={t("queue.question.yes")}
        isBusy={confirmation.isPending}
        onPress={confirmation.run}
      />
      <LaterButton post={post} onError={setErrorMessage} onReschedule={onClose} />
    </Sheet>
  );
}
