import { setStringAsync } from "expo-clipboard";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { setBadgeCountAsync } from "expo-notifications";

import type { PostingServices } from "@/lib/services/postingServices";

import { createReminderScheduler } from "./reminderScheduler";

export function createPostingServices(): PostingServices {
  return {
    appBadge: { setCount: async (count) => void (await setBadgeCountAsync(count)) },
    cameraRoll: {
      async savePhoto(uri) {
        // Write-only, and none of Android's permissions to read media.
        const { granted } = await requestPermissionsAsync(true, []);
        if (!granted) {
          return "denied";
        }
        await Asset.create(uri);
        return "saved";
      },
    },
    clipboard: { copyText: async (text) => void (await setStringAsync(text)) },
    reminders: createReminderScheduler(),
  };
}
