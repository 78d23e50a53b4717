import { act, fireEvent, screen } from "expo-router/testing-library";

import { activateProfile } from "@/lib/profiles/profileCommands";
import { addPosts, deletePost, markPostAsPosted, snoozePost } from "@/lib/queue/postCommands";
import { sharePost } from "@/lib/queue/sharePost";
import { choosePhoto, openEditorScope } from "@/tests/support/editor";
import { addTestPost, createPostInput, getTestPost, getTimeAhead } from "@/tests/support/posts";
import {
  advanceClock,
  getPendingTimes,
  openQueueScope,
  startSynchronizer,
} from "@/tests/support/reminders";
import {
  advanceTimers,
  pressControl,
  renderSignedInApp,
  returnToApp,
} from "@/tests/support/renderApp";
import { addTestProfile, fillDisk, readStoredData, type TestScope } from "@/tests/support/scope";
import { pressLastButton } from "@/tests/support/sheets";

let scope: TestScope;
let profileId: string;

beforeEach(async () => {
  ({ scope, profileId } = await openQueueScope());
});

afterEach(() => jest.restoreAllMocks());

/** Returns a post whose reminder was delivered while the app was not running. */
async function addDuePost(targetProfileId = profileId) {
  const post = await addTestPost(scope, targetProfileId);
  (await startSynchronizer(scope)).stop();
  advanceClock(scope, 60);
  scope.services.reminders.fireDueReminders();
  return post;
}

async function addInactiveProfile() {
  const id = await addTestProfile(scope, "shop");
  await activateProfile(scope, profileId);
  return id;
}

function queryButton(name: string | RegExp) {
  return screen.queryByRole("button", { name });
}

describe("Queue", () => {
  test("shows the empty state", async () => {
    await renderSignedInApp(scope, "/queue");

    expect(screen.getByText("No photos queued.")).toBeOnTheScreen();
  });

  test("shows another profile's posts only under All", async () => {
    await addTestPost(scope, await addInactiveProfile());
    await renderSignedInApp(scope, "/queue");
    expect(queryButton(/, @shop$/)).toBeNull();

    await pressControl("All profiles", "radio");

    expect(queryButton(/, @shop$/)).toBeOnTheScreen();
  });

  test("links to a due post that the filter hides", async () => {
    await addDuePost(await addInactiveProfile());
    await renderSignedInApp(scope, "/queue");

    await pressControl("Show all profiles");

    expect(queryButton(/Due, .*@shop$/)).toBeOnTheScreen();
  });

  test("shows a post as due at its time while the app is open, without any notification", async () => {
    ({ scope, profileId } = await openEditorScope());
    scope.services.reminders.system.permission = "denied";
    await addTestPost(scope, profileId, { scheduledAt: getTimeAhead(scope, 3) });
    await renderSignedInApp(scope, "/queue");

    await advanceTimers(3 * 60_000);

    expect(queryButton(/, Due, /)).toBeOnTheScreen();
    expect(scope.services.appBadge.count).toBe(1);
  });

  test.each(["List", "Calendar", "Grid"])(
    "%s renders the thumbnail, not the full image",
    async (view) => {
      const { photo } = await addTestPost(scope, profileId);
      await renderSignedInApp(scope, "/queue");

      await pressControl(view, "tab");

      const actual = screen.getByTestId("post-thumbnail", { includeHiddenElements: true }).props
        .source;
      expect(actual).toMatchObject([{ uri: scope.store.getImageUri(photo.thumbnailName) }]);
    },
  );

  test("the calendar adds a post on the selected day", async () => {
    const app = await renderSignedInApp(scope, "/queue");
    await pressControl("Calendar", "tab");

    await pressControl("Next week");
    await pressControl("Fri, Jan 22, 0 posts", "radio");
    await pressControl(/Add a post on this day/);

    expect([app.getPathname(), app.getSearchParams()]).toEqual(["/editor", { date: "2027-01-22" }]);
  });
});

