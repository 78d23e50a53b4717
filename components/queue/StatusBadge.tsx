import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/Badge";
import type { PostStatus } from "@/lib/queue/postRules";

const TONES = { due: "warning", scheduled: "secondary", posted: "success" } as const;

export function StatusBadge({ status }: { status: PostStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`queue.status.${status}`)} />;
}
