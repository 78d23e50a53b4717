import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListsLoader } from "@/components/lists/ListsLoader";
import { SnapshotBanners } from "@/components/lists/SnapshotBanners";
import { ScreenBody } from "@/components/lists/SnapshotStates";
import { Card } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { useCurrentTime } from "@/components/ui/useCurrentTime";
import type { Profile } from "@/lib/profiles/records";
import { useOwnerData } from "@/lib/storage/ownerScope";

import { FollowerTotal } from "./FollowerTotal";
import { ImportChart } from "./ImportChart";
import { MonthChart } from "./MonthChart";
import { RelationshipSplit } from "./RelationshipSplit";

function InsightsSkeleton(): ReactNode {
  return (
    <View className="flex-1 overflow-hidden px-gutter pt-3">
      <Skeleton>
        <SkeletonBlock className="h-3.5 w-20" />
        <SkeletonBlock className="mt-3 h-10 w-36" />
        <Card className="mt-12 h-56" />
        <Card className="mt-12 h-48" />
      </Skeleton>
    </View>
  );
}

export function InsightsScreen({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime("day");
  const importCounts = useOwnerData((data) => data.importCounts).filter(
    (record) => record.profileId === profile.id,
  );

  return (
    <Screen>
      <ScreenHeader hasBackButton title={t("insights.title")} subtitle={`@${profile.handle}`} />
      <ListsLoader profile={profile} skeleton={<InsightsSkeleton />}>
        {(lists, snapshot) => (
          <ScreenBody>
            <View className="gap-6 pt-1">
              <View>
                <FollowerTotal total={lists.followedBy.count} importCounts={importCounts} />
                <SnapshotBanners snapshot={snapshot} now={now} />
              </View>
              <RelationshipSplit profileId={profile.id} lists={lists} />
              <MonthChart lists={lists} snapshot={snapshot} />
              <ImportChart importCounts={importCounts} />
            </View>
          </ScreenBody>
        )}
      </ListsLoader>
    </Screen>
  );
}
