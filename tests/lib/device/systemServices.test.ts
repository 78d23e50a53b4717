import NetInfo from "@react-native-community/netinfo";
import * as Haptics from "expo-haptics";
import * as Linking from "expo-linking";
import { getCalendars, getLocales } from "expo-localization";
import { AppState } from "react-native";

import { haptics } from "@/lib/device/haptics";
import { links } from "@/lib/device/links";
import { lifecycle, locale, network } from "@/lib/device/system";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-haptics");
jest.mock("expo-linking", () => ({
  canOpenURL: jest.fn(),
  openSettings: jest.fn(),
  openURL: jest.fn(),
}));
jest.mock("expo-localization", () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

test.each([
  ["tap", "impactAsync", ["light"]],
  ["submit", "impactAsync", ["medium"]],
  ["selection", "selectionAsync", []],
  ["success", "notificationAsync", ["success"]],
  ["error", "notificationAsync", ["error"]],
])("%s feedback calls %s", (feedback, functionName, expectedArguments) => {
  const playHaptics = jest.mocked(Haptics)[functionName].mockResolvedValue(undefined);

  haptics.playFeedback(feedback);

  expect(playHaptics).toHaveBeenLastCalledWith(...expectedArguments);
});

test.each([
  ["canOpenUrl", "canOpenURL", ["instagram://app"]],
  ["openUrl", "openURL", ["instagram://app"]],
  ["openSystemSettings", "openSettings", []],
])("links.%s calls %s", async (methodName, functionName, callArguments) => {
  await links[methodName](...callArguments);

  expect(jest.mocked(Linking)[functionName]).toHaveBeenCalledWith(...callArguments);
});

test("the foreground handler runs only for the active state", () => {
  const handler = jest.fn();
  lifecycle.onForeground(handler);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ["inactive", "background", "active"].forEach((state) => emitState(state));

  expect(handler).toHaveBeenCalledTimes(1);
});

test.each([
  [false, true],
  [true, false],
  [null, false],
])("isConnected %s gives isOffline %s", async (isConnected, expected) => {
  jest.mocked(NetInfo).fetch.mockResolvedValue({ isConnected });

  expect(await network.isOffline()).toBe(expected);
});

test("the locale reports the language tags in order", () => {
  getLocales.mockReturnValue([{ languageTag: "de-CH" }, { languageTag: "fr-CH" }]);

  expect(locale.getLanguageTags()).toEqual(["de-CH", "fr-CH"]);
});

test("the locale reports the 24-hour setting", () => {
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);

  expect(locale.uses24HourClock()).toBe(true);
});
