import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import type { SnapshotDiff } from "@/lib/relations/records";

const TABS = [
  { kind: "gained", sign: "+", tone: "success" },
  { kind: "lost", sign: "−", tone: "warning" },
] as const;

export type ChangeKind = (typeof TABS)[number]["kind"];

interface ChangeTabsProps {
  diff: SnapshotDiff;
  kind: ChangeKind;
  onChange(kind: ChangeKind): void;
}

export function ChangeTabs({ diff, kind, onChange }: ChangeTabsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <View role="tablist" className="flex-row gap-2.5">
      {TABS.map((tab) => {
        const isSelected = tab.kind === kind;
        const { count } = diff[tab.kind];
        return (
          <Touchable
            key={tab.kind}
            role="tab"
            aria-selected={isSelected}
            feedback="selection"
            className="flex-1"
            onPress={() => onChange(tab.kind)}
          >
            <Card isHighlighted={isSelected} className="grow gap-0.5 px-3.5 py-3">
              <Text
                isNumeric
                adjustsFontSizeToFit
                numberOfLines={1}
                variant="title"
                tone={tab.tone}
              >
                {count > 0 && tab.sign}
                {formatNumber(count)}
              </Text>
              <Text variant="detail" tone={isSelected ? "primary" : "tertiary"}>
                {t(`insights.changes.${tab.kind}`)}
              </Text>
            </Card>
          </Touchable>
        );
      })}
    </View>
  );
}
