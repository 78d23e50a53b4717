import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage, isExpectedError } from "@/lib/errors/getErrorMessage";
import { reportError } from "@/lib/errors/reportError";
import { useServices } from "@/lib/services/ServicesContext";

import { useShowToast } from "./Toast";

/** Returns a handler that passes an error's message to `showMessage`, or shows it as a toast. */
export function useShowError(showMessage?: (message: string) => void): (error: unknown) => void {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useShowToast();

  return useCallback(
    (error) => {
      if (!isExpectedError(error)) {
        reportError(error);
      }
      haptics.playFeedback("error");
      const message = getErrorMessage(error, t);
      if (showMessage) {
        showMessage(message);
      } else {
        showToast({ message, isError: true });
      }
    },
    [haptics, showMessage, showToast, t],
  );
}
