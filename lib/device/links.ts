import { canOpenURL, openSettings, openURL } from "expo-linking";

import type { Links } from "@/lib/services/links";

export const links: Links = {
  canOpenUrl: (url) => canOpenURL(url),
  openUrl: async (url) => void (await openURL(url)),
  openSystemSettings: () => openSettings(),
};
