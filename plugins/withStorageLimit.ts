import { type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

const KEY = "AsyncStorage_db_size_in_MB";

/** A restore holds the old and the new data of ten large profiles at once. */
const LIMIT_IN_MB = 2048;

/** Raises AsyncStorage's Android database limit, whose default of 6 MB fits two snapshots. */
const withStorageLimit: ConfigPlugin = (appConfig) =>
  withGradleProperties(appConfig, (config) => {
    config.modResults = [
      ...config.modResults.filter((item) => item.type !== "property" || item.key !== KEY),
      { type: "property", key: KEY, value: String(LIMIT_IN_MB) },
    ];
    return config;
  });

export default withStorageLimit;
