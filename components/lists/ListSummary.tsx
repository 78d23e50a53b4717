import { router } from "expo-router";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { normalizeHandle } from "@/lib/profiles/handle";
import { RECENT_FOLLOWER_COUNT } from "@/lib/relations/listView";
import { REVIEW_LIST_NAMES } from "@/lib/relations/records";

import type { ListControlProps } from "./listControlProps";

function getSummary({ view, visible }: ListControlProps, t: TFunction): string {
  if (visible.hiddenCount > 0) {
    return t("lists.hiddenCount", { count: visible.hiddenCount });
  }
  if (normalizeHandle(view.query) !== "") {
    return t("lists.resultCount", { count: visible.rows.length });
  }
  return visible.isLimited
    ? t("lists.recentFollowers", { limit: RECENT_FOLLOWER_COUNT })
    : t(`lists.descriptions.${view.listName}`);
}

/** Says what the rows are, and starts a review of a one-sided list. */
export function ListSummary(props: ListControlProps): ReactNode {
  const { t } = useTranslation();
  const { profile, view, visible } = props;
  const canReview = REVIEW_LIST_NAMES.some((name) => name === view.listName) && view.query === "";

  function openReview(): void {
    const params = { list: view.listName, hideRecent: String(view.hidesRecentFollows) };
    router.navigate({ pathname: `/review/${profile.id}`, params });
  }

  if (visible.rows.length === 0) {
    return null;
  }
  return (
    <View className="min-h-12 flex-row items-center gap-3">
      <Text
        accessibilityLiveRegion="polite"
        variant="detail"
        tone="tertiary"
        className="flex-1 py-2.5"
      >
        {getSummary(props, t)}
      </Text>
      {canReview && (
        <Button
          variant="link"
          size="compact"
          icon="albums-outline"
          label={t("insights.review.action")}
          onPress={openReview}
        />
      )}
    </View>
  );
}
