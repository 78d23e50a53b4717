import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Divider } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { SheetOption } from "@/components/ui/SheetOption";
import { type ListView, RECENT_FOLLOW_DAYS } from "@/lib/relations/listView";
import { SORT_ORDERS } from "@/lib/relations/rowSet";

export function getOptionsTitle({ listName }: ListView, t: TFunction): string {
  return listName === "nonFollowers"
    ? t("lists.options.sortAndFilterTitle")
    : t("lists.options.sortTitle");
}

interface ListOptionsSheetProps {
  view: ListView;
  onChangeOptions(changes: Partial<ListView>): void;
  onClose(): void;
}

export function ListOptionsSheet({
  view,
  onChangeOptions,
  onClose,
}: ListOptionsSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={getOptionsTitle(view, t)} onClose={onClose}>
      <View role="radiogroup" aria-label={t("lists.options.sortTitle")} className="gap-1">
        {SORT_ORDERS.map((order) => (
          <SheetOption
            key={order}
            role="radio"
            label={t(`lists.options.${order}`)}
            isSelected={order === view.order}
            onPress={() => {
              onChangeOptions({ order });
              onClose();
            }}
          />
        ))}
      </View>
      {view.listName === "nonFollowers" && (
        <>
          <Divider />
          <SheetOption
            role="checkbox"
            label={t("lists.options.hideKept")}
            isSelected={view.hidesKept}
            onPress={() => onChangeOptions({ hidesKept: !view.hidesKept })}
          />
          <SheetOption
            role="checkbox"
            label={t("lists.options.hideRecent", { days: RECENT_FOLLOW_DAYS })}
            isSelected={view.hidesRecentFollows}
            onPress={() => onChangeOptions({ hidesRecentFollows: !view.hidesRecentFollows })}
          />
        </>
      )}
      <Button variant="secondary" className="mt-1" label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
}
