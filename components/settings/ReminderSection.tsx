import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { useReminderPermissions } from "@/components/queue/useReminderPermissions";
import { Badge } from "@/components/ui/Badge";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useAction } from "@/components/ui/useAction";
import { useServices } from "@/lib/services/ServicesContext";

interface PermissionRowProps {
  icon: IconName;
  title: string;
  /** Null until the status has been read. */
  isGranted: boolean | null;
  /** Shown while the permission is missing. */
  consequence: string;
  requestPermission(): Promise<void>;
}

/** Requests a missing permission. For a granted one, it opens the system settings. */
function PermissionRow({
  icon,
  title,
  isGranted,
  consequence,
  requestPermission,
}: PermissionRowProps): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const change = useAction(isGranted ? links.openSystemSettings : requestPermission);

  return (
    <Row
      icon={icon}
      title={title}
      description={isGranted === false ? consequence : undefined}
      trailing={
        <View className="flex-row items-center gap-2">
          {isGranted !== null && (
            <Badge
              label={t(isGranted ? "settings.reminders.on" : "settings.reminders.off")}
              tone={isGranted ? "success" : "warning"}
            />
          )}
          <Icon name="open-outline" size={16} tone="tertiary" />
        </View>
      }
      onPress={change.run}
    />
  );
}

export function ReminderSection(): ReactNode {
  const { t } = useTranslation();
  const { notificationStatus, canScheduleExactly, requestNotifications, requestExactAlarms } =
    useReminderPermissions();
  const isLoaded = notificationStatus !== null;

  return (
    <Section title={t("settings.sections.reminders")}>
      <RowGroup>
        <PermissionRow
          icon="notifications-outline"
          title={t("settings.reminders.notifications")}
          isGranted={isLoaded ? notificationStatus === "granted" : null}
          consequence={t("settings.reminders.notificationsOff")}
          requestPermission={requestNotifications}
        />
        {/* iOS has no such permission: its reminders are always exact. */}
        {Platform.OS !== "ios" && (
          <PermissionRow
            icon="alarm-outline"
            title={t("settings.reminders.exactAlarms")}
            isGranted={isLoaded ? canScheduleExactly : null}
            consequence={t("settings.reminders.exactAlarmsOff")}
            requestPermission={requestExactAlarms}
          />
        )}
      </RowGroup>
    </Section>
  );
}
