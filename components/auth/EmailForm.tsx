import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { hasFailure } from "@/lib/api/authApi";
import { isPlausibleEmail, normalizeEmail } from "@/lib/auth/credentials";

import { ApiErrorBanner } from "./ApiErrorBanner";
import type { CodeRequest } from "./useCodeRequest";

interface EmailFormProps {
  initialEmail: string;
  codeRequest: CodeRequest;
  /** Called when a code was sent to `email`, or the owner already has one. */
  onContinue(email: string): void;
}

export function EmailForm({ initialEmail, codeRequest, onContinue }: EmailFormProps): ReactNode {
  const { t } = useTranslation();
  const [input, setInput] = useState(initialEmail);
  const [isMalformed, setIsMalformed] = useState(false);
  const email = normalizeEmail(input);
  const isInvalid = isMalformed || hasFailure(codeRequest.error, "refused");

  function changeInput(value: string): void {
    setInput(value);
    setIsMalformed(false);
    codeRequest.reset();
  }

  function submitEmail(): void {
    if (!isPlausibleEmail(email)) {
      setIsMalformed(true);
    } else if (!codeRequest.isPending) {
      codeRequest.sendCode(email, () => onContinue(email));
    }
  }

  function continueWithEarlierCode(): void {
    codeRequest.reset();
    onContinue(email);
  }

  return (
    <View className="gap-4">
      <TextField
        label={t("auth.emailLabel")}
        placeholder={t("auth.emailPlaceholder")}
        value={input}
        error={isInvalid ? t("auth.errors.invalidEmail") : null}
        readOnly={codeRequest.isPending}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={changeInput}
        onSubmitEditing={submitEmail}
      />
      {codeRequest.error && <ApiErrorBanner error={codeRequest.error} onRetry={submitEmail} />}
      <Button label={t("auth.sendCode")} isBusy={codeRequest.isPending} onPress={submitEmail} />
      {hasFailure(codeRequest.error, "rate_limited") ? (
        <Button
          variant="link"
          size="compact"
          label={t("auth.haveCode")}
          onPress={continueWithEarlierCode}
        />
      ) : (
        <Text variant="detail" tone="tertiary" className="text-center">
          {t("auth.privacyNote")}
        </Text>
      )}
    </View>
  );
}
