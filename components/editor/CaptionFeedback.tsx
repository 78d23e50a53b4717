import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorText } from "@/components/ui/ErrorText";
import { Text } from "@/components/ui/Text";
import { getErrorMessage } from "@/lib/errors/getErrorMessage";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import { listHashtags, RECOMMENDED_HASHTAG_COUNT } from "@/lib/planning/hashtags";
import { MAX_CAPTION_LENGTH, validateCaption } from "@/lib/queue/postRules";

export function CaptionCounter({ caption }: { caption: string }): ReactNode {
  const { formatNumber } = useFormatter();
  return (
    <Text isNumeric variant="footnote" tone={validateCaption(caption) ? "danger" : "tertiary"}>
      {formatNumber(caption.length)} / {formatNumber(MAX_CAPTION_LENGTH)}
    </Text>
  );
}

/** The error for a caption that is too long, or else the warning for too many hashtags. */
export function CaptionNotice({ caption }: { caption: string }): ReactNode {
  const { t } = useTranslation();
  const error = validateCaption(caption);
  if (error !== null) {
    return <ErrorText message={getErrorMessage(error, t)} />;
  }
  const hashtagCount = listHashtags(caption).length;
  if (hashtagCount <= RECOMMENDED_HASHTAG_COUNT) {
    return null;
  }
  return (
    <Text accessibilityLiveRegion="polite" variant="detail" tone="warning">
      {t("editor.caption.hashtagWarning", { hashtagCount, limit: RECOMMENDED_HASHTAG_COUNT })}
    </Text>
  );
}
