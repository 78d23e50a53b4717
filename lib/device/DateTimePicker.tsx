import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform, Pressable } from "react-native";

import type { DateTimePickerProps } from "@/lib/services/photoServices";

import { locale } from "./system";

/** The system's compact control on iOS; on Android, a button that opens the system's dialog. */
export function DateTimePicker({
  label,
  valueText,
  language,
  accentColor,
  onChange,
  children,
  ...valueProps
}: DateTimePickerProps): ReactNode {
  const pickerProps = {
    ...valueProps,
    onValueChange: (_event: unknown, value: Date) => onChange(value),
  };

  if (Platform.OS === "ios") {
    return (
      <NativeDateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="compact"
        themeVariant="dark"
        accentColor={accentColor}
        // A locale would override the phone's choice of a 12-hour or 24-hour clock.
        locale={valueProps.mode === "date" ? language : undefined}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={valueText}
      onPress={() =>
        DateTimePickerAndroid.open({
          ...pickerProps,
          is24Hour: locale.uses24HourClock() ?? undefined,
        })
      }
      cssInterop={false}
      style={({ pressed }) => ({ opacity: pressed ? 0.7 : 1 })}
    >
      {children}
    </Pressable>
  );
}
