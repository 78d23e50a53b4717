import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAccent } from "@/components/ui/AccentScope";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import type { DateTimePickerProps } from "@/lib/services/photoServices";
import { useServices } from "@/lib/services/ServicesContext";

type DateTimeControlProps = Omit<
  DateTimePickerProps,
  "valueText" | "language" | "accentColor" | "children"
>;

/** Shows a date or a time, and opens the platform's picker for it. */
export function DateTimeControl(props: DateTimeControlProps): ReactNode {
  const { i18n } = useTranslation();
  const { DateTimePicker } = useServices();
  const { formatDate, formatTime } = useFormatter();
  const accent = useAccent();
  const valueText = props.mode === "date" ? formatDate(props.value) : formatTime(props.value);

  return (
    <DateTimePicker
      {...props}
      valueText={valueText}
      language={i18n.language}
      accentColor={accent[400]}
    >
      <View aria-hidden className="min-h-11 justify-center rounded-thumbnail bg-pressed px-3">
        <Text isNumeric variant="row">
          {valueText}
        </Text>
      </View>
    </DateTimePicker>
  );
}
