import { useEffect, useState } from "react";

import { reportError } from "@/lib/errors/reportError";

export type LoadState<Value> =
  { status: "loading" } | { status: "failed"; retry(): void } | { status: "ready"; value: Value };

const LOADING = { status: "loading" } as const;

/** Calls `load` again whenever its identity changes, and never returns an earlier call's value. */
export function useLoadedValue<Value>(load: () => Promise<Value>): LoadState<Value> {
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ load: unknown; state: LoadState<Value> } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    function retry(): void {
      setResult(null);
      setAttemptCount(attemptCount + 1);
    }
    load().then(
      (value) => isCurrent && setResult({ load, state: { status: "ready", value } }),
      (error: unknown) => {
        if (isCurrent) {
          reportError(error);
          setResult({ load, state: { status: "failed", retry } });
        }
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attemptCount]);

  return result?.load === load ? result.state : LOADING;
}
