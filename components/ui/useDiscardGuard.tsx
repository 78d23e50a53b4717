import { usePreventRemove } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "./ConfirmSheet";

interface DiscardGuard {
  /** The screen must render this. */
  discardSheet: ReactNode;
  /** Call after saving or deleting, before navigating away. */
  allowLeaving(): void;
}

/** Asks before a back button or swipe closes a screen that has unsaved changes. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const { t } = useTranslation();
  const [isLeaving, setIsLeaving] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat(): void } | null>(null);
  const disablePrevention = usePreventRemove(hasChanges && !isLeaving, setBlockedNavigation);

  return {
    discardSheet: blockedNavigation && (
      <ConfirmSheet
        isDestructive
        title={t("common.discard.title")}
        message={t("common.discard.message")}
        confirmLabel={t("common.discard.confirm")}
        cancelLabel={t("common.discard.cancel")}
        onConfirm={() => {
          setIsLeaving(true);
          blockedNavigation.repeat();
        }}
        onClose={() => setBlockedNavigation(null)}
      />
    ),
    allowLeaving() {
      setIsLeaving(true);
      disablePrevention();
    },
  };
}
