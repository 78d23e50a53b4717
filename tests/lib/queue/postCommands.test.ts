import {
  addPosts,
  deletePost,
  editPost,
  markPostAsPosted,
  setSharingState,
  snoozePost,
  swapPostTimes,
} from "@/lib/queue/postCommands";
import { getPostStatus } from "@/lib/queue/postRules";
import type { QueuedPost } from "@/lib/queue/records";
import { StorageWriteError } from "@/lib/storage/errors";
import {
  addTestPost,
  createPostInput,
  createTestPhoto,
  getTestPost,
  getTimeAhead,
} from "@/tests/support/posts";
import { advanceClock, openQueueScope } from "@/tests/support/reminders";
import { addTestProfile, fillDisk, type TestScope } from "@/tests/support/scope";

const MINUTES_PER_DAY = 24 * 60;

let scope: TestScope;
let profileId: string;

beforeEach(async () => {
  ({ scope, profileId } = await openQueueScope());
});

function createRefusal(errorName: string) {
  return { messageKey: `queue.errors.${errorName}` };
}

function listImages() {
  return scope.services.imageFiles.listImages(scope.owner.id);
}

function addScheduledPosts(count: number, targetProfileId = profileId) {
  return addPosts(
    scope,
    Array.from({ length: count }, () => createPostInput(scope, targetProfileId)),
  );
}

async function addDuePost() {
  const post = await addTestPost(scope, profileId);
  advanceClock(scope, 60);
  return post;
}

function editFields(post: QueuedPost, fields: object) {
  return editPost(scope, post.id, { ...post, scheduledAt: new Date(post.scheduledAt), ...fields });
}

async function snoozeRepeatedly(postId: string, count: number) {
  for (let index = 0; index < count; index += 1) {
    await snoozePost(scope, postId, new Date(getTestPost(scope, postId).scheduledAt));
  }
  return getTestPost(scope, postId);
}

describe("addPosts", () => {
  test.each([2, 365 * MINUTES_PER_DAY])("accepts a time %d minutes ahead", async (minutes) => {
    const scheduledAt = getTimeAhead(scope, minutes);

    const post = await addTestPost(scope, profileId, { scheduledAt });

    expect(post).toMatchObject({ status: "scheduled", scheduledAt: scheduledAt.toISOString() });
  });

  test.each([
    [1, "timeTooEarly"],
    [NaN, "timeTooEarly"],
    [365 * MINUTES_PER_DAY + 1, "timeTooLate"],
  ])("refuses a time %d minutes ahead with %s", async (minutes, errorName) => {
    const actual = addTestPost(scope, profileId, { scheduledAt: getTimeAhead(scope, minutes) });

    await expect(actual).rejects.toMatchObject(createRefusal(errorName));
  });

  test("refuses a time 1 millisecond less than 2 minutes ahead", async () => {
    const scheduledAt = new Date(getTimeAhead(scope, 2).getTime() - 1);

    const actual = addTestPost(scope, profileId, { scheduledAt });

    await expect(actual).rejects.toMatchObject(createRefusal("timeTooEarly"));
  });

  test("accepts a caption of 2,200 UTF-16 code units", async () => {
    const caption = "📷".repeat(1100);

    expect(await addTestPost(scope, profileId, { caption })).toMatchObject({ caption });
  });

  test("refuses a caption of 2,201 UTF-16 code units", async () => {
    const actual = addTestPost(scope, profileId, { caption: `${"📷".repeat(1100)}!` });

    await expect(actual).rejects.toMatchObject(createRefusal("captionTooLong"));
  });

  test("refuses a profile that was removed", async () => {
    await expect(addTestPost(scope, "removed")).rejects.toMatchObject(
      createRefusal("profileMissing"),
    );
  });

  test("saves a repeated ID once", async () => {
    const input = createPostInput(scope, profileId);

    await Promise.all([addPosts(scope, [input, input]), addPosts(scope, [input])]);

    expect(scope.store.getState().posts).toHaveLength(1);
  });

  test("validates every input before it writes an image", async () => {
    const createPhoto = jest.fn(createTestPhoto);
    const inputs = [
      createPostInput(scope, profileId, { createPhoto }),
      createPostInput(scope, profileId, { scheduledAt: getTimeAhead(scope, 1) }),
    ];

    await expect(addPosts(scope, inputs)).rejects.toMatchObject(createRefusal("timeTooEarly"));

    expect(createPhoto).not.toHaveBeenCalled();
  });

  test("keeps no post and no image when a later photo fails", async () => {
    const inputs = [
      createPostInput(scope, profileId),
      createPostInput(scope, profileId, { createPhoto: () => Promise.reject(new Error("decode")) }),
    ];

    await expect(addPosts(scope, inputs)).rejects.toThrow("decode");

    expect(scope.store.getState().posts).toEqual([]);
    expect(await listImages()).toEqual([]);
  });
});

