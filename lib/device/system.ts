import NetInfo from "@react-native-community/netinfo";
import { getCalendars, getLocales } from "expo-localization";
import { AppState } from "react-native";

import type { AppLifecycle, Clock, DeviceLocale, NetworkStatus } from "@/lib/services/system";

export const clock: Clock = { now: () => new Date() };

export const lifecycle: AppLifecycle = {
  onForeground(handler) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") {
        handler();
      }
    });
    return () => subscription.remove();
  },
};

export const network: NetworkStatus = {
  async isOffline() {
    // By default, NetInfo probes a Google server on iOS. The connection type is enough here.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return (await NetInfo.fetch()).isConnected === false;
  },
};

export const locale: DeviceLocale = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  uses24HourClock: () => getCalendars()[0].uses24hourClock,
};
