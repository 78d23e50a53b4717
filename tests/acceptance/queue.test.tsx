import { act, screen } from "expo-router/testing-library";

import { choosePhoto, openEditorScope, pickValue } from "@/tests/support/editor";
import { addTestPost } from "@/tests/support/posts";
import { advanceClock, openQueueScope } from "@/tests/support/reminders";
import { advanceTimers, pressControl, renderSignedInApp } from "@/tests/support/renderApp";
import { readStoredData } from "@/tests/support/scope";
import { pressLastButton } from "@/tests/support/sheets";

test("acceptance 7: a photo queued 3 minutes ahead sends a reminder that opens it as Due", async () => {
  const { scope } = await openEditorScope();
  const { reminders } = scope.services;
  const app = await renderSignedInApp(scope, "/queue");
  await pressControl("Add a post");
  await choosePhoto(scope);
  await pickValue("Date", "2027-01-13T10:33");
  await pickValue("Time", "2027-01-13T10:33");
  await pressControl("Save");
  expect(reminders.fireDueReminders()).toEqual([]);

  await advanceTimers(3 * 60_000);
  const [reminder] = await act(() => reminders.fireDueReminders());
  await act(() => reminders.tapReminder(reminder.id));
  await advanceTimers();

  expect(reminder.payload.title).toBe("Time to post on @studio");
  expect(app.getPathname()).toBe(`/posts/${reminder.id}`);
  expect(screen.getByRole("button", { name: "Copy caption & open" })).toBeOnTheScreen();
  expect(screen.getByText("Due")).toBeOnTheScreen();
});

test("acceptance 8: Later schedules a due post 15 minutes later with snoozeCount 1", async () => {
  const { scope, profileId } = await openQueueScope();
  await addTestPost(scope, profileId);
  advanceClock(scope, 60);
  await renderSignedInApp(scope, "/queue");

  await pressControl(/11:30 AM, Due/);
  await pressControl("Later");

  expect(screen.getByRole("button", { name: /11:45 AM, Scheduled/ })).toBeOnTheScreen();
  expect((await readStoredData(scope)).posts).toMatchObject([{ snoozeCount: 1 }]);
  expect(await scope.services.reminders.listPending()).toMatchObject([
    { at: new Date("2027-01-13T11:45") },
  ]);
});

test("acceptance 10: removing a profile removes its posts, and no reminder fires", async () => {
  const { scope, profileId } = await openQueueScope();
  await addTestPost(scope, profileId);
  await addTestPost(scope, profileId);
  await renderSignedInApp(scope, `/accounts/${profileId}`);
  expect(await scope.services.reminders.listPending()).toHaveLength(2);

  await pressControl(/Remove account/);
  await pressLastButton("Remove account");
  advanceClock(scope, 60);

  expect((await readStoredData(scope)).posts).toEqual([]);
  expect(scope.services.reminders.fireDueReminders()).toEqual([]);
});
