import * as Notifications from "expo-notifications";
import { AndroidImportance } from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

import { reportError } from "@/lib/errors/reportError";
import type {
  PermissionStatus,
  ReminderHandler,
  ReminderScheduler,
} from "@/lib/services/reminderScheduler";

import {
  CHANNEL_ID,
  createNotificationRequest,
  parseReminder,
  parseReminders,
  SNOOZABLE_CATEGORY_ID,
} from "./reminderRequest";

const SNOOZE_ACTION_ID = "snooze";
const SNOOZE_TASK_NAME = "snoozeReminder";

/** A task receives the native response, in which the data is still a JSON string. */
interface NativeResponse {
  actionIdentifier: string;
  notification: { request: { identifier: string; content: { dataString: string } } };
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === "granted") {
    return "granted";
  }
  // Android 13 reports the status "denied" before the first request, and `granted` when the
  // permission exists but the app's notifications are turned off.
  return canAskAgain && !granted ? "undetermined" : "denied";
}

function subscribeToAction(actionId: string, handler: ReminderHandler): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (response?.actionIdentifier === actionId) {
      // Otherwise the next subscriber would handle the same response again.
      Notifications.clearLastNotificationResponse();
      parseReminders([response.notification.request]).forEach((reminder) => handler(reminder));
    }
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createReminderScheduler(): ReminderScheduler {
  const isAndroid = Platform.OS === "android";
  let snoozeHandlerCount = 0;

  return {
    async setLabels({ channelName, snoozeAction }) {
      if (isAndroid) {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: AndroidImportance.HIGH,
        });
      }
      await Notifications.setNotificationCategoryAsync(SNOOZABLE_CATEGORY_ID, [
        {
          identifier: SNOOZE_ACTION_ID,
          buttonTitle: snoozeAction,
          // On iOS, a background action removes the notification but reaches no JavaScript when
          // the app is not running, which would lose the reminder.
          options: { opensAppToForeground: !isAndroid },
        },
      ]);
    },
    async schedule(id, at, payload) {
      if ((await getPermissionStatus()) !== "granted") {
        return null;
      }
      return Notifications.scheduleNotificationAsync(
        createNotificationRequest({ id, at, payload }),
      );
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    async removeAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    listPending: async () =>
      parseReminders(await Notifications.getAllScheduledNotificationsAsync()),
    async listDelivered() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return parseReminders(notifications.map(({ request }) => request));
    },
    permissionStatus: getPermissionStatus,
    requestPermission: async () => void (await Notifications.requestPermissionsAsync()),
    canScheduleExactly: async () => (await Notifications.getExactAlarmPermissionsAsync()).granted,
    requestExactAlarms: async () => void (await Notifications.requestExactAlarmPermissionsAsync()),
    onDeliver(handler) {
      const subscription = Notifications.addNotificationReceivedListener(() => handler());
      return () => subscription.remove();
    },
    onOpen: (handler) => subscribeToAction(Notifications.DEFAULT_ACTION_IDENTIFIER, handler),
    onSnooze(handler) {
      snoozeHandlerCount += 1;
      const unsubscribe = subscribeToAction(SNOOZE_ACTION_ID, handler);
      return () => {
        snoozeHandlerCount -= 1;
        unsubscribe();
      };
    },
    onBackgroundSnooze(handler) {
      if (!isAndroid) {
        return;
      }
      defineTask<NativeResponse>(SNOOZE_TASK_NAME, async ({ data }) => {
        // While the app is mounted in the background, Android calls the task and the listeners.
        if (data.actionIdentifier !== SNOOZE_ACTION_ID || snoozeHandlerCount > 0) {
          return;
        }
        Notifications.clearLastNotificationResponse();
        const { identifier, content } = data.notification.request;
        const reminder = parseReminder(identifier, JSON.parse(content.dataString));
        if (reminder !== null) {
          await handler(reminder);
        }
      });
      Notifications.registerTaskAsync(SNOOZE_TASK_NAME).catch(reportError);
    },
  };
}
