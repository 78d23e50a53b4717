import type { ReactNode } from "react";

import { ProfileRoute } from "@/components/accounts/ProfileRoute";
import { InsightsScreen } from "@/components/insights/InsightsScreen";

export default function InsightsRoute(): ReactNode {
  return <ProfileRoute screen={InsightsScreen} />;
}