describe("swapping in the grid", () => {
  async function swapWithAccessibilityAction() {
    const first = await addTestPost(scope, profileId, { caption: "First" });
    const second = await addTestPost(scope, profileId, {
      caption: "Second",
      scheduledAt: getTimeAhead(scope, 120),
    });
    await renderSignedInApp(scope, "/queue");
    await pressControl("Grid", "tab");
    await fireEvent(queryButton(/First/), "accessibilityAction", {
      nativeEvent: { actionName: "swap" },
    });
    await pressControl(/Second/);
    return [first, second];
  }

  test("exchanges the reminders", async () => {
    const [first, second] = await swapWithAccessibilityAction();

    expect(getPendingTimes(scope)).toEqual({
      [first.id]: second.scheduledAt,
      [second.id]: first.scheduledAt,
    });
  });

  test("can be undone", async () => {
    const [first, second] = await swapWithAccessibilityAction();

    await pressControl("Undo");

    expect(getPendingTimes(scope)).toEqual({
      [first.id]: first.scheduledAt,
      [second.id]: second.scheduledAt,
    });
  });
});

describe("permissions", () => {
  async function savePost() {
    await pressControl("Add a post");
    await choosePhoto(scope);
    await pressControl("Save");
  }

  test("are not requested before a post is saved", async () => {
    scope.services.reminders.system.permission = "undetermined";

    await renderSignedInApp(scope, "/queue");

    expect(queryButton("Allow notifications")).toBeNull();
  });

  test("are requested with a reason after the first save, which then gets its reminder", async () => {
    scope.services.reminders.system.permission = "undetermined";
    await renderSignedInApp(scope, "/queue");

    await savePost();
    expect(screen.getByText("Get a reminder when it’s time")).toBeOnTheScreen();
    await pressLastButton("Allow notifications");

    expect(await scope.services.reminders.listPending()).toHaveLength(1);
  });

  test("keep the post and show the banner when refused", async () => {
    Object.assign(scope.services.reminders.system, {
      permission: "undetermined",
      nextPermission: "denied",
    });
    await renderSignedInApp(scope, "/queue");

    await savePost();
    await pressLastButton("Allow notifications");

    expect(queryButton(/, Scheduled, /)).toBeOnTheScreen();
    expect(screen.getByText("Reminders will appear only in the app.")).toBeOnTheScreen();
  });

  test("include exact alarms where the system lacks them", async () => {
    scope.services.reminders.system.hasExactAlarms = false;
    await renderSignedInApp(scope, "/queue");

    await savePost();
    expect(screen.getByText("Get reminders on the minute")).toBeOnTheScreen();
    await pressLastButton("Open settings");

    expect(scope.services.reminders.system.hasExactAlarms).toBe(true);
  });

  test("are read again on foreground", async () => {
    await addTestPost(scope, profileId);
    await renderSignedInApp(scope, "/queue");

    scope.services.reminders.system.permission = "denied";
    await returnToApp(scope.services);
    await pressControl("Open settings");

    expect(scope.services.links.openedUrls).toEqual(["app-settings:"]);
  });
});

describe("reminders", () => {
  test("a failed schedule call can be retried from the banner", async () => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
    jest.spyOn(scope.services.reminders, "schedule").mockRejectedValueOnce(new Error("Failed"));
    const post = await addTestPost(scope, profileId);
    await renderSignedInApp(scope, "/queue");

    await pressControl("Try again");

    expect(getPendingTimes(scope)).toEqual({ [post.id]: post.scheduledAt });
  });

  test("a tap that launches the app opens Post Now", async () => {
    const post = await addDuePost();
    scope.services.reminders.tapReminder(post.id);

    const app = await renderSignedInApp(scope);

    expect(app.getPathname()).toBe(`/posts/${post.id}`);
  });

  test("a tap on the reminder of a deleted post shows that it no longer exists", async () => {
    const post = await addDuePost();
    await deletePost(scope, post.id);
    scope.services.reminders.tapReminder(post.id);

    await renderSignedInApp(scope);

    expect(screen.getByText("This post is gone")).toBeOnTheScreen();
  });

  test("a Later that launches the app snoozes without navigating", async () => {
    const post = await addDuePost();
    await scope.services.reminders.tapSnooze(post.id);

    const app = await renderSignedInApp(scope);

    expect(getPendingTimes(scope)).toEqual({ [post.id]: getTimeAhead(scope, 15).toISOString() });
    expect(screen.getByText("Next reminder for @studio: 11:45 AM")).toBeOnTheScreen();
    expect(app.getPathname()).toBe("/");
  });

  test("a Later that is refused opens the post with the reason", async () => {
    const post = await addDuePost();
    await addPosts(
      scope,
      Array.from({ length: 60 }, () => createPostInput(scope, profileId)),
    );
    const app = await renderSignedInApp(scope);

    await act(() => scope.services.reminders.tapSnooze(post.id));
    await advanceTimers();

    expect(app.getPathname()).toBe(`/posts/${post.id}`);
    expect(screen.getByText(/You can schedule up to 60 posts/)).toBeOnTheScreen();
  });
});

