import { useRef, useState } from "react";

import { useShowError } from "./useShowError";

export interface Action<Parameters extends unknown[]> {
  run(...parameters: Parameters): void;
  isPending: boolean;
}

/**
 * Runs an asynchronous command for a tap. Taps are ignored while it is pending. The message of a
 * failure goes to `showErrorMessage`, or to a toast.
 */
export function useAction<Parameters extends unknown[]>(
  command: (...parameters: Parameters) => Promise<unknown>,
  showErrorMessage?: (message: string) => void,
): Action<Parameters> {
  const showError = useShowError(showErrorMessage);
  const [isPending, setIsPending] = useState(false);
  // State is stale for a second tap within the same frame.
  const isRunning = useRef(false);

  async function run(...parameters: Parameters): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsPending(true);
    try {
      await command(...parameters);
    } catch (error) {
      showError(error);
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}
