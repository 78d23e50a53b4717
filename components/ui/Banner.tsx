import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

const APPEARANCES = {
  accent: { className: "border-accent-500/30 bg-accent-500/10", icon: "information-circle" },
  success: { className: "border-success/30 bg-success/10", icon: "checkmark-circle" },
  warning: { className: "border-warning/30 bg-warning/10", icon: "warning" },
  danger: { className: "border-danger/30 bg-danger/10", icon: "alert-circle" },
} as const;

export interface LabeledAction {
  label: string;
  onPress(): void;
}

interface BannerProps {
  tone: keyof typeof APPEARANCES;
  title?: string;
  message: string;
  icon?: IconName;
  action?: LabeledAction;
}

export function Banner({ tone, title, message, icon, action }: BannerProps): ReactNode {
  const appearance = APPEARANCES[tone];
  const isError = tone === "danger";
  useAnnouncement(isError ? (title ?? message) : null);

  return (
    <View
      role={isError ? "alert" : undefined}
      className={`flex-row gap-3 rounded-field border px-3.5 py-3 ${appearance.className}`}
    >
      <Icon name={icon ?? appearance.icon} size={18} tone={tone} />
      <View className="flex-1 gap-0.5">
        {title !== undefined && <Text variant="label">{title}</Text>}
        <Text variant="detail" tone={title === undefined ? "primary" : "secondary"}>
          {message}
        </Text>
        {action && (
          <Button variant="link" size="compact" className="-mb-3 -mt-1 self-start" {...action} />
        )}
      </View>
    </View>
  );
}
