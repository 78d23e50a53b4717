import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { SheetIcon } from "@/components/ui/SheetIcon";
import type { Profile } from "@/lib/profiles/records";
import type { ShareOutcome } from "@/lib/queue/sharePost";
import { getProfileUrl } from "@/lib/relations/profileLinks";
import { useServices } from "@/lib/services/ServicesContext";

import { ShareOutcomeList } from "./ShareOutcomeList";

interface MissingAppSheetProps {
  profile: Profile;
  outcome: ShareOutcome;
  onClose(): void;
}

export function MissingAppSheet({ profile, outcome, onClose }: MissingAppSheetProps): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  return (
    <ConfirmSheet
      illustration={<SheetIcon name="globe-outline" />}
      title={t("queue.noApp.title")}
      message={t("queue.noApp.message", { handle: profile.handle })}
      confirmLabel={t("queue.noApp.open")}
      cancelLabel={t("queue.noApp.skip")}
      onConfirm={() => links.openUrl(getProfileUrl(profile.handle))}
      onClose={onClose}
    >
      <ShareOutcomeList outcome={outcome} />
    </ConfirmSheet>
  );
}
