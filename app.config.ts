import type { ExpoConfig } from "expo/config";

import englishNativeTexts from "./assets/locales/en.json";
import { version } from "./package.json";

// Expo evaluates this file on its own and cannot import lib/. A test keeps the values equal.
const BACKGROUND_COLOR = "#0D0F14";
const ACCENT_COLOR = "#A78BFA";
const LANGUAGES = ["en", "es", "pt-BR", "fr", "de"];

const APPLICATION_ID = "app.rollcue";

/** A build without a usable server could never sign anyone in, so it fails here instead. */
function getApiUrl(): string {
  const value = process.env.ROLLCUE_API_URL ?? "";
  if (URL.parse(value)?.protocol !== "https:") {
    throw new Error(`ROLLCUE_API_URL must be an https:// URL, but is "${value}"`);
  }
  return value;
}

export default function createConfig(): ExpoConfig {
  const permissionTexts = englishNativeTexts.ios;
  return {
    name: "Rollcue",
    slug: "rollcue",
    version,
    scheme: "rollcue",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "dark",
    backgroundColor: BACKGROUND_COLOR,
    icon: "./assets/icon.png",
    locales: Object.fromEntries(
      LANGUAGES.map((language) => [language, `./assets/locales/${language}.json`]),
    ),
    extra: { apiUrl: getApiUrl() },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        LSApplicationQueriesSchemes: ["instagram"],
        RCTAsyncStorageExcludeFromBackup: false,
      },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/monochrome-icon.png",
        backgroundColor: BACKGROUND_COLOR,
      },
      permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
      // Libraries and the project template declare these. The system photo picker needs none.
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
        "android.permission.SYSTEM_ALERT_WINDOW",
        "com.google.android.c2dm.permission.RECEIVE",
      ],
    },
    plugins: [
      "expo-router",
      ["expo-localization", { supportedLocales: LANGUAGES }],
      [
        "expo-splash-screen",
        { image: "./assets/splash-icon.png", imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
      ],
      [
        "expo-notifications",
        {
          icon: "./assets/notification-icon.png",
          color: ACCENT_COLOR,
          enableRemoteNotifications: false,
        },
      ],
      [
        "expo-image-picker",
        {
          cameraPermission: permissionTexts.NSCameraUsageDescription,
          photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      [
        "expo-media-library",
        {
          savePhotosPermission: permissionTexts.NSPhotoLibraryAddUsageDescription,
          granularPermissions: [],
        },
      ],
      ["expo-secure-store", { configureAndroidBackup: false, faceIDPermission: false }],
      "./plugins/withAndroidBackup.ts",
      "./plugins/withInstagramQuery.ts",
      "./plugins/withStorageLimit.ts",
      "./plugins/withoutBackgroundFetch.ts",
    ],
  };
}
