import { createElement, type ReactNode } from "react";

import type { DateTimePickerProps } from "@/lib/services/photoServices";

/**
 * A test selects a value with `fireEvent(screen.getByLabelText(label), "change", date)`. The host
 * component is named by a string, so that Node scripts can load the fakes without React Native.
 */
export function FakeDateTimePicker({ label, onChange, children }: DateTimePickerProps): ReactNode {
  return createElement("View", { "aria-label": label, onChange }, children);
}
