import { type ConfigPlugin, withInfoPlist } from "expo/config-plugins";

/** expo-task-manager declares iOS background fetch, but the app runs a task only on Android. */
const withoutBackgroundFetch: ConfigPlugin = (appConfig) =>
  withInfoPlist(appConfig, (config) => {
    delete config.modResults.UIBackgroundModes;
    return config;
  });

export default withoutBackgroundFetch;
