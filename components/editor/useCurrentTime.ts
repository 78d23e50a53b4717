import { useEffect, useState } from "react";

import { useServices } from "@/lib/services/ServicesContext";

const REFRESH_INTERVAL_MS = 15_000;

/** The time against which a form proposes and validates. Commands validate again when saving. */
export function useCurrentTime(): Date {
  const { clock, lifecycle } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const refreshTime = (): void => setNow(clock.now());
    const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const unsubscribe = lifecycle.onForeground(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, lifecycle]);

  return now;
}
