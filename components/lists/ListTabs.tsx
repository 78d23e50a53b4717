import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FilterTabs } from "@/components/ui/FilterTabs";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import type { ProfileLists } from "@/lib/relations/profileLists";
import { LIST_NAMES, type ListName } from "@/lib/relations/snapshotLists";

interface ListTabsProps {
  listName: ListName;
  /** Absent while the lists load. */
  lists?: ProfileLists;
}

/** The selected tab is the route's `list` parameter, so other screens can link to a list. */
export const ListTabs = memo(function ListTabs({ listName, lists }: ListTabsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const tabs = LIST_NAMES.map((value) => ({
    value,
    label: t(`lists.names.${value}`),
    count: lists && formatNumber(lists[value].count),
  }));
  return (
    <View className="mt-1.5">
      <FilterTabs tabs={tabs} value={listName} onChange={(list) => router.setParams({ list })} />
    </View>
  );
});
