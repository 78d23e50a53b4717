import { type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListsLoader } from "@/components/lists/ListsLoader";
import { PersonList } from "@/components/lists/PersonList";
import { PersonListSkeleton } from "@/components/lists/PersonListSkeleton";
import { openImport, ScreenBody, UnreadableState } from "@/components/lists/SnapshotStates";
import { Banner } from "@/components/ui/Banner";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Text } from "@/components/ui/Text";
import { createTimeSlicer } from "@/lib/async/timeSlicer";
import { useLoadedValue } from "@/lib/async/useLoadedValue";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import type { Profile } from "@/lib/profiles/records";
import type { ProfileLists } from "@/lib/relations/profileLists";
import type { SnapshotDiff, StoredList } from "@/lib/relations/records";
import { createRowSet, type OrderedRows, orderRows } from "@/lib/relations/rowSet";
import { findSnapshotDiff } from "@/lib/relations/snapshotRules";
import { readStoredList } from "@/lib/relations/storedList";
import { useOwnerData, useOwnerScope } from "@/lib/storage/ownerScope";

import { type ChangeKind, ChangeTabs } from "./ChangeTabs";

interface ChangeListProps {
  profile: Profile;
  diff: SnapshotDiff;
  lists: ProfileLists;
}

function ChangeList({ profile, diff, lists }: ChangeListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { store } = useOwnerScope();
  const [kind, setKind] = useState<ChangeKind>(diff.lost.count > 0 ? "lost" : "gained");
  const changes = useLoadedValue(
    useCallback(async () => {
      const slicer = createTimeSlicer();
      const readRows = async (list: StoredList): Promise<OrderedRows> =>
        orderRows(createRowSet(await readStoredList(store.readBlob, list, slicer)), "newest");
      return { gained: await readRows(diff.gained), lost: await readRows(diff.lost) };
    }, [store, diff]),
  );

  if (changes.status === "loading") {
    return <PersonListSkeleton />;
  }
  if (changes.status === "failed") {
    return <UnreadableState profileId={profile.id} onRetry={changes.retry} />;
  }
  return (
    <PersonList
      profile={profile}
      lists={lists}
      rows={changes.value[kind]}
      viewKey={kind}
      isFollowerList={kind === "gained"}
      dateMessageKey="insights.changes.followedOn"
      header={
        <View className="gap-3 pb-3.5 pt-2">
          <Text variant="overline" tone="tertiary">
            {formatDate(diff.startsAt)} – {formatDate(diff.endsAt)}
          </Text>
          <ChangeTabs diff={diff} kind={kind} onChange={setKind} />
          {diff.hasPartialDateRange && (
            <Banner tone="warning" message={t("insights.changes.partialRange")} />
          )}
          {diff[kind].count > 0 && (
            <Text variant="detail" tone="tertiary">
              {t(`insights.changes.${kind}Note`)}
            </Text>
          )}
        </View>
      }
      emptyState={
        <EmptyState
          icon="people-outline"
          title={t(`insights.changes.none.${kind}`)}
          message={t("insights.changes.none.message")}
        />
      }
    />
  );
}

export function ChangesScreen({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const diff = useOwnerData((data) => findSnapshotDiff(data, profile.id));

  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={t("insights.changes.title")}
        subtitle={`@${profile.handle}`}
      />
      {diff ? (
        <ListsLoader profile={profile} skeleton={<PersonListSkeleton />}>
          {(lists) => <ChangeList profile={profile} diff={diff} lists={lists} />}
        </ListsLoader>
      ) : (
        <ScreenBody>
          <EmptyState
            icon="time-outline"
            title={t("insights.changes.emptyTitle")}
            message={t("insights.changes.emptyMessage")}
            action={{ label: t("lists.importAgain"), onPress: () => openImport(profile.id) }}
          />
        </ScreenBody>
      )}
    </Screen>
  );
}
