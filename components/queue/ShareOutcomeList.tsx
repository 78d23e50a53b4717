import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { useAction } from "@/components/ui/useAction";
import type { ShareOutcome } from "@/lib/queue/sharePost";
import { useServices } from "@/lib/services/ServicesContext";

function ResultIcon({ isSuccess }: { isSuccess: boolean }): ReactNode {
  return isSuccess ? (
    <Icon name="checkmark-circle" tone="success" />
  ) : (
    <Icon name="warning" tone="warning" />
  );
}

/** What Post Now did and did not manage to do. */
export function ShareOutcomeList({
  outcome: { caption, photo },
}: {
  outcome: ShareOutcome;
}): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const settingsLink = useAction(() => links.openSystemSettings());
  const isDenied = photo === "denied";

  return (
    <RowGroup>
      {caption !== "empty" && (
        <Row
          title={t(`queue.outcome.caption.${caption}`)}
          trailing={<ResultIcon isSuccess={caption === "copied"} />}
        />
      )}
      <Row
        title={t(photo === "saved" ? "queue.outcome.photo.saved" : "queue.outcome.photo.failed")}
        description={isDenied ? t("queue.outcome.photo.denied") : undefined}
        trailing={<ResultIcon isSuccess={photo === "saved"} />}
        onPress={isDenied ? settingsLink.run : undefined}
      />
    </RowGroup>
  );
}
