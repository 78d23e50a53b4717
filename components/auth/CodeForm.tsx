import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ErrorText } from "@/components/ui/ErrorText";
import { Text } from "@/components/ui/Text";
import { createAuthApi, hasFailure } from "@/lib/api/authApi";
import type { Session } from "@/lib/api/types";
import { CODE_LENGTH } from "@/lib/auth/credentials";
import { useServices } from "@/lib/services/ServicesContext";

import { ApiErrorBanner } from "./ApiErrorBanner";
import { CodeInput } from "./CodeInput";
import type { CodeRequest } from "./useCodeRequest";

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

interface CodeFormProps {
  email: string;
  codeRequest: CodeRequest;
  onVerified(session: Session): Promise<void>;
  /** Offers "Use a different e-mail". */
  onChangeEmail?(): void;
}

export function CodeForm({
  email,
  codeRequest,
  onVerified,
  onChangeEmail,
}: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [code, setCode] = useState("");
  const verification = useMutation({
    mutationFn: async (enteredCode: string) =>
      onVerified(await createAuthApi(services).verifyCode(email, enteredCode)),
    onSuccess: () => services.haptics.playFeedback("success"),
    onError(error) {
      services.haptics.playFeedback("error");
      if (hasFailure(error, "refused")) {
        setCode("");
      }
    },
  });
  const isRejected = hasFailure(verification.error, "refused");
  const { resendSeconds } = codeRequest;

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === CODE_LENGTH) {
      verification.mutate(nextCode);
    }
  }

  function submitCode(): void {
    verification.mutate(code);
  }

  function resendCode(): void {
    codeRequest.sendCode(email, () => changeCode(""));
    verification.reset();
  }

  return (
    <View className="gap-4">
      <View className="gap-1">
        <Text variant="overline" tone="tertiary">
          {t("auth.codeTitle")}
        </Text>
        <Text tone="secondary">{t("auth.codeSentTo", { email })}</Text>
      </View>
      <CodeInput code={code} isRejected={isRejected} onChangeCode={changeCode} />
      {isRejected && <ErrorText message={t("auth.errors.invalidCode")} />}
      {verification.error && <ApiErrorBanner error={verification.error} onRetry={submitCode} />}
      {codeRequest.error && <ApiErrorBanner error={codeRequest.error} onRetry={resendCode} />}
      <Button
        label={t("auth.verify")}
        isBusy={verification.isPending}
        isDisabled={code.length < CODE_LENGTH}
        onPress={submitCode}
      />
      <View className="flex-row flex-wrap justify-between gap-x-4">
        {onChangeEmail && (
          <Button
            variant="link"
            size="compact"
            label={t("auth.changeEmail")}
            isDisabled={verification.isPending}
            onPress={onChangeEmail}
          />
        )}
        <Button
          variant="link"
          size="compact"
          label={
            resendSeconds > 0
              ? t("auth.resendIn", { time: formatCountdown(resendSeconds) })
              : t("auth.resend")
          }
          isBusy={codeRequest.isPending}
          isDisabled={resendSeconds > 0}
          onPress={resendCode}
        />
      </View>
    </View>
  );
}
