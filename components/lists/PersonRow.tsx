import { fromUnixTime } from "date-fns";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/lib/i18n/FormatterContext";

export const PERSON_ROW_CLASSES = "mb-2.5 flex-row items-center gap-3 px-3.5 py-3";

const MARK_TONES = {
  follow: "accent",
  unfollow: "accent",
  kept: "success",
  unavailable: "secondary",
} as const;

export interface PersonRowProps {
  handle: string;
  since: number | null;
  dateMessageKey: "lists.row.since" | "insights.changes.followedOn";
  action: "follow" | "unfollow" | "following";
  mark: keyof typeof MARK_TONES | undefined;
  hasAvatar: boolean;
  onSelect(handle: string): void;
}

export const PersonRow = memo(function PersonRow({
  handle,
  since,
  dateMessageKey,
  action,
  mark,
  hasAvatar,
  onSelect,
}: PersonRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const actionLabel = t(`lists.row.${action}`);

  return (
    <Card className={PERSON_ROW_CLASSES}>
      {hasAvatar && <Avatar handle={handle} />}
      <View className="flex-1 gap-0.5">
        <Text variant="row">{handle}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="detail" tone="tertiary" className="shrink">
            {since === null
              ? t("lists.row.noDate")
              : t(dateMessageKey, { date: formatDate(fromUnixTime(since)) })}
          </Text>
          {mark && <Badge tone={MARK_TONES[mark]} label={t(`lists.marks.${mark}`)} />}
        </View>
      </View>
      <Button
        size="compact"
        variant={action === "follow" ? "primary" : "outlined"}
        className="max-w-[45%]"
        label={actionLabel}
        accessibilityLabel={t("lists.row.actionLabel", { action: actionLabel, handle })}
        onPress={() => onSelect(handle)}
      />
    </Card>
  );
});
