import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useAction } from "@/components/ui/useAction";

import { QueueBanner } from "./QueueBanner";
import { useReminderSynchronizer } from "./ReminderSynchronizerContext";
import { useReminderPermissions } from "./useReminderPermissions";

/** Names the most serious reason why a reminder could be missed, if there is one. */
export function ReminderBanner(): ReactNode {
  const { t } = useTranslation();
  const synchronizer = useReminderSynchronizer();
  const hasFailed = useStore(synchronizer, (status) => status.hasFailed);
  const permissions = useReminderPermissions();
  const notificationRequest = useAction(permissions.requestNotifications);
  const exactAlarmRequest = useAction(permissions.requestExactAlarms);
  const { notificationStatus } = permissions;

  if (notificationStatus === "denied" || notificationStatus === "undetermined") {
    const label = t(
      notificationStatus === "denied" ? "common.openSystemSettings" : "queue.permission.allow",
    );
    return (
      <QueueBanner
        tone="warning"
        icon="notifications-off"
        title={t("queue.banners.notificationsOff")}
        message={t("queue.banners.inAppOnly")}
        action={{ label, onPress: notificationRequest.run }}
      />
    );
  }
  if (hasFailed) {
    return (
      <QueueBanner
        tone="warning"
        message={t("queue.banners.failed")}
        action={{ label: t("common.tryAgain"), onPress: synchronizer.synchronize }}
      />
    );
  }
  if (!permissions.canScheduleExactly) {
    return (
      <QueueBanner
        tone="accent"
        icon="alarm"
        message={t("queue.banners.inexact")}
        action={{ label: t("common.openSystemSettings"), onPress: exactAlarmRequest.run }}
      />
    );
  }
  return null;
}
