import { type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";
import { isDeepStrictEqual } from "node:util";

const INSTAGRAM_QUERY = {
  intent: [
    {
      action: [{ $: { "android:name": "android.intent.action.VIEW" } }],
      data: [{ $: { "android:scheme": "instagram" } }],
    },
  ],
};

/** Without this query, Android 11 and later report that no app opens instagram:// links. */
const withInstagramQuery: ConfigPlugin = (appConfig) =>
  withAndroidManifest(appConfig, (config) => {
    const { queries } = config.modResults.manifest;
    if (!queries.some((query) => isDeepStrictEqual(structuredClone(query), INSTAGRAM_QUERY))) {
      queries.push(INSTAGRAM_QUERY);
    }
    return config;
  });

export default withInstagramQuery;
