import type { ReactNode } from "react";

import { ProfileRoute } from "@/components/accounts/ProfileRoute";
import { HashtagSetsScreen } from "@/components/planning/HashtagSetsScreen";

export default function HashtagSetsRoute(): ReactNode {
  return <ProfileRoute screen={HashtagSetsScreen} />;
}