describe("Post Now", () => {
  async function shareDuePost() {
    const post = await addDuePost();
    await renderSignedInApp(scope, `/posts/${post.id}`);
    await pressControl("Copy caption & open");
    return post;
  }

  test("names the post's profile, not the active one", async () => {
    const post = await addDuePost(await addInactiveProfile());

    await renderSignedInApp(scope, `/posts/${post.id}`);

    expect(screen.getByText("Make sure Instagram is on @shop")).toBeOnTheScreen();
  });

  test("the Posted? question names the profile", async () => {
    await shareDuePost();

    expect(screen.getByText("Is this photo on @studio now?")).toBeOnTheScreen();
  });

  test("Yes marks the post as posted and returns to the queue", async () => {
    await shareDuePost();

    await pressControl("Yes");

    expect(queryButton(/, Posted, /)).toBeOnTheScreen();
  });

  test("Later in the question snoozes the post", async () => {
    await shareDuePost();

    await pressLastButton("Later");

    expect((await readStoredData(scope)).posts).toMatchObject([
      { snoozeCount: 1, isAwaitingConfirmation: false },
    ]);
  });

  test("dismissing the question leaves the post due", async () => {
    const { scheduledAt } = await shareDuePost();

    await pressControl("Close");

    expect((await readStoredData(scope)).posts).toMatchObject([
      { status: "scheduled", scheduledAt, isAwaitingConfirmation: false },
    ]);
  });

  test("a Yes that cannot be stored keeps the question open with the reason", async () => {
    await shareDuePost();
    fillDisk(scope.services);

    await pressControl("Yes");

    expect(screen.getByText(/Free up storage/)).toBeOnTheScreen();
    expect(screen.getByText("Posted?")).toBeOnTheScreen();
  });

  test("shows the Posted? question again after a restart", async () => {
    await sharePost(scope, await addDuePost());

    await renderSignedInApp(scope);

    expect(screen.getByText("Posted?")).toBeOnTheScreen();
  });

  test("reports a photo that was not saved to the camera roll", async () => {
    scope.services.cameraRoll.isPermissionDenied = true;

    await shareDuePost();

    expect(screen.getByText("Photo not saved to your camera roll")).toBeOnTheScreen();
  });

  test("without Instagram, reports the saved photo and opens the web profile", async () => {
    scope.services.links.isInstagramInstalled = false;
    await shareDuePost();
    expect(screen.getByText("Photo saved to your camera roll")).toBeOnTheScreen();

    await pressControl("Open instagram.com");

    expect(scope.services.links.openedUrls).toEqual(["https://www.instagram.com/studio/"]);
    expect(screen.getByText("Posted?")).toBeOnTheScreen();
  });

  test("offers Reschedule instead of Later after the tenth snooze", async () => {
    const { id } = await addDuePost();
    for (let snoozeCount = 0; snoozeCount < 10; snoozeCount += 1) {
      await snoozePost(scope, id, new Date(getTestPost(scope, id).scheduledAt));
      advanceClock(scope, 15);
    }
    const app = await renderSignedInApp(scope, `/posts/${id}`);
    expect(queryButton("Later")).toBeNull();

    await pressControl("Reschedule");

    expect([app.getPathname(), app.getSearchParams()]).toEqual(["/editor", { postId: id }]);
  });

  test("deletes a posted post after a confirmation", async () => {
    const post = await addDuePost();
    await markPostAsPosted(scope, post.id);
    await renderSignedInApp(scope, `/posts/${post.id}`);

    await pressControl("Post options");
    await pressControl(/Delete post/);
    await pressControl("Delete");

    expect(screen.getByText("No photos queued.")).toBeOnTheScreen();
  });
});