describe("the limit of 60 scheduled posts", () => {
  test("counts all profiles", async () => {
    await addScheduledPosts(30);
    await addScheduledPosts(30, await addTestProfile(scope, "shop"));

    await expect(addScheduledPosts(1)).rejects.toMatchObject(createRefusal("limitReached"));
  });

  test("names the remaining capacity when several posts exceed it", async () => {
    await addScheduledPosts(57);

    await expect(addScheduledPosts(4)).rejects.toMatchObject({ values: { availableCount: 3 } });
  });

  test("does not count due posts", async () => {
    await addDuePost();

    await addScheduledPosts(60);

    expect(scope.store.getState().posts).toHaveLength(61);
  });

  test("refuses to snooze a due post", async () => {
    const post = await addDuePost();
    await addScheduledPosts(60);

    await expect(snoozeRepeatedly(post.id, 1)).rejects.toMatchObject(createRefusal("limitReached"));
  });

  test("refuses to reschedule a due post", async () => {
    const post = await addDuePost();
    await addScheduledPosts(60);

    const actual = editFields(post, { scheduledAt: getTimeAhead(scope, 5) });

    await expect(actual).rejects.toMatchObject(createRefusal("limitReached"));
  });

  test("permits moving a scheduled post", async () => {
    const post = await addTestPost(scope, profileId);
    await addScheduledPosts(59);
    const scheduledAt = getTimeAhead(scope, 5);

    await editFields(post, { scheduledAt });

    expect(getTestPost(scope, post.id).scheduledAt).toBe(scheduledAt.toISOString());
  });
});

describe("editPost", () => {
  test("edits a due post whose time is unchanged", async () => {
    const post = await addDuePost();

    await editFields(post, { caption: "Evening light" });

    expect(getTestPost(scope, post.id).caption).toBe("Evening light");
  });

  test("refuses a caption of 2,201 UTF-16 code units", async () => {
    const post = await addTestPost(scope, profileId);

    const actual = editFields(post, { caption: "a".repeat(2201) });

    await expect(actual).rejects.toMatchObject(createRefusal("captionTooLong"));
  });

  test("refuses a changed time that is 1 minute ahead", async () => {
    const post = await addTestPost(scope, profileId);

    const actual = editFields(post, { scheduledAt: getTimeAhead(scope, 1) });

    await expect(actual).rejects.toMatchObject(createRefusal("timeTooEarly"));
  });

  test("resets snoozeCount when the time changes", async () => {
    const post = await snoozeRepeatedly((await addDuePost()).id, 10);

    await editFields(post, { scheduledAt: getTimeAhead(scope, 600) });

    expect(getTestPost(scope, post.id).snoozeCount).toBe(0);
  });

  test("keeps snoozeCount when only the caption changes", async () => {
    const post = await snoozeRepeatedly((await addDuePost()).id, 2);

    await editFields(post, { caption: "Evening light" });

    expect(getTestPost(scope, post.id).snoozeCount).toBe(2);
  });

  test("keeps the old photo when the new one cannot be written", async () => {
    const post = await addTestPost(scope, profileId);
    const expected = await listImages();
    fillDisk(scope.services);

    await expect(editFields(post, { createPhoto: createTestPhoto })).rejects.toThrow(
      StorageWriteError,
    );

    expect(await listImages()).toEqual(expected);
  });

  test("refuses a posted post", async () => {
    const post = await addDuePost();
    await markPostAsPosted(scope, post.id);

    await expect(editFields(post, {})).rejects.toMatchObject(createRefusal("alreadyPosted"));
  });
});

