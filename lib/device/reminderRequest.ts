import {
  type NotificationRequest,
  type NotificationRequestInput,
  SchedulableTriggerInputTypes,
} from "expo-notifications";
import { Platform } from "react-native";
import { z } from "zod";

import type { Reminder } from "@/lib/services/reminderScheduler";

export const CHANNEL_ID = "reminders";
export const SNOOZABLE_CATEGORY_ID = "snoozableReminder";

/** The time is repeated in the data, because iOS reports a date trigger as a relative interval. */
const dataSchema = z.object({
  timestamp: z.number(),
  payload: z.object({
    title: z.string(),
    body: z.string(),
    imageUri: z.string(),
    badgeCount: z.number(),
    remainingSnoozeCount: z.number(),
  }),
});

export function createNotificationRequest({ id, at, payload }: Reminder): NotificationRequestInput {
  return {
    identifier: id,
    content: {
      title: payload.title,
      body: payload.body,
      image: payload.imageUri,
      sound: true,
      data: { timestamp: at.getTime(), payload },
      // Android launchers add up the numbers of all notifications, and count 1 without one.
      ...(Platform.OS === "ios" && { badge: payload.badgeCount }),
      ...(payload.remainingSnoozeCount > 0 && { categoryIdentifier: SNOOZABLE_CATEGORY_ID }),
    },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: CHANNEL_ID,
      // The battery managers of some Android vendors defer every other kind of alarm.
      delivery: "alarmClock",
    },
  };
}

/** Returns null when `data` is not a reminder's, as for Android's group summary notification. */
export function parseReminder(id: string, data: unknown): Reminder | null {
  const result = dataSchema.safeParse(data);
  return result.success
    ? { id, at: new Date(result.data.timestamp), payload: result.data.payload }
    : null;
}

export function parseReminders(requests: NotificationRequest[]): Reminder[] {
  return requests.flatMap(
    ({ identifier, content }) => parseReminder(identifier, content.data) ?? [],
  );
}
