import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { SearchField } from "@/components/ui/SearchField";
import { useAction } from "@/components/ui/useAction";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import { shareCsv } from "@/lib/relations/csvExport";
import { useServices } from "@/lib/services/ServicesContext";

import type { ListControlProps } from "./listControlProps";
import { getOptionsTitle, ListOptionsSheet } from "./ListOptionsSheet";

export function ListToolbar({
  profile,
  view,
  visible,
  onChangeOptions,
}: ListControlProps): ReactNode {
  const { t } = useTranslation();
  const { dateLocale } = useFormatter();
  const services = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const csvExport = useAction(() =>
    shareCsv(services, {
      baseName: `rollcue-${profile.handle}-${view.listName}`,
      columnTitles: [t("lists.csv.handle"), t("lists.csv.since"), t("lists.csv.link")],
      dateLocale,
      rows: visible.rows,
    }),
  );

  return (
    <View className="-mr-2 flex-row items-center">
      <View className="mr-1.5 flex-1">
        <SearchField
          label={t("lists.searchLabel")}
          value={view.query}
          onChangeText={(query) => onChangeOptions({ query })}
        />
      </View>
      <IconButton
        variant="plain"
        icon={view.listName === "nonFollowers" ? "options-outline" : "swap-vertical"}
        label={getOptionsTitle(view, t)}
        onPress={() => setIsSheetOpen(true)}
      />
      <IconButton
        variant="plain"
        icon={csvExport.isPending ? "hourglass-outline" : "share-outline"}
        label={t("lists.csv.export")}
        isDisabled={visible.rows.length === 0 || csvExport.isPending}
        onPress={csvExport.run}
      />
      {isSheetOpen && (
        <ListOptionsSheet
          view={view}
          onChangeOptions={onChangeOptions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
