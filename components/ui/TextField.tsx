import type { ReactNode } from "react";
import { View } from "react-native";

import { ErrorText } from "./ErrorText";
import { InputFrame, type InputFrameProps } from "./InputFrame";
import { Text } from "./Text";

interface TextFieldProps extends Omit<InputFrameProps, "isInvalid"> {
  label: string;
  /** Shown at the end of the label line, such as a character count. */
  labelAccessory?: ReactNode;
  hint?: string;
  /** Replaces the hint. */
  error?: string | null;
}

export function TextField({
  label,
  labelAccessory,
  hint,
  error,
  ...inputProps
}: TextFieldProps): ReactNode {
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" tone="secondary" className="shrink">
          {label}
        </Text>
        {labelAccessory}
      </View>
      <InputFrame aria-label={label} isInvalid={Boolean(error)} {...inputProps} />
      {error ? <ErrorText message={error} /> : null}
      {!error && hint ? (
        <Text variant="detail" tone="tertiary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
