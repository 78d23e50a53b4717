import { router, useIsFocused } from "expo-router";
import { memo, type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { ProfileSwitcher } from "@/components/accounts/ProfileSwitcher";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import type { Profile } from "@/lib/profiles/records";
import { useActiveProfile } from "@/lib/profiles/useProfiles";
import { DEFAULT_LIST_OPTIONS } from "@/lib/relations/listView";
import type { ListName } from "@/lib/relations/snapshotLists";
import { useSnapshot } from "@/lib/relations/useProfileLists";

import { ListContent } from "./ListContent";
import { ListsHeaderActions } from "./ListsHeaderActions";
import { ListsLoader } from "./ListsLoader";
import { ListTabs } from "./ListTabs";
import { PersonListSkeleton } from "./PersonListSkeleton";

function ListsSkeleton({ listName }: { listName: ListName }): ReactNode {
  return (
    <>
      <ListTabs listName={listName} />
      <PersonListSkeleton hasToolbar />
    </>
  );
}

const ListsHeader = memo(function ListsHeader({ profileId }: { profileId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormatter();
  const snapshot = useSnapshot(profileId);
  return (
    <>
      <ScreenHeader
        title={t("common.tabs.lists")}
        subtitle={snapshot && t("lists.importedOn", { date: formatDayMonth(snapshot.importedAt) })}
        actions={snapshot && <ListsHeaderActions profileId={profileId} />}
      />
      <ProfileSwitcher />
    </>
  );
});

function ProfileListsScreen({
  profile,
  listName,
}: {
  profile: Profile;
  listName: ListName;
}): ReactNode {
  const [options, setOptions] = useState(DEFAULT_LIST_OPTIONS);
  const view = useMemo(() => ({ ...options, listName }), [options, listName]);

  return (
    <Screen>
      <ListsHeader profileId={profile.id} />
      <ListsLoader profile={profile} skeleton={<ListsSkeleton listName={listName} />}>
        {(lists, snapshot) => (
          <>
            <ListTabs listName={listName} lists={lists} />
            <ListContent
              profile={profile}
              snapshot={snapshot}
              lists={lists}
              view={view}
              onChangeOptions={(changes) => setOptions((current) => ({ ...current, ...changes }))}
            />
          </>
        )}
      </ListsLoader>
    </Screen>
  );
}

export function ListsScreen({ listName }: { listName: ListName }): ReactNode {
  const { t } = useTranslation();
  const profile = useActiveProfile();
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) {
    setHasBeenFocused(true);
  }

  // The native tabs of iOS mount every screen at launch, which must not read a snapshot.
  if (!hasBeenFocused) {
    return <Screen>{null}</Screen>;
  }
  if (profile !== undefined) {
    return <ProfileListsScreen profile={profile} listName={listName} />;
  }
  return (
    <ScrollScreen header={<ScreenHeader title={t("common.tabs.lists")} />}>
      <EmptyState
        icon="people-outline"
        title={t("lists.empty.title")}
        message={t("accounts.empty.message")}
        action={{
          label: t("accounts.empty.action"),
          onPress: () => router.navigate("/accounts/new"),
        }}
      />
    </ScrollScreen>
  );
}
