import { useTranslation } from "react-i18next";

import { useFormatter } from "@/lib/i18n/FormatterContext";
import { useProfile } from "@/lib/profiles/useProfiles";
import { getCaptionStart, getPostTime, type PostStatus } from "@/lib/queue/postRules";
import type { QueuedPost } from "@/lib/queue/records";

/** The accessible name of a post's row or grid cell. */
export function usePostLabel(post: QueuedPost, status: PostStatus): string {
  const { t } = useTranslation();
  const { formatTime, formatWeekdayDate } = useFormatter();
  const profile = useProfile(post.profileId);
  const time = getPostTime(post);
  return [
    formatWeekdayDate(time),
    formatTime(time),
    t(`queue.status.${status}`),
    getCaptionStart(post.caption) || t("queue.noCaption"),
    `@${profile?.handle}`,
  ].join(", ");
}
