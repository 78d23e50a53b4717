import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AccentScope } from "@/components/ui/AccentScope";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useAction } from "@/components/ui/useAction";
import { useDiscardGuard } from "@/components/ui/useDiscardGuard";
import { getErrorMessage } from "@/lib/errors/getErrorMessage";
import { normalizeHandle } from "@/lib/profiles/handle";
import type { ProfileInput } from "@/lib/profiles/profileCommands";
import { MAX_LABEL_LENGTH, validateHandle } from "@/lib/profiles/profileRules";
import type { Profile } from "@/lib/profiles/records";

import { AccentPicker } from "./AccentPicker";

interface AccountFormProps<Result> {
  title: string;
  introduction?: string;
  submitLabel: string;
  initialInput: ProfileInput;
  /** The profiles whose handles are taken. */
  otherProfiles: readonly Profile[];
  onSave(input: ProfileInput): Promise<Result>;
  /** Navigates away. */
  onSaved(result: Result): void;
  /** Renders controls under the fields. Call `allowLeaving` before they navigate away. */
  renderExtras?(allowLeaving: () => void): ReactNode;
}

export function AccountForm<Result>({
  title,
  introduction,
  submitLabel,
  initialInput,
  otherProfiles,
  onSave,
  onSaved,
  renderExtras,
}: AccountFormProps<Result>): ReactNode {
  const { t } = useTranslation();
  const [input, setInput] = useState(initialInput);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { discardSheet, allowLeaving } = useDiscardGuard(
    JSON.stringify(input) !== JSON.stringify(initialInput),
  );
  const handle = normalizeHandle(input.handle);
  const handleError = validateHandle(handle, otherProfiles);
  const isErrorVisible = handleError !== null && (handle !== "" || wasSubmitted);

  const submission = useAction(async () => {
    setWasSubmitted(true);
    if (handleError === null) {
      const result = await onSave(input);
      allowLeaving();
      onSaved(result);
    }
  });

  return (
    <AccentScope accent={input.accent}>
      <ScrollScreen
        gap={20}
        header={<ScreenHeader hasBackButton title={title} />}
        footer={
          <Button label={submitLabel} isBusy={submission.isPending} onPress={submission.run} />
        }
      >
        <View className="items-center gap-4">
          <Avatar isFilled handle={handle} accent={input.accent} size={84} />
          {introduction !== undefined && (
            <Text tone="secondary" className="text-center">
              {introduction}
            </Text>
          )}
        </View>
        <TextField
          label={t("accounts.form.handle")}
          placeholder={t("accounts.form.handlePlaceholder")}
          hint={t("accounts.form.handleHint")}
          error={isErrorVisible ? getErrorMessage(handleError, t) : null}
          leading={<Text tone="tertiary">@</Text>}
          value={input.handle}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={(text) => setInput({ ...input, handle: text })}
          onBlur={() => setInput((current) => ({ ...current, handle }))}
        />
        <TextField
          label={t("accounts.form.label")}
          placeholder={t("accounts.form.labelPlaceholder")}
          value={input.label}
          maxLength={MAX_LABEL_LENGTH}
          enterKeyHint="done"
          onChangeText={(label) => setInput({ ...input, label })}
        />
        <AccentPicker value={input.accent} onChange={(accent) => setInput({ ...input, accent })} />
        {renderExtras?.(allowLeaving)}
        {discardSheet}
      </ScrollScreen>
    </AccentScope>
  );
}
