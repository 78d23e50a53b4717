import { setStringAsync } from "expo-clipboard";
import * as MediaLibrary from "expo-media-library";
import * as Notifications from "expo-notifications";
import { AndroidImportance } from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

import { createPostingServices } from "@/lib/device/postingServices";

// Loading expo-notifications needs Android modules that jest-expo does not provide.
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  isRunningInExpoGo: () => false,
  requireNativeModule: () => ({
    addListener: () => {},
    getRegistrationInfoAsync: async () => null,
  }),
}));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-media-library", () => ({
  requestPermissionsAsync: jest.fn(),
  Asset: { create: jest.fn() },
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
// The automatic mock keeps the package's constants, and has only the functions that it exports.
jest.mock("expo-notifications");

const isAndroid = Platform.OS === "android";
const PAYLOAD = {
  title: "Time to post on @studio",
  body: "Morning light",
  imageUri: "file:///documents/thumbnail.jpg",
  badgeCount: 2,
  remainingSnoozeCount: 10,
};
const REMINDER = { id: "post-1", at: new Date("2027-01-13T15:33:00Z"), payload: PAYLOAD };
const DATA = { timestamp: REMINDER.at.getTime(), payload: PAYLOAD };
const REQUEST = { identifier: REMINDER.id, content: { data: DATA } };

let services: ReturnType<typeof createPostingServices>;
let reminders: typeof services.reminders;
const removeSubscription = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: "granted", granted: true });
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({
    remove: removeSubscription,
  });
  Notifications.registerTaskAsync.mockResolvedValue(null);
  services = createPostingServices();
  reminders = services.reminders;
});

async function getScheduledRequest(payload = PAYLOAD) {
  await reminders.schedule(REMINDER.id, REMINDER.at, payload);
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

describe("schedule", () => {
  test("sets an alarm-clock date trigger on the reminder channel, under the post's ID", async () => {
    expect(await getScheduledRequest()).toMatchObject({
      identifier: "post-1",
      trigger: { type: "date", date: REMINDER.at, channelId: "reminders", delivery: "alarmClock" },
    });
  });

  test("shows the title, body and image, with a sound", async () => {
    const expected = {
      title: PAYLOAD.title,
      body: PAYLOAD.body,
      image: PAYLOAD.imageUri,
      sound: true,
    };

    expect((await getScheduledRequest()).content).toMatchObject(expected);
  });

  test("sets the badge only on iOS", async () => {
    expect((await getScheduledRequest()).content.badge).toBe(isAndroid ? undefined : 2);
  });

  test("uses the category that has the snooze action", async () => {
    await reminders.setLabels({ channelName: "Post reminders", snoozeAction: "Later" });
    const [expected] = Notifications.setNotificationCategoryAsync.mock.lastCall;

    expect((await getScheduledRequest()).content.categoryIdentifier).toBe(expected);
  });

  test("uses no category when no snooze remains", async () => {
    const actual = await getScheduledRequest({ ...PAYLOAD, remainingSnoozeCount: 0 });

    expect(actual.content).not.toHaveProperty("categoryIdentifier");
  });

  test("returns null without the permission", async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: "denied", granted: false });

    expect(await reminders.schedule(REMINDER.id, REMINDER.at, PAYLOAD)).toBeNull();
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describe("setLabels", () => {
  beforeEach(() => reminders.setLabels({ channelName: "Post reminders", snoozeAction: "Later" }));

  test("creates a high-importance channel on Android", () => {
    const channel = { name: "Post reminders", importance: AndroidImportance.HIGH };

    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
      isAndroid ? [["reminders", channel]] : [],
    );
  });

  test("makes the snooze action open the app only on iOS", () => {
    expect(Notifications.setNotificationCategoryAsync.mock.lastCall[1]).toEqual([
      { identifier: "snooze", buttonTitle: "Later", options: { opensAppToForeground: !isAndroid } },
    ]);
  });
});

describe("permissions", () => {
  test.each([
    ["granted", { status: "granted", granted: true, canAskAgain: true }],
    ["undetermined", { status: "undetermined", granted: false, canAskAgain: true }],
    ["denied", { status: "denied", granted: false, canAskAgain: false }],
    // Android 13 before the first request.
    ["undetermined", { status: "denied", granted: false, canAskAgain: true }],
    // Android 13 with the permission, but with the app's notifications turned off.
    ["denied", { status: "denied", granted: true, canAskAgain: true }],
  ])("permissionStatus is %s for %j", async (expected, response) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await reminders.permissionStatus()).toBe(expected);
  });

  test("canScheduleExactly reads the exact alarm permission", async () => {
    Notifications.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await reminders.canScheduleExactly()).toBe(false);
  });
});

