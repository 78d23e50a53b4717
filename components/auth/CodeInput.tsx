import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { Text } from "@/components/ui/Text";
import { CODE_LENGTH, extractCodeDigits } from "@/lib/auth/credentials";
import { COLORS, withOpacity } from "@/lib/theme/colors";

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];

interface CodeInputProps {
  code: string;
  isRejected: boolean;
  onChangeCode(code: string): void;
}

/** One invisible input covers the cells, so that paste and autofill work as in any field. */
export function CodeInput({ code, isRejected, onChangeCode }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (isRejected) {
      offset.set(withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, { duration: 55 }))));
    }
  }, [isRejected, offset]);

  function getCellClasses(index: number): string {
    if (isRejected) {
      return "border-danger bg-card";
    }
    return index === code.length ? "border-accent-400 bg-accent-500/10" : "border-border bg-card";
  }

  return (
    <Animated.View style={shakeStyle}>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`min-h-14 flex-1 items-center justify-center rounded-field border ${getCellClasses(index)}`}
          >
            <Text isNumeric variant="section">
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t("auth.codeLabel")}
        value={code}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance="dark"
        selectionColor="transparent"
        className="outline-none"
        // Android treats transparent black as no color, and would draw the digits in black.
        style={[StyleSheet.absoluteFill, { color: withOpacity(COLORS.white, 0) }]}
        onChangeText={(input) => onChangeCode(extractCodeDigits(input))}
      />
    </Animated.View>
  );
}
