import { useEffect, useState } from "react";

import { useServices } from "@/lib/services/ServicesContext";

export interface Countdown {
  remainingSeconds: number;
  start(seconds: number): void;
}

/** Counts against the clock, because timers pause while the owner is in the mail app. */
export function useCountdown(): Countdown {
  const { clock } = useServices();
  const [deadline, setDeadline] = useState(0);
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.ceil((deadline - clock.now().getTime()) / 1000)));
    }, 250);
    return () => clearInterval(timer);
  }, [clock, deadline, isRunning]);

  return {
    remainingSeconds,
    start(seconds) {
      setDeadline(clock.now().getTime() + seconds * 1000);
      setRemainingSeconds(seconds);
    },
  };
}