test.each([
  ["requestPermission", [], Notifications.requestPermissionsAsync],
  ["requestExactAlarms", [], Notifications.requestExactAlarmPermissionsAsync],
  ["cancel", ["post-1"], Notifications.cancelScheduledNotificationAsync],
  ["dismiss", ["post-1"], Notifications.dismissNotificationAsync],
  ["removeAll", [], Notifications.cancelAllScheduledNotificationsAsync],
  ["removeAll", [], Notifications.dismissAllNotificationsAsync],
])("%s(%j) calls its Expo function", async (method, parameters, expoFunction) => {
  await reminders[method](...parameters);

  expect(expoFunction).toHaveBeenCalledWith(...parameters);
});

test("listPending returns what was scheduled", async () => {
  const storedRequest = JSON.parse(JSON.stringify(await getScheduledRequest()));
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([storedRequest]);

  expect(await reminders.listPending()).toEqual([REMINDER]);
});

test("listDelivered skips notifications that are not reminders", async () => {
  const summary = { identifier: "summary", content: { data: null } };
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    { request: summary },
    { request: REQUEST },
  ]);

  expect(await reminders.listDelivered()).toEqual([REMINDER]);
});

test("onDeliver reports a notification that arrives in the foreground", () => {
  const handler = jest.fn();
  reminders.onDeliver(handler);

  Notifications.addNotificationReceivedListener.mock.lastCall[0]({ request: REQUEST });

  expect(handler).toHaveBeenCalledTimes(1);
});

describe.each([
  ["onOpen", Notifications.DEFAULT_ACTION_IDENTIFIER, "snooze"],
  ["onSnooze", "snooze", Notifications.DEFAULT_ACTION_IDENTIFIER],
])("%s", (method, actionIdentifier, otherActionIdentifier) => {
  const handler = jest.fn();
  const response = { actionIdentifier, notification: { request: REQUEST } };

  test("reports a response while the app runs", () => {
    reminders[method](handler);

    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

    expect(handler.mock.calls).toEqual([[REMINDER]]);
  });

  test("reports and clears the response that launched the app", () => {
    Notifications.getLastNotificationResponse.mockReturnValue(response);

    reminders[method](handler);

    expect(handler.mock.calls).toEqual([[REMINDER]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test("leaves the other action's response for its subscriber", () => {
    Notifications.getLastNotificationResponse.mockReturnValue({
      ...response,
      actionIdentifier: otherActionIdentifier,
    });

    reminders[method](handler);

    expect(handler).not.toHaveBeenCalled();
    expect(Notifications.clearLastNotificationResponse).not.toHaveBeenCalled();
  });

  test("unsubscribes", () => {
    reminders[method](handler)();

    expect(removeSubscription).toHaveBeenCalled();
  });
});

describe("onBackgroundSnooze", () => {
  const handler = jest.fn();

  beforeEach(() => reminders.onBackgroundSnooze(handler));

  test("registers a task only on Android", () => {
    expect(Notifications.registerTaskAsync.mock.calls).toEqual(
      isAndroid ? [[defineTask.mock.lastCall[0]]] : [],
    );
  });

  if (isAndroid) {
    /** The data has the shape that NotificationSerializer.java gives it. */
    function runTask() {
      const request = { identifier: REMINDER.id, content: { dataString: JSON.stringify(DATA) } };
      return defineTask.mock.lastCall[1]({
        data: { actionIdentifier: "snooze", notification: { request } },
      });
    }

    test("handles the action once the app has unmounted", async () => {
      reminders.onSnooze(() => {})();

      await runTask();

      expect(handler.mock.calls).toEqual([[REMINDER]]);
    });

    test("leaves the action to a mounted app", async () => {
      reminders.onSnooze(() => {});

      await runTask();

      expect(handler).not.toHaveBeenCalled();
    });
  }
});

describe("cameraRoll", () => {
  test("saves with write-only access", async () => {
    MediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: true });

    expect(await services.cameraRoll.savePhoto("file:///photo.jpg")).toBe("saved");
    expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true, []);
    expect(MediaLibrary.Asset.create).toHaveBeenCalledWith("file:///photo.jpg");
  });

  test("saves nothing when access is denied", async () => {
    MediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await services.cameraRoll.savePhoto("file:///photo.jpg")).toBe("denied");
    expect(MediaLibrary.Asset.create).not.toHaveBeenCalled();
  });
});

test("clipboard copies text", async () => {
  await services.clipboard.copyText("Morning light");

  expect(setStringAsync).toHaveBeenCalledWith("Morning light");
});

test("appBadge sets the count", async () => {
  await services.appBadge.setCount(3);

  expect(Notifications.setBadgeCountAsync).toHaveBeenCalledWith(3);
});