describe("snoozePost", () => {
  test("moves an overdue post to 15 minutes from now", async () => {
    const post = await addDuePost();
    advanceClock(scope, 200);

    const actual = await snoozeRepeatedly(post.id, 1);

    expect(actual.scheduledAt).toBe(getTimeAhead(scope, 15).toISOString());
  });

  test("moves a scheduled post to 15 minutes after its time", async () => {
    const post = await addTestPost(scope, profileId);

    const actual = await snoozeRepeatedly(post.id, 1);

    expect(actual.scheduledAt).toBe(getTimeAhead(scope, 75).toISOString());
  });

  test("refuses the 11th snooze", async () => {
    const post = await snoozeRepeatedly((await addDuePost()).id, 10);

    await expect(snoozeRepeatedly(post.id, 1)).rejects.toMatchObject(createRefusal("snoozeLimit"));
  });

  test("applies a repeated tap once", async () => {
    const { id, scheduledAt } = await addDuePost();

    await Promise.all([1, 2].map(() => snoozePost(scope, id, new Date(scheduledAt))));

    expect(getTestPost(scope, id).snoozeCount).toBe(1);
  });
});

describe("swapPostTimes", () => {
  test("exchanges the times of two scheduled posts", async () => {
    const first = await addTestPost(scope, profileId);
    const second = await addTestPost(scope, profileId, { scheduledAt: getTimeAhead(scope, 120) });

    await swapPostTimes(scope, first.id, second.id);

    const actual = scope.store.getState().posts.map((post) => post.scheduledAt);
    expect(actual).toEqual([second.scheduledAt, first.scheduledAt]);
  });

  test("refuses a post that is due in less than 2 minutes", async () => {
    const imminentPost = await addTestPost(scope, profileId);
    advanceClock(scope, 59);
    const laterPost = await addTestPost(scope, profileId);

    const actual = swapPostTimes(scope, laterPost.id, imminentPost.id);

    await expect(actual).rejects.toMatchObject(createRefusal("timeTooEarly"));
  });

  test("refuses a due post", async () => {
    const duePost = await addDuePost();
    const scheduledPost = await addTestPost(scope, profileId);

    const actual = swapPostTimes(scope, scheduledPost.id, duePost.id);

    await expect(actual).rejects.toMatchObject(createRefusal("swapUnscheduled"));
  });
});

test("a post becomes due exactly at its time", async () => {
  const post = await addTestPost(scope, profileId);
  const dueTimestamp = Date.parse(post.scheduledAt);

  const actual = [dueTimestamp - 1, dueTimestamp].map((time) =>
    getPostStatus(post, new Date(time)),
  );

  expect(actual).toEqual(["scheduled", "due"]);
});

test("a scheduled post can be posted early", async () => {
  const post = await addTestPost(scope, profileId);

  await markPostAsPosted(scope, post.id);

  const expected = { status: "posted", postedAt: scope.services.clock.now().toISOString() };
  expect(getTestPost(scope, post.id)).toMatchObject(expected);
});

test("marking a post as posted clears isAwaitingConfirmation", async () => {
  const post = await addDuePost();
  await setSharingState(scope, post.id, { isAwaitingConfirmation: true });

  await markPostAsPosted(scope, post.id);

  expect(getTestPost(scope, post.id).isAwaitingConfirmation).toBe(false);
});

test("deleting a post deletes its images", async () => {
  const post = await addTestPost(scope, profileId);

  await deletePost(scope, post.id);

  expect(await listImages()).toEqual([]);
});
