import {
  ALL_WEEKDAYS,
  getNextAvailableTime,
  getProfilePlan,
  getProposedTime,
  listAvailableTimes,
  listQuickChoices,
  type ProfilePlan,
} from "@/lib/planning/postingSchedule";
import {
  addPostingTime,
  removePostingTime,
  togglePostingWeekday,
} from "@/lib/planning/scheduleCommands";
import { markPostAsPosted } from "@/lib/queue/postCommands";
import { addTestPost } from "@/tests/support/posts";
import { addTestProfile, openTestScope, restartScope, type TestScope } from "@/tests/support/scope";

/** A Wednesday. Times without an offset are in New York. */
const NOW = new Date("2027-01-13T10:30");

function parseTimes(...texts: string[]) {
  return texts.map((text) => new Date(text));
}

function createTime(hours: number, minutes = 0, weekdays = ALL_WEEKDAYS) {
  return { hours, minutes, weekdays };
}

function createPlan(postingTimes: ProfilePlan["postingTimes"], ...occupiedTimes: string[]) {
  return { postingTimes, occupiedTimes: parseTimes(...occupiedTimes) };
}

function readPlan({ store }: TestScope, profileId: string) {
  const { postingSchedules, posts } = store.getState();
  return getProfilePlan(postingSchedules, posts, profileId);
}

describe("free times", () => {
  test("follow the weekdays and times in order", () => {
    const plan = createPlan([createTime(18, 30, [3, 5]), createTime(9, 0, [5])]);

    const expected = parseTimes("2027-01-13T18:30", "2027-01-15T09:00", "2027-01-15T18:30");
    expect(listAvailableTimes(plan, 3, NOW)).toEqual(expected);
  });

  test("skip a time that has a post", () => {
    const plan = createPlan([createTime(12), createTime(18)], "2027-01-13T12:00");

    expect(getNextAvailableTime(plan, NOW)).toEqual(new Date("2027-01-13T18:00"));
  });

  test("skip a time less than 2 minutes ahead", () => {
    const plan = createPlan([createTime(10, 31)]);

    expect(getNextAvailableTime(plan, NOW)).toEqual(new Date("2027-01-14T10:31"));
  });

  test("are one a day, on days without a post, when there are no posting times", () => {
    const plan = createPlan([], "2027-01-15T20:00");

    const expected = parseTimes("2027-01-14T09:00", "2027-01-16T09:00");
    expect(listAvailableTimes(plan, 2, NOW)).toEqual(expected);
  });

  test("end after 365 days", () => {
    expect(listAvailableTimes(createPlan([createTime(9, 0, [1])]), 60, NOW)).toHaveLength(52);
  });

  test.each([
    ["starts", "2027-03-13", ["2027-03-13T09:00-05:00", "2027-03-14T09:00-04:00"]],
    ["ends", "2027-11-06", ["2027-11-06T09:00-04:00", "2027-11-07T09:00-05:00"]],
  ])("keep their local time when DST %s", (_name, day, expected) => {
    const actual = listAvailableTimes(createPlan([createTime(9)]), 2, new Date(`${day}T02:30`));

    expect(actual).toEqual(parseTimes(...expected));
  });

  test("are distinct when DST moves one posting time onto another", () => {
    const plan = createPlan([createTime(2, 30), createTime(3, 30)]);

    const actual = listAvailableTimes(plan, 2, new Date("2027-03-14T00:00"));

    expect(actual).toEqual(parseTimes("2027-03-14T03:30-04:00", "2027-03-15T02:30-04:00"));
  });

  test("occur once in the hour that DST repeats", () => {
    const plan = createPlan([createTime(1, 30)]);

    const actual = listAvailableTimes(plan, 2, new Date("2027-11-07T00:00"));

    expect(actual).toEqual(parseTimes("2027-11-07T01:30-04:00", "2027-11-08T01:30-05:00"));
  });
});

describe("the proposed time", () => {
  const FRIDAY_PLAN = createPlan([createTime(18, 30, [5])]);

  test.each([
    ["the posting time on the requested day", "2027-01-22", "2027-01-22T18:30"],
    ["a common time on a day without a posting time", "2027-01-13", "2027-01-13T12:00"],
    ["the next free time for a past day", "2027-01-01", "2027-01-15T18:30"],
  ])("is %s", (_name, day, expected) => {
    expect(getProposedTime(FRIDAY_PLAN, NOW, new Date(`${day}T00:00`))).toEqual(new Date(expected));
  });

  test("is the next full hour when today has no other time left", () => {
    const actual = getProposedTime(FRIDAY_PLAN, new Date("2027-01-13T20:15"), NOW);

    expect(actual).toEqual(new Date("2027-01-13T21:00"));
  });
});

test("quick choices are common times when there are no posting times", () => {
  const expected = parseTimes(
    "2027-01-13T12:00",
    "2027-01-13T18:00",
    "2027-01-14T09:00",
    "2027-01-14T12:00",
  );
  expect(listQuickChoices(createPlan([]), NOW)).toEqual(expected);
});

test("only the profile's own unposted posts occupy a time", async () => {
  const scope = await openTestScope();
  const profileId = await addTestProfile(scope);
  const post = await addTestPost(scope, profileId);
  await markPostAsPosted(scope, (await addTestPost(scope, profileId)).id);
  await addTestPost(scope, await addTestProfile(scope, "shop"));

  expect(readPlan(scope, profileId).occupiedTimes).toEqual([new Date(post.scheduledAt)]);
});

describe("posting time commands", () => {
  async function openSchedule() {
    const scope = await openTestScope();
    const profileId = await addTestProfile(scope);
    await addPostingTime(scope, profileId);
    return { scope, profileId, timeId: scope.store.getState().postingSchedules[0].times[0].id };
  }

  test("an added time has an unused hour and survives a restart", async () => {
    const { scope, profileId } = await openSchedule();

    await addPostingTime(scope, profileId);

    const actual = readPlan(await restartScope(scope), profileId).postingTimes;
    expect(actual).toMatchObject([createTime(9), createTime(18)]);
  });

  test("a ninth time is refused", async () => {
    const { scope, profileId } = await openSchedule();
    await Promise.all(Array.from({ length: 7 }, () => addPostingTime(scope, profileId)));

    await expect(addPostingTime(scope, profileId)).rejects.toMatchObject({
      messageKey: "planning.times.limitReached",
    });
  });

  test("concurrent toggles all apply, and a time without weekdays is ignored", async () => {
    const { scope, profileId, timeId } = await openSchedule();

    await Promise.all(
      ALL_WEEKDAYS.map((weekday) => togglePostingWeekday(scope, profileId, timeId, weekday)),
    );

    expect(readPlan(scope, profileId).postingTimes).toEqual([]);
  });

  test("removing a time leaves other profiles unchanged", async () => {
    const { scope, profileId, timeId } = await openSchedule();
    const shopId = await addTestProfile(scope, "shop");
    await addPostingTime(scope, shopId);

    await removePostingTime(scope, profileId, timeId);

    expect(readPlan(scope, profileId).postingTimes).toEqual([]);
    expect(readPlan(scope, shopId).postingTimes).toHaveLength(1);
  });
});
