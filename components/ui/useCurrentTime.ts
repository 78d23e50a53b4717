import { useEffect, useState } from "react";

import { useServices } from "@/lib/services/ServicesContext";

const REFRESH_INTERVAL_MS = 15_000;

/**
 * The current time, refreshed on each return to the app. That suffices for rules that count in
 * days; with `precision` "minute" it is also refreshed while the app is open.
 */
export function useCurrentTime(precision: "day" | "minute"): Date {
  const { clock, lifecycle } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => lifecycle.onForeground(() => setNow(clock.now())), [clock, lifecycle]);

  useEffect(() => {
    if (precision === "minute") {
      const timer = setInterval(() => setNow(clock.now()), REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [clock, precision]);

  return now;
}
