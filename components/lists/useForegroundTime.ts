import { useEffect, useState } from "react";

import { useServices } from "@/lib/services/ServicesContext";

/** The time of the mount or of the latest return to the app, for rules that count in days. */
export function useForegroundTime(): Date {
  const { clock, lifecycle } = useServices();
  const [time, setTime] = useState(() => clock.now());
  useEffect(() => lifecycle.onForeground(() => setTime(clock.now())), [clock, lifecycle]);
  return time;
}
