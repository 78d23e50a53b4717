import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Text } from "@/components/ui/Text";
import { useSessionStore } from "@/lib/auth/SessionContext";

import { CodeForm } from "./CodeForm";
import { EmailForm } from "./EmailForm";
import { SignInArtwork } from "./SignInArtwork";
import { useCodeRequest } from "./useCodeRequest";

/** Keeps the button and the resend link under the focused field above the keyboard. */
const KEYBOARD_MARGIN = 160;

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { startSession } = useSessionStore();
  const codeRequest = useCodeRequest();
  const [email, setEmail] = useState("");
  const [step, setStep] = useState<"email" | "code">("email");

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setStep("code");
  }

  function showEmailStep(): void {
    codeRequest.reset();
    setStep("email");
  }

  return (
    <ScrollScreen keyboardMargin={KEYBOARD_MARGIN}>
      <SignInArtwork />
      <View className="gap-3">
        <Text role="heading" variant="display">
          {t("common.appName")}
        </Text>
        <View className="h-[3px] w-12 rounded-full bg-accent-400" />
        <Text tone="secondary">{t("auth.purpose")}</Text>
      </View>
      {step === "email" ? (
        <EmailForm initialEmail={email} codeRequest={codeRequest} onContinue={showCodeStep} />
      ) : (
        <CodeForm
          email={email}
          codeRequest={codeRequest}
          onVerified={startSession}
          onChangeEmail={showEmailStep}
        />
      )}
    </ScrollScreen>
  );
}
