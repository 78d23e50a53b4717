import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { ApiError } from "@/lib/api/authApi";
import { getErrorMessage } from "@/lib/errors/getErrorMessage";

function describeWait(seconds: number, t: TFunction): string {
  if (seconds <= 60) {
    return t("auth.errors.waitSeconds", { count: Math.max(1, seconds) });
  }
  if (seconds <= 3600) {
    return t("auth.errors.waitMinutes", { count: Math.ceil(seconds / 60) });
  }
  return t("auth.errors.waitHours", { count: Math.ceil(seconds / 3600) });
}

interface ApiErrorBannerProps {
  error: Error;
  onRetry(): void;
}

/** Explains a failed request. A refusal concerns one field, so the caller shows it there. */
export function ApiErrorBanner({ error, onRetry }: ApiErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  const action = { label: t("common.tryAgain"), onPress: onRetry };

  if (!(error instanceof ApiError)) {
    return <Banner tone="danger" message={getErrorMessage(error, t)} />;
  }
  if (error.failure === "refused") {
    return null;
  }
  if (error.failure === "rate_limited") {
    return <Banner tone="danger" icon="time" message={describeWait(error.retryAfterSeconds, t)} />;
  }
  return <Banner tone="danger" message={t(`auth.errors.${error.failure}`)} action={action} />;
}
