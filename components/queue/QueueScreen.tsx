import { router } from "expo-router";
import { memo, type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProfileSwitcher } from "@/components/accounts/ProfileSwitcher";
import { Chip } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { FilterTabs } from "@/components/ui/FilterTabs";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import type { Profile } from "@/lib/profiles/records";
import { useActiveProfile, useProfiles } from "@/lib/profiles/useProfiles";
import { filterPostsByStatus } from "@/lib/queue/postRules";
import { useOwnerData } from "@/lib/storage/ownerScope";

import { QueueBanner } from "./QueueBanner";
import { QueueCalendar } from "./QueueCalendar";
import { QueueEmptyState } from "./QueueEmptyState";
import { QueueGrid } from "./QueueGrid";
import { QueueHeader } from "./QueueHeader";
import { QueueList } from "./QueueList";
import { ReminderBanner } from "./ReminderBanner";
import { useQueueTime } from "./useQueueTime";

const VIEWS = ["list", "calendar", "grid"] as const;

type QueueView = (typeof VIEWS)[number];

const ProfileQueue = memo(function ProfileQueue({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const now = useQueueTime();
  const profileCount = useProfiles().length;
  const allPosts = useOwnerData((data) => data.posts);
  const [view, setView] = useState<QueueView>("list");
  const [isAllSelected, setIsAllSelected] = useState(false);

  // A grid previews one profile.
  const canShowAll = profileCount > 1 && view !== "grid";
  const isShowingAll = canShowAll && isAllSelected;
  const posts = useMemo(
    () => allPosts.filter((post) => isShowingAll || post.profileId === profile.id),
    [allPosts, isShowingAll, profile.id],
  );
  const hiddenDueCount =
    filterPostsByStatus(allPosts, "due", now).length -
    filterPostsByStatus(posts, "due", now).length;

  function showAllPosts(): void {
    setView("list");
    setIsAllSelected(true);
  }

  function renderContent(): ReactNode {
    const banners = (
      <>
        {allPosts.length > 0 && <ReminderBanner />}
        {hiddenDueCount > 0 && (
          <QueueBanner
            tone="warning"
            icon="notifications"
            message={t("queue.banners.dueElsewhere", { count: hiddenDueCount })}
            action={{ label: t("queue.banners.showAll"), onPress: showAllPosts }}
          />
        )}
      </>
    );
    if (view === "calendar") {
      return <QueueCalendar posts={posts} now={now} header={banners} />;
    }
    if (posts.length === 0) {
      return <QueueEmptyState header={banners} />;
    }
    // The key resets the scroll position when the filter changes.
    const key = isShowingAll ? "all" : profile.id;
    return view === "grid" ? (
      <QueueGrid key={key} posts={posts} now={now} />
    ) : (
      <QueueList key={key} posts={posts} now={now} header={banners} />
    );
  }

  return (
    <Screen>
      <QueueHeader
        profile={profile}
        scheduledCount={filterPostsByStatus(posts, "scheduled", now).length}
      />
      <ProfileSwitcher
        isActiveProfileSelected={!isShowingAll}
        onSelect={() => setIsAllSelected(false)}
        leading={
          canShowAll && (
            <Chip
              role="radio"
              label={t("queue.allProfiles")}
              accessibilityLabel={t("queue.allProfilesLabel")}
              isSelected={isShowingAll}
              onPress={() => setIsAllSelected(true)}
            />
          )
        }
      />
      <View className="pt-1">
        <FilterTabs<QueueView>
          tabs={VIEWS.map((value) => ({ value, label: t(`queue.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {renderContent()}
    </Screen>
  );
});

export function QueueScreen(): ReactNode {
  const { t } = useTranslation();
  // A switch on another tab shows that tab's result before this one rebuilds its list.
  const profile = useDeferredValue(useActiveProfile());
  if (profile !== undefined) {
    return <ProfileQueue profile={profile} />;
  }
  return (
    <ScrollScreen header={<ScreenHeader title={t("common.tabs.queue")} />}>
      <EmptyState
        icon="images-outline"
        title={t("queue.empty.title")}
        message={t("queue.empty.noProfileMessage")}
        action={{
          label: t("accounts.empty.action"),
          onPress: () => router.navigate("/accounts/new"),
        }}
      />
    </ScrollScreen>
  );
}
