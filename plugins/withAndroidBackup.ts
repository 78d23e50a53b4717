import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from "expo/config-plugins";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

// Records are in AsyncStorage's database and images in the files directory. Shared preferences
// stay out: they hold the encrypted token and the list of scheduled notifications, and neither is
// valid on another phone.
const INCLUDED_DOMAINS = '<include domain="database" path="."/><include domain="file" path="."/>';

const RULE_FILES = {
  // Android 11 and earlier
  "backup_rules.xml": `<full-backup-content>${INCLUDED_DOMAINS}</full-backup-content>`,
  // Android 12 and later
  "data_extraction_rules.xml": `<data-extraction-rules><cloud-backup>${INCLUDED_DOMAINS}</cloud-backup><device-transfer>${INCLUDED_DOMAINS}</device-transfer></data-extraction-rules>`,
};

const withRuleFiles: ConfigPlugin = (appConfig) =>
  withDangerousMod(appConfig, [
    "android",
    async (config) => {
      const directory = path.join(config.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(directory, { recursive: true });
      for (const [fileName, rules] of Object.entries(RULE_FILES)) {
        await writeFile(path.join(directory, fileName), rules);
      }
      return config;
    },
  ]);

/** Includes the owner's data in Android's cloud backup and device transfer. */
const withAndroidBackup: ConfigPlugin = (appConfig) =>
  withAndroidManifest(withRuleFiles(appConfig), (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    application.$["android:fullBackupContent"] = "@xml/backup_rules";
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return config;
  });

export default withAndroidBackup;
