import { type ReactNode, type Ref, useState } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";

import { GUTTER } from "@/lib/theme/metrics";

import { Screen, type ScreenProps, useBottomInset } from "./Screen";

interface ScrollScreenProps extends ScreenProps {
  /** Stays fixed above the content. */
  header?: ReactNode;
  /** Stays fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** The vertical distance between children, in points. */
  gap?: number;
  /** The distance kept between the focused field and the keyboard. The default fits a hint. */
  keyboardMargin?: number;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A screen whose content scrolls inside the gutter and stays clear of the keyboard. */
export function ScrollScreen({
  header,
  footer,
  gap = 24,
  keyboardMargin = 56,
  scrollRef,
  isModal,
  children,
}: ScrollScreenProps): ReactNode {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen isModal={isModal}>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={keyboardMargin + (footer ? footerHeight : 0)}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          gap,
          paddingHorizontal: GUTTER,
          paddingTop: 8,
          paddingBottom: 24 + (footer ? 0 : bottomInset),
        }}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            className="gap-2 border-t border-white/[0.07] bg-backgroundBottom px-gutter pt-3"
            style={{ paddingBottom: bottomInset + 12 }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}
