import { createFakeServices } from "@/dev/fakes/services";
import { saveSession } from "@/lib/auth/sessionStore";
import type { Language } from "@/lib/i18n/languages";
import { editProfile } from "@/lib/profiles/profileCommands";
import { registerBackgroundSnooze } from "@/lib/queue/backgroundSnooze";
import { clearReminders } from "@/lib/queue/clearReminders";
import { addPosts, markPostAsPosted, snoozePost } from "@/lib/queue/postCommands";
import { addTestPost, createPostInput, getTestPost, getTimeAhead } from "@/tests/support/posts";
import {
  advanceClock,
  getPendingTimes,
  openQueueScope,
  startSynchronizer,
  waitForSynchronization,
} from "@/tests/support/reminders";
import { fillDisk, readStoredData, type TestScope } from "@/tests/support/scope";

let scope: TestScope;
let profileId: string;
let reminders: TestScope["services"]["reminders"];
let synchronizer: Awaited<ReturnType<typeof startSynchronizer>>;

beforeEach(async () => {
  ({ scope, profileId } = await openQueueScope());
  reminders = scope.services.reminders;
  synchronizer = await startSynchronizer(scope);
});

afterEach(() => {
  synchronizer.stop();
  jest.restoreAllMocks();
});

async function addPost(minutesAhead = 60, caption = "Morning light") {
  const post = await addTestPost(scope, profileId, {
    caption,
    scheduledAt: getTimeAhead(scope, minutesAhead),
  });
  await waitForSynchronization();
  return post;
}

async function addDeliveredPost() {
  const post = await addPost();
  advanceClock(scope, 60);
  reminders.fireDueReminders();
  await waitForSynchronization();
  return post;
}

async function returnToApp() {
  scope.services.lifecycle.emitForeground();
  await waitForSynchronization();
}

async function relaunchApp(language?: Language) {
  synchronizer.stop();
  synchronizer = await startSynchronizer(scope, language);
}

function getPayload(postId: string) {
  return reminders.system.pending.get(postId)?.payload;
}

function silenceWarnings() {
  jest.spyOn(console, "warn").mockImplementation(() => {});
}

describe("a reminder's payload", () => {
  test("names the profile and shows the caption and the thumbnail", async () => {
    const post = await addPost(60, "Morning\n\nlight");

    expect(getPayload(post.id)).toMatchObject({
      title: "Time to post on @studio",
      body: "Morning light",
      imageUri: scope.store.getImageUri(post.photo.thumbnailName),
    });
  });

  test("shortens a long caption between characters", async () => {
    const post = await addPost(60, `a${"📷".repeat(500)}`);

    expect(getPayload(post.id)?.body).toBe(`a${"📷".repeat(119)}…`);
  });

  test("has a body when the post has no caption", async () => {
    const post = await addPost(60, "");

    expect(getPayload(post.id)?.body).toBe("Your photo is ready. Tap to post it.");
  });

  test("is updated when the handle changes", async () => {
    const post = await addPost();

    await editProfile(scope, profileId, { handle: "atelier", label: "", accent: "sky" });
    await waitForSynchronization();

    expect(getPayload(post.id)?.title).toBe("Time to post on @atelier");
  });

  test("is updated when the language changes", async () => {
    const post = await addPost();

    await relaunchApp("de");

    expect(getPayload(post.id)?.title).toBe("Zeit, auf @studio zu posten");
    expect(reminders.system.snoozeLabel).toBe("Später");
  });

  test("has a badgeCount equal to the number of posts that will be due on delivery", async () => {
    await addDeliveredPost();
    const second = await addPost(120);
    const first = await addPost(60);

    expect([first, second].map(({ id }) => getPayload(id)?.badgeCount)).toEqual([2, 3]);
  });

  test("offers no snooze after the tenth", async () => {
    const { id } = await addPost();

    for (let snoozeCount = 0; snoozeCount < 10; snoozeCount += 1) {
      await snoozePost(scope, id, new Date(getTestPost(scope, id).scheduledAt));
    }
    await waitForSynchronization();

    expect(getPayload(id)?.remainingSnoozeCount).toBe(0);
  });
});

describe("reconciliation", () => {
  test("schedules a reminder that the system lost", async () => {
    const post = await addPost();
    reminders.system.pending.clear();

    await returnToApp();

    expect(getPendingTimes(scope)).toEqual({ [post.id]: post.scheduledAt });
  });

  test("cancels a reminder that has no post", async () => {
    const post = await addPost();
    await reminders.schedule("orphan", getTimeAhead(scope, 5), getPayload(post.id));

    await returnToApp();

    expect(Object.keys(getPendingTimes(scope))).toEqual([post.id]);
  });

  test("does not reschedule an unchanged reminder", async () => {
    await addPost();
    const schedule = jest.spyOn(reminders, "schedule");

    await returnToApp();

    expect(schedule).not.toHaveBeenCalled();
  });

  test("schedules listed reminders again on launch, since a force stop removes their alarms", async () => {
    await addPost();
    const schedule = jest.spyOn(reminders, "schedule");

    await relaunchApp();

    expect(schedule).toHaveBeenCalledTimes(1);
  });

  test("schedules reminders again once exact alarms are permitted", async () => {
    reminders.system.hasExactAlarms = false;
    await addPost();
    const schedule = jest.spyOn(reminders, "schedule");

    reminders.system.hasExactAlarms = true;
    await returnToApp();

    expect(schedule).toHaveBeenCalledTimes(1);
  });

  test("does not replace a reminder a second before its time", async () => {
    await addPost(60);
    advanceClock(scope, 60 - 1 / 60);
    const schedule = jest.spyOn(reminders, "schedule");

    await relaunchApp();

    expect(schedule).not.toHaveBeenCalled();
  });

  test("keeps the reminder of a due post that the system has yet to deliver", async () => {
    const post = await addPost(60);
    advanceClock(scope, 61);

    await returnToApp();

    expect(reminders.fireDueReminders()).toMatchObject([{ id: post.id }]);
  });

  test("dismisses the delivered reminder of a post that was posted", async () => {
    const post = await addDeliveredPost();

    await markPostAsPosted(scope, post.id);
    await waitForSynchronization();

    expect(await reminders.listDelivered()).toEqual([]);
  });

  test("schedules the earliest 60 when setting the clock back exceeds the limit", async () => {
    const createInputs = () => Array.from({ length: 40 }, () => createPostInput(scope, profileId));
    const earlyInputs = createInputs();
    await addPosts(scope, earlyInputs);
    advanceClock(scope, 60);
    await addPosts(scope, createInputs());
    await waitForSynchronization();
    reminders.fireDueReminders();

    advanceClock(scope, -60);
    await returnToApp();

    const actual = Object.keys(getPendingTimes(scope));
    expect(actual).toHaveLength(60);
    expect(actual).toEqual(expect.arrayContaining(earlyInputs.map(({ id }) => id)));
  });
});

