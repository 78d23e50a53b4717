import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/lib/i18n/FormatterContext";

/** Returns a function that gives "Today", "Tomorrow" or "Fri, Jan 15". */
export function useDayLabel(now: Date): (time: Date) => string {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatter();
  return (time) => {
    const nearbyDays = [t("queue.today"), t("editor.time.tomorrow")];
    return nearbyDays[differenceInCalendarDays(time, now)] ?? formatWeekdayDate(time);
  };
}
