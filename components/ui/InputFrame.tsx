import { type ReactNode, useState } from "react";
import { Platform, TextInput, type TextInputProps, View } from "react-native";

import { COLORS, withOpacity } from "@/lib/theme/colors";

import { useAccent } from "./AccentScope";

export interface InputFrameProps extends Omit<TextInputProps, "className" | "style"> {
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

/** A text input whose border shows focus and validity. */
export function InputFrame({
  leading,
  trailing,
  isInvalid = false,
  onFocus,
  onBlur,
  ...inputProps
}: InputFrameProps): ReactNode {
  const accent = useAccent();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? "border-accent-400" : "border-border";

  return (
    <View
      className={`flex-row items-center gap-2 rounded-field border bg-card pl-4 ${isInvalid ? "border-danger" : validBorderClass}`}
    >
      {leading}
      <TextInput
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        placeholderTextColor={COLORS.tertiary}
        cursorColor={accent[400]}
        // iOS derives the highlight from this color; Android uses it as it is.
        selectionColor={withOpacity(accent[500], Platform.OS === "ios" ? 1 : 0.4)}
        selectionHandleColor={accent[400]}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        className={`min-w-0 flex-1 py-3 pl-0 pr-4 text-[16px] text-primary outline-none ${inputProps.multiline ? "max-h-48 min-h-28" : "min-h-12"}`}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
