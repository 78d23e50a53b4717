import { type ComponentRef, type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";

const MAX_BAR_HEIGHT = 80;
/** Keeps a bar of zero visible. */
const MIN_BAR_HEIGHT = 3;
/** A chart with fewer bars shows outlines for those still to come. */
const MIN_COLUMN_COUNT = 5;

export interface ChartBar {
  /** The full name of the period, for the readout and for screen readers. */
  name: string;
  /** Up to two short lines under the bar. */
  axisLabel: string;
  followerCount: number;
}

/** Bars from oldest to newest, scrolled to the newest. A tap shows a bar's value. */
export function FollowerChart({ bars }: { bars: readonly ChartBar[] }): ReactNode {
  const { t } = useTranslation();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [tappedIndex, setTappedIndex] = useState<number | null>(null);
  const selectedBar = bars[tappedIndex ?? bars.length - 1];
  const maxCount = Math.max(1, ...bars.map((bar) => bar.followerCount));
  const outlineCount = Math.max(0, MIN_COLUMN_COUNT - bars.length);
  const columnClasses = `min-w-11 gap-1.5 px-1.5 ${outlineCount > 0 ? "flex-1" : "grow"}`;
  const formatValue = (bar: ChartBar): string =>
    t("insights.followerCount", { count: bar.followerCount });

  return (
    <Card className="py-3.5">
      {selectedBar && (
        <View accessible aria-live="polite" className="px-4">
          <Text isNumeric variant="section">
            {formatValue(selectedBar)}
          </Text>
          <Text variant="detail" tone="tertiary">
            {selectedBar.name}
          </Text>
        </View>
      )}
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 10, paddingTop: 12 }}
        onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      >
        {bars.map((bar, index) => (
          <Touchable
            key={index}
            role="radio"
            aria-checked={bar === selectedBar}
            aria-label={t("insights.barLabel", { name: bar.name, value: formatValue(bar) })}
            feedback="selection"
            className={columnClasses}
            onPress={() => setTappedIndex(index)}
          >
            <View className="justify-end" style={{ height: MAX_BAR_HEIGHT }}>
              <View
                className={`rounded-md ${bar === selectedBar ? "bg-accent-400" : "bg-accent-400/50"}`}
                style={{
                  height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * bar.followerCount) / maxCount),
                }}
              />
            </View>
            <Text
              variant="footnote"
              tone={bar === selectedBar ? "primary" : "tertiary"}
              className="text-center"
            >
              {bar.axisLabel}
            </Text>
          </Touchable>
        ))}
        {Array.from({ length: outlineCount }, (_, index) => (
          <View key={index} className={columnClasses}>
            <View
              className="rounded-md border border-dashed border-white/[0.14]"
              style={{ height: MAX_BAR_HEIGHT }}
            />
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}
