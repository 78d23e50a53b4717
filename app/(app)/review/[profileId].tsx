import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ProfileRoute } from "@/components/accounts/ProfileRoute";
import { ReviewScreen } from "@/components/insights/ReviewScreen";
import type { Profile } from "@/lib/profiles/records";

function ProfileReview({ profile }: { profile: Profile }): ReactNode {
  const { list, hideRecent } = useLocalSearchParams<{ list?: string; hideRecent?: string }>();
  return (
    <ReviewScreen
      profile={profile}
      listName={list === "fans" ? "fans" : "nonFollowers"}
      hidesRecentFollows={hideRecent === "true"}
    />
  );
}

export default function ReviewRoute(): ReactNode {
  return <ProfileRoute screen={ProfileReview} />;
}
