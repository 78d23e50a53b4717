import type { ReactNode } from "react";

import { EditAccountScreen } from "@/components/accounts/EditAccountScreen";
import { ProfileRoute } from "@/components/accounts/ProfileRoute";

export default function EditAccountRoute(): ReactNode {
  return <ProfileRoute screen={EditAccountScreen} />;
}
