import type { ReactNode } from "react";

import { ProfileRoute } from "@/components/accounts/ProfileRoute";
import { PostingTimesScreen } from "@/components/planning/PostingTimesScreen";

export default function PostingTimesRoute(): ReactNode {
  return <ProfileRoute screen={PostingTimesScreen} />;
}
