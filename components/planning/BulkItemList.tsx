import { type Dispatch, type ReactNode, type SetStateAction, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useShowToast } from "@/components/ui/Toast";
import { type BulkInput, type BulkItem, withItemAtIndex } from "@/lib/planning/bulkAdd";

import { BulkItemCard } from "./BulkItemCard";

interface BulkItemListProps extends BulkInput {
  now: Date;
  /** Set while saving, when a change would no longer reach the saved posts. */
  isLocked: boolean;
  setItems: Dispatch<SetStateAction<BulkItem[]>>;
}

export function BulkItemList({
  profileId,
  items,
  times,
  now,
  isLocked,
  setItems,
}: BulkItemListProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [activeItemId, setActiveItemId] = useState<string | null>(null);

  function changeItem(itemId: string, fields: Partial<BulkItem>): void {
    setItems((current) =>
      current.map((item) => (item.id === itemId ? { ...item, ...fields } : item)),
    );
  }

  function moveItem(item: BulkItem, index: number): void {
    setItems((current) => withItemAtIndex(current, item, index));
  }

  function removeItem(item: BulkItem, index: number): void {
    setItems((current) => current.filter(({ id }) => id !== item.id));
    showToast({
      message: t("planning.bulk.removed"),
      action: { label: t("common.undo"), onPress: () => moveItem(item, index) },
    });
  }

  return (
    <View className={`gap-2.5 ${isLocked ? "pointer-events-none opacity-60" : ""}`}>
      {items.map((item, index) => (
        <BulkItemCard
          key={item.id}
          item={item}
          index={index}
          isLast={index === items.length - 1}
          profileId={profileId}
          time={times[index]}
          now={now}
          isActive={item.id === activeItemId}
          onActivate={() => setActiveItemId(item.id)}
          onChange={(fields) => changeItem(item.id, fields)}
          onMove={(newIndex) => moveItem(item, newIndex)}
          onRemove={() => removeItem(item, index)}
        />
      ))}
    </View>
  );
}
