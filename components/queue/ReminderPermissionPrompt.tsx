import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { SheetIcon } from "@/components/ui/SheetIcon";
import { useOwnerScope } from "@/lib/storage/ownerScope";

import { useReminderPermissions } from "./useReminderPermissions";

/**
 * Explains and requests the permissions that reminders lack, once a post has been saved. Each
 * is asked at most once per launch; the Queue's banner offers it afterwards.
 */
export function ReminderPermissionPrompt(): ReactNode {
  const { t } = useTranslation();
  const { store } = useOwnerScope();
  const permissions = useReminderPermissions();
  const [hasSavedPost, setHasSavedPost] = useState(false);
  const [hasAskedForNotifications, setHasAskedForNotifications] = useState(false);
  const [hasAskedForExactAlarms, setHasAskedForExactAlarms] = useState(false);

  useEffect(
    () =>
      store.subscribe((data, previous) => {
        if (data.posts.length > previous.posts.length) {
          setHasSavedPost(true);
        }
      }),
    [store],
  );

  if (!hasSavedPost) {
    return null;
  }
  const { notificationStatus, canScheduleExactly } = permissions;
  if (notificationStatus === "undetermined" && !hasAskedForNotifications) {
    return (
      <ConfirmSheet
        key="notifications"
        illustration={<SheetIcon name="notifications" />}
        title={t("queue.permission.title")}
        message={t("queue.permission.message")}
        confirmLabel={t("queue.permission.allow")}
        cancelLabel={t("queue.permission.notNow")}
        onConfirm={permissions.requestNotifications}
        onClose={() => setHasAskedForNotifications(true)}
      />
    );
  }
  if (notificationStatus === "granted" && !canScheduleExactly && !hasAskedForExactAlarms) {
    return (
      <ConfirmSheet
        key="exactAlarms"
        illustration={<SheetIcon name="alarm" />}
        title={t("queue.permission.exactTitle")}
        message={t("queue.permission.exactMessage")}
        confirmLabel={t("common.openSystemSettings")}
        cancelLabel={t("queue.permission.notNow")}
        onConfirm={permissions.requestExactAlarms}
        onClose={() => setHasAskedForExactAlarms(true)}
      />
    );
  }
  return null;
}
