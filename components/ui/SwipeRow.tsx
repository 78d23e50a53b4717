import type { ReactNode } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import type { LabeledAction } from "./Banner";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SwipeRowProps {
  /** Hidden from screen readers: the row repeats it as an accessibility action. */
  removeAction: LabeledAction;
  children: ReactNode;
}

/** Reveals a destructive action when the row is swiped to the left. */
export function SwipeRow({ removeAction, children }: SwipeRowProps): ReactNode {
  return (
    <Swipeable
      friction={1.5}
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable
          aria-hidden
          tabIndex={-1}
          className="min-w-[76px] items-center justify-center gap-1 pl-2"
          onPress={() => {
            swipeable.close();
            removeAction.onPress();
          }}
        >
          <View className="size-10 items-center justify-center rounded-full bg-danger">
            <Icon name="trash" size={18} tone="inverse" />
          </View>
          <Text variant="badge" tone="danger">
            {removeAction.label}
          </Text>
        </Touchable>
      )}
    >
      {children}
    </Swipeable>
  );
}
