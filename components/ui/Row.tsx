import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const ROW_CLASSES = "min-h-[52px] flex-row items-center gap-3 px-4 py-3";

interface RowProps {
  title: string;
  description?: string;
  value?: string;
  icon?: IconName;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

/** A row of a RowGroup. With `onPress` it is a button; without, a label and its value. */
export function Row({
  title,
  description,
  value,
  icon,
  trailing,
  isDestructive = false,
  onPress,
}: RowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} tone={isDestructive ? "danger" : "accent"} />}
      <View className="flex-1 gap-0.5">
        <Text tone={isDestructive ? "danger" : "primary"}>{title}</Text>
        {description !== undefined && (
          <Text variant="detail" tone="tertiary">
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text
          isNumeric
          variant={onPress ? "body" : "label"}
          tone={onPress ? "secondary" : "primary"}
          className="max-w-[55%] text-right"
        >
          {value}
        </Text>
      )}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={16} tone="tertiary" />)}
    </>
  );

  if (onPress === undefined) {
    return <View className={ROW_CLASSES}>{content}</View>;
  }
  return (
    <Touchable className={`active:bg-pressed ${ROW_CLASSES}`} onPress={onPress}>
      {content}
    </Touchable>
  );
}
