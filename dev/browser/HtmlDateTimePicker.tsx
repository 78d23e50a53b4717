import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import type { ReactNode } from "react";

import type { DateTimePickerProps } from "@/lib/services/photoServices";

const INPUT_PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

/** Shows the app's closed control under a transparent input, which opens the browser's picker. */
export function HtmlDateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  accentColor,
  onChange,
  children,
}: DateTimePickerProps): ReactNode {
  const pattern = INPUT_PATTERNS[mode];
  return (
    <div
      className="relative rounded-thumbnail has-[:focus-visible]:outline"
      style={{ outlineColor: accentColor }}
    >
      {children}
      <input
        type={mode}
        aria-label={label}
        value={format(value, pattern)}
        min={minimumDate && format(minimumDate, pattern)}
        max={maximumDate && format(maximumDate, pattern)}
        className="absolute inset-0 size-full cursor-pointer opacity-0 [color-scheme:dark]"
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => {
          const selection = parse(event.target.value, pattern, value);
          if (isValid(selection)) {
            onChange(selection);
          }
        }}
      />
    </div>
  );
}
