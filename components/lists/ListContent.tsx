import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { useCurrentTime } from "@/components/ui/useCurrentTime";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import type { Profile } from "@/lib/profiles/records";
import { type ListView, selectVisibleRows } from "@/lib/relations/listView";
import type { ProfileLists } from "@/lib/relations/profileLists";
import type { Snapshot } from "@/lib/relations/records";
import { useListDecisions } from "@/lib/relations/useListDecisions";

import { EmptyListState } from "./EmptyListState";
import { ListSummary } from "./ListSummary";
import { ListToolbar } from "./ListToolbar";
import { PersonList } from "./PersonList";
import { SnapshotBanners } from "./SnapshotBanners";

interface ListContentProps {
  profile: Profile;
  snapshot: Snapshot;
  lists: ProfileLists;
  view: ListView;
  onChangeOptions(changes: Partial<ListView>): void;
}

/** The selected list, with its controls scrolling above the rows. */
export function ListContent({
  profile,
  snapshot,
  lists,
  view,
  onChangeOptions,
}: ListContentProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const now = useCurrentTime("day");
  const { keptHandles } = useListDecisions(profile.id, "nonFollowers");
  const visible = useMemo(
    () => selectVisibleRows(lists, view, keptHandles, now),
    [lists, view, keptHandles, now],
  );
  const controlProps = { profile, view, visible, onChangeOptions };

  return (
    <PersonList
      profile={profile}
      lists={lists}
      rows={visible.rows}
      viewKey={[profile.id, view.listName, view.order, view.query].join("/")}
      isFollowerList={view.listName === "followedBy"}
      dateMessageKey="lists.row.since"
      header={
        <View className="pt-3">
          <ListToolbar {...controlProps} />
          <SnapshotBanners snapshot={snapshot} now={now} />
          <ListSummary {...controlProps} />
        </View>
      }
      emptyState={<EmptyListState {...controlProps} />}
      footer={
        visible.isLimited && (
          <Button
            variant="secondary"
            className="mt-1.5"
            label={t("lists.showAll", { total: formatNumber(lists.followedBy.count) })}
            onPress={() => onChangeOptions({ showsAllFollowers: true })}
          />
        )
      }
    />
  );
}
