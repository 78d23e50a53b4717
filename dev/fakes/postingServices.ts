import type { PostingServices } from "@/lib/services/postingServices";

import type { FakeEnvironment } from "./environment";
import { createFakeReminderScheduler, type FakeReminderScheduler } from "./reminderScheduler";

export type FakePostingServices = PostingServices & {
  appBadge: { count: number };
  cameraRoll: { isPermissionDenied: boolean; savedUris: string[] };
  clipboard: { text: string | null };
  reminders: FakeReminderScheduler;
};

export function createFakePostingServices(environment: FakeEnvironment): FakePostingServices {
  const appBadge: FakePostingServices["appBadge"] = {
    count: 0,
    async setCount(count) {
      appBadge.count = count;
    },
  };
  const cameraRoll: FakePostingServices["cameraRoll"] = {
    isPermissionDenied: false,
    savedUris: [],
    async savePhoto(uri) {
      if (cameraRoll.isPermissionDenied) {
        return "denied";
      }
      cameraRoll.savedUris.push(uri);
      return "saved";
    },
  };
  const clipboard: FakePostingServices["clipboard"] = {
    text: null,
    async copyText(text) {
      clipboard.text = text;
    },
  };
  return { appBadge, cameraRoll, clipboard, reminders: createFakeReminderScheduler(environment) };
}
