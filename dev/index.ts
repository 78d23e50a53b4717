import Constants from "expo-constants";
import { Platform } from "react-native";

import { registerBackgroundSnooze } from "@/lib/queue/backgroundSnooze";
import { registerApp } from "@/lib/registerApp";

import { getDevUrl } from "./ports";

// Each side is loaded with `require`, because device modules throw when a browser imports them.
/* eslint-disable @typescript-eslint/no-require-imports */
if (Platform.OS === "web") {
  const {
    startBrowserPreview,
  }: typeof import("./browser/startBrowserPreview") = require("./browser/startBrowserPreview");
  void startBrowserPreview();
} else {
  const {
    createDeviceServices,
  }: typeof import("@/lib/device/deviceServices") = require("@/lib/device/deviceServices");
  const services = createDeviceServices(
    getDevUrl(`http://${Constants.expoConfig?.hostUri}`, "api"),
  );
  registerBackgroundSnooze(services);
  registerApp(services);
}
