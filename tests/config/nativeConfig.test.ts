import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import createConfig from "@/app.config";
import { LANGUAGES } from "@/lib/i18n/languages";
import { ACCENT_RAMPS, DEFAULT_ACCENT } from "@/lib/theme/accents";
import { COLORS } from "@/lib/theme/colors";
import withAndroidBackup from "@/plugins/withAndroidBackup";

const API_URL = "https://api.example.com";

let config;
let infoPlist;
let manifest;

beforeAll(() => {
  const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    env: { ...process.env, ROLLCUE_API_URL: API_URL, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  config = JSON.parse(output.toString());
  infoPlist = config._internal.modResults.ios.infoPlist;
  manifest = config._internal.modResults.android.manifest.manifest;
});

describe("the API URL", () => {
  test("is passed to the app", () => {
    expect(config.extra.apiUrl).toBe(API_URL);
  });

  test.each(["", "api.example.com", "http://api.example.com"])("%j fails the build", (value) => {
    jest.replaceProperty(process, "env", { ...process.env, ROLLCUE_API_URL: value });

    expect(createConfig).toThrow("ROLLCUE_API_URL must be an https:// URL");
  });
});

test("native colors equal the theme's", () => {
  const [, notificationOptions] = config.plugins.find(([name]) => name === "expo-notifications");

  expect(config.backgroundColor).toBe(COLORS.background);
  expect(notificationOptions.color).toBe(ACCENT_RAMPS[DEFAULT_ACCENT][400]);
});

describe("iOS", () => {
  const listPermissionKeys = (texts) =>
    Object.keys(texts)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort();

  test("explains only the camera and photo permissions", () => {
    expect(listPermissionKeys(infoPlist)).toEqual([
      "NSCameraUsageDescription",
      "NSPhotoLibraryAddUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  test.each(LANGUAGES)("has every permission text in %s", (language) => {
    const texts = JSON.parse(readFileSync(config.locales[language], "utf8")).ios;

    expect(listPermissionKeys(texts)).toEqual(listPermissionKeys(infoPlist));
  });

  test("has no push entitlement", () => {
    expect(config._internal.modResults.ios.entitlements).not.toHaveProperty("aps-environment");
  });

  test("has no background mode", () => {
    expect(infoPlist).not.toHaveProperty("UIBackgroundModes");
  });

  test("may query the instagram scheme", () => {
    expect(infoPlist.LSApplicationQueriesSchemes).toContain("instagram");
  });

  test("includes AsyncStorage in the system backup", () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });
});

describe("Android", () => {
  test("declares only the permissions that the app uses", () => {
    const actual = manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

    expect(actual.sort()).toEqual([
      "INTERNET",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("may query the instagram scheme", () => {
    const schemes = manifest.queries
      .flatMap((query) => query.intent)
      .flatMap((intent) => intent.data)
      .map(({ $ }) => $["android:scheme"]);

    expect(schemes).toContain("instagram");
  });

  test("raises the AsyncStorage limit", () => {
    expect(config._internal.modResults.android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: "AsyncStorage_db_size_in_MB", value: "2048" }),
    );
  });

  test.each(["android:fullBackupContent", "android:dataExtractionRules"])(
    "%s includes the database and files, and no preferences",
    async (attribute) => {
      const platformProjectRoot = mkdtempSync(path.join(tmpdir(), "rollcue-"));
      const resource = manifest.application[0].$[attribute].slice("@".length);
      const { mods } = withAndroidBackup({ name: "Rollcue", slug: "rollcue" });

      await mods.android.dangerous({ modRequest: { platformProjectRoot } });

      const rulePath = path.join(platformProjectRoot, "app/src/main/res", `${resource}.xml`);
      const domains = readFileSync(rulePath, "utf8").match(/(?<=include domain=")\w+/g);
      rmSync(platformProjectRoot, { recursive: true });
      expect(new Set(domains)).toEqual(new Set(["database", "file"]));
    },
  );
});
