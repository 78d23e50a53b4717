import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";

import { GUTTER } from "@/lib/theme/metrics";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** How much of the previous tab stays visible when the selected tab scrolls into view. */
const PREVIOUS_TAB_REVEAL = 96;

interface FilterTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string; count?: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** Underlined tabs that scroll horizontally. Spans the screen and applies the gutter itself. */
export function FilterTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: FilterTabsProps<Value>): ReactNode {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [tabOffsets, setTabOffsets] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = tabOffsets[value] ?? 0;

  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(0, selectedOffset - PREVIOUS_TAB_REVEAL) });
  }, [selectedOffset]);

  return (
    <View role="tablist" className="border-b border-white/[0.07]">
      <ScrollView
        ref={scrollView}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: 20, paddingHorizontal: GUTTER }}
      >
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              feedback="selection"
              onLayout={({ nativeEvent: { layout } }) =>
                setTabOffsets((offsets) => ({ ...offsets, [tab.value]: layout.x }))
              }
              onPress={() => onChange(tab.value)}
              className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 border-b-2 ${isSelected ? "border-accent-400" : "border-transparent"}`}
            >
              <Text variant="label" tone={isSelected ? "primary" : "tertiary"}>
                {tab.label}
              </Text>
              {tab.count !== undefined && (
                <Text isNumeric variant="footnote" tone={isSelected ? "accent" : "tertiary"}>
                  {tab.count}
                </Text>
              )}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
