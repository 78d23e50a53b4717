import { act, screen } from "expo-router/testing-library";

import { addTestPost } from "@/tests/support/posts";
import { advanceClock, openQueueScope } from "@/tests/support/reminders";
import {
  advanceTimers,
  enterText,
  pressControl,
  renderSignedInApp,
} from "@/tests/support/renderApp";

async function renderWithScheduledPost(initialUrl: string) {
  const { scope, profileId } = await openQueueScope();
  const post = await addTestPost(scope, profileId);
  const app = await renderSignedInApp(scope, initialUrl);

  async function openReminder() {
    advanceClock(scope, 61);
    await act(() => {
      scope.services.reminders.fireDueReminders();
      scope.services.reminders.tapReminder(post.id);
    });
    await advanceTimers();
  }
  return { app, openReminder };
}

test("snoozing a reminder that interrupted the editor returns to the unsaved caption", async () => {
  const { app, openReminder } = await renderWithScheduledPost("/editor");
  await enterText("Caption", "Unsaved text");
  await openReminder();

  await pressControl("Later");

  expect(app.getPathname()).toBe("/editor");
  expect(screen.getByLabelText("Caption")).toHaveDisplayValue("Unsaved text");
});

test("an open sheet does not cover the post that a reminder opens", async () => {
  const { openReminder } = await renderWithScheduledPost("/settings");
  await pressControl(/Delete all data/);

  await openReminder();

  expect(screen.queryByText("Delete all data?", { includeHiddenElements: true })).toBeNull();
});
