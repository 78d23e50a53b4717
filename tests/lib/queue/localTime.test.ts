import { enUS } from "date-fns/locale/en-US";
import { runInThisContext } from "node:vm";

import { createFormatter } from "@/lib/i18n/formatter";
import { groupPostsByDay, listCalendarWeeks } from "@/lib/queue/calendar";
import { snoozePost } from "@/lib/queue/postCommands";
import { validateScheduledAt } from "@/lib/queue/postRules";
import { watchQueue } from "@/lib/queue/watchQueue";
import { addTestPost, getTestPost } from "@/tests/support/posts";
import {
  advanceClock,
  getPendingTimes,
  openQueueScope,
  START_TIME,
  startSynchronizer,
} from "@/tests/support/reminders";
import { addTestProfile, openTestScope, type TestScope } from "@/tests/support/scope";

const { formatTime } = createFormatter("en", true);

async function getReminderTimesAfterLaunch(scope: TestScope) {
  (await startSynchronizer(scope)).stop();
  return Object.values(getPendingTimes(scope));
}

describe.each([
  { name: "start", transition: "2027-03-14T07:00:00Z", snoozedTime: "03:05", hourCount: 23 },
  { name: "end", transition: "2027-11-07T06:00:00Z", snoozedTime: "01:05", hourCount: 25 },
])("at the $name of daylight saving time", ({ transition, snoozedTime, hourCount }) => {
  function getTime(minutesAfterTransition: number) {
    return new Date(Date.parse(transition) + minutesAfterTransition * 60_000);
  }

  test("a reminder that was set before it fires at the chosen local time", async () => {
    const { scope, profileId } = await openQueueScope();
    const scheduledAt = new Date(`${transition.slice(0, 10)}T09:00`);
    await addTestPost(scope, profileId, { scheduledAt });

    const actual = await getReminderTimesAfterLaunch(scope);

    expect(actual.map(formatTime)).toEqual(["09:00"]);
  });

  test("a snooze across it lasts 15 elapsed minutes", async () => {
    const { scope, profileId } = await openQueueScope(getTime(-70));
    const post = await addTestPost(scope, profileId, { scheduledAt: getTime(-10) });
    advanceClock(scope, 60);

    await snoozePost(scope, post.id, getTime(-10));

    const actual = new Date(getTestPost(scope, post.id).scheduledAt);
    expect([actual, formatTime(actual)]).toEqual([getTime(5), snoozedTime]);
  });

  test("the 2-minute rule counts elapsed minutes", () => {
    const now = getTime(-1);

    expect(validateScheduledAt(getTime(0), now)).not.toBeNull();
    expect(validateScheduledAt(getTime(1), now)).toBeNull();
  });

  test(`the calendar's day has ${hourCount} hours`, () => {
    const [sunday, monday] = listCalendarWeeks(getTime(0), "week", enUS).flat();

    expect((monday.getTime() - sunday.getTime()) / 3_600_000).toBe(hourCount);
  });
});

describe("after a time zone change", () => {
  // Jest gives tests a copy of process.env, and only the real one resets the time zone.
  const environment: NodeJS.ProcessEnv = runInThisContext("process.env");
  const originalTimeZone = environment.TZ;
  const scheduledAt = new Date("2027-01-14T18:00:00-05:00");

  async function addPostAndMoveToTokyo() {
    const { scope, profileId } = await openQueueScope();
    await addTestPost(scope, profileId, { scheduledAt });
    await getReminderTimesAfterLaunch(scope);
    environment.TZ = "Asia/Tokyo";
    return scope;
  }

  afterEach(() => {
    environment.TZ = originalTimeZone;
  });

  test("a reminder keeps its instant", async () => {
    const scope = await addPostAndMoveToTokyo();

    expect(await getReminderTimesAfterLaunch(scope)).toEqual([scheduledAt.toISOString()]);
  });

  test("a post moves to its new local day and time", async () => {
    const { posts } = (await addPostAndMoveToTokyo()).store.getState();

    expect([...groupPostsByDay(posts).keys()]).toEqual([Date.parse("2027-01-15T00:00:00+09:00")]);
    expect(formatTime(posts[0].scheduledAt)).toBe("08:00");
  });
});

test("watchQueue reports each midnight and each due time", async () => {
  jest.useFakeTimers({ now: START_TIME });
  const scope = await openTestScope();
  const scheduledAt = new Date("2027-01-14T09:00");
  await addTestPost(scope, await addTestProfile(scope), { scheduledAt });
  const actual: Date[] = [];

  const stopWatching = watchQueue(scope, (now) => actual.push(now));
  jest.advanceTimersByTime(24 * 3_600_000);
  stopWatching();

  expect(actual).toEqual([START_TIME, new Date("2027-01-14T00:00"), scheduledAt]);
});
