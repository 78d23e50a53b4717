import type { ComponentType } from "react";

export interface DateTimePickerProps {
  value: Date;
  onChange(value: Date): void;
}

/** The capabilities that the post editor uses. */
export interface PhotoServices {
  DateTimePicker?: ComponentType<DateTimePickerProps>;
}
