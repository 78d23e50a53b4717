import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { ApiError, createAuthApi } from "@/lib/api/authApi";
import { useServices } from "@/lib/services/ServicesContext";

import { useCountdown } from "./useCountdown";

export interface CodeRequest {
  sendCode(email: string, onSent?: () => void): void;
  reset(): void;
  isPending: boolean;
  error: Error | null;
  /** Seconds until the server allows another code. */
  resendSeconds: number;
}

export function useCodeRequest(): CodeRequest {
  const { i18n } = useTranslation();
  const services = useServices();
  const countdown = useCountdown();
  const mutation = useMutation({
    mutationFn: (email: string) => createAuthApi(services).requestCode(email, i18n.language),
    onSuccess: countdown.start,
    onError: (error) => countdown.start(error instanceof ApiError ? error.retryAfterSeconds : 0),
  });

  return {
    sendCode: (email, onSent) => mutation.mutate(email, { onSuccess: onSent }),
    reset: mutation.reset,
    isPending: mutation.isPending,
    error: mutation.error,
    resendSeconds: countdown.remainingSeconds,
  };
}