test("a delivered reminder updates the badge while the app is open", async () => {
  await addDeliveredPost();

  expect(scope.services.appBadge.count).toBe(1);
});

describe("without the permission", () => {
  beforeEach(() => {
    reminders.system.permission = "denied";
  });

  test("badges the app icon on foreground", async () => {
    await addPost();
    advanceClock(scope, 60);

    await returnToApp();

    expect(scope.services.appBadge.count).toBe(1);
  });

  test("schedules the saved posts once it is granted", async () => {
    const post = await addPost();

    reminders.system.permission = "granted";
    await returnToApp();

    expect(getPendingTimes(scope)).toEqual({ [post.id]: post.scheduledAt });
  });
});

describe("after a failed schedule call", () => {
  let posts: ReturnType<typeof createPostInput>[];

  beforeEach(async () => {
    silenceWarnings();
    jest.spyOn(reminders, "schedule").mockRejectedValueOnce(new Error("Failed to schedule"));
    posts = [createPostInput(scope, profileId), createPostInput(scope, profileId)];
    await addPosts(scope, posts);
    await waitForSynchronization();
  });

  test("reports the failure", () => {
    expect(synchronizer.getState().hasFailed).toBe(true);
  });

  test("still schedules the other reminders", () => {
    expect(Object.keys(getPendingTimes(scope))).toEqual([posts[1].id]);
  });

  test("recovers on the next synchronization", async () => {
    await returnToApp();

    expect(reminders.system.pending.size).toBe(2);
    expect(synchronizer.getState().hasFailed).toBe(false);
  });
});

describe("clearReminders", () => {
  test("removes pending and delivered reminders and the badge", async () => {
    await addDeliveredPost();
    await addPost();
    synchronizer.stop();

    await clearReminders(scope.services);

    expect([...reminders.system.pending, ...reminders.system.delivered]).toEqual([]);
    expect(scope.services.appBadge.count).toBe(0);
  });

  test("is not undone by a synchronization in flight", async () => {
    const { schedule } = reminders;
    const scheduleCall = Promise.withResolvers<void>();
    const nativeReply = Promise.withResolvers<void>();
    jest.spyOn(reminders, "schedule").mockImplementation(async (...parameters) => {
      scheduleCall.resolve();
      await nativeReply.promise;
      return schedule(...parameters);
    });
    await addTestPost(scope, profileId);
    await scheduleCall.promise;

    const clearing = clearReminders(scope.services);
    nativeReply.resolve();
    await clearing;
    await waitForSynchronization();

    expect(getPendingTimes(scope)).toEqual({});
  });

  test("is not undone by a synchronization that was requested before the stop", async () => {
    await addPost();

    const clearing = clearReminders(scope.services);
    scope.services.lifecycle.emitForeground();
    synchronizer.stop();
    await clearing;
    await waitForSynchronization();

    expect(getPendingTimes(scope)).toEqual({});
  });
});

describe("the snooze action while the app is not running", () => {
  async function snoozeInNewProcess(postId: string) {
    synchronizer.stop();
    const services = createFakeServices({ disk: scope.services.disk, clock: scope.services.clock });
    registerBackgroundSnooze(services);
    await services.reminders.tapSnooze(postId);
  }

  beforeEach(() => saveSession(scope.services, { owner: scope.owner, token: "test-token" }));

  test("stores the snooze", async () => {
    const post = await addDeliveredPost();

    await snoozeInNewProcess(post.id);

    const expected = { scheduledAt: getTimeAhead(scope, 15).toISOString(), snoozeCount: 1 };
    expect((await readStoredData(scope)).posts).toMatchObject([expected]);
  });

  test("replaces the delivered reminder with one in 15 minutes", async () => {
    const post = await addDeliveredPost();

    await snoozeInNewProcess(post.id);

    expect(getPendingTimes(scope)).toEqual({ [post.id]: getTimeAhead(scope, 15).toISOString() });
    expect(await reminders.listDelivered()).toEqual([]);
  });

  test("leaves the reminder visible when the snooze cannot be stored", async () => {
    silenceWarnings();
    const post = await addDeliveredPost();
    fillDisk(scope.services);

    await snoozeInNewProcess(post.id);

    expect(await reminders.listDelivered()).toMatchObject([{ id: post.id }]);
  });

  test("is not undone by a store that was opened before it", async () => {
    const post = await addDeliveredPost();
    await snoozeInNewProcess(post.id);

    await relaunchApp();

    expect(getPendingTimes(scope)).toEqual({ [post.id]: getTimeAhead(scope, 15).toISOString() });
  });
});
