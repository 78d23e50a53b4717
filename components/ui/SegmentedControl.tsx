import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-field bg-card">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            feedback="selection"
            onPress={() => onChange(option.value)}
            className={`min-h-11 flex-1 items-center justify-center rounded-field border-[3px] border-card px-1 ${isSelected ? "bg-border" : ""}`}
          >
            <Text variant="label" tone={isSelected ? "primary" : "tertiary"} numberOfLines={1}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
