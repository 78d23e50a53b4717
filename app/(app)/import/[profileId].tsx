import type { ReactNode } from "react";

import { ProfileRoute } from "@/components/accounts/ProfileRoute";
import { ImportScreen } from "@/components/import/ImportScreen";

export default function ImportRoute(): ReactNode {
  return <ProfileRoute screen={ImportScreen} />;
}
