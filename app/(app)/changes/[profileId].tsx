import type { ReactNode } from "react";

import { ProfileRoute } from "@/components/accounts/ProfileRoute";
import { ChangesScreen } from "@/components/insights/ChangesScreen";

export default function ChangesRoute(): ReactNode {
  return <ProfileRoute screen={ChangesScreen} />;
}
