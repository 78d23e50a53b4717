import type { ReactNode } from "react";
import { View } from "react-native";

import type { LabeledAction } from "./Banner";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: LabeledAction;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center py-8">
      <View className="mb-4 size-20 items-center justify-center rounded-full bg-accent-500/10">
        <Icon name={icon} size={38} tone="accent" />
      </View>
      <Text role="heading" variant="section" className="max-w-full text-center">
        {title}
      </Text>
      <Text tone="secondary" className="mt-1.5 w-full max-w-80 text-center">
        {message}
      </Text>
      {action && <Button className="mt-6 max-w-full" {...action} />}
    </View>
  );
}
