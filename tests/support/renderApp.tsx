import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";

import type { FakeServices } from "@/dev/fakes/services";
import { saveSession } from "@/lib/auth/sessionStore";
import { ServicesContext } from "@/lib/services/ServicesContext";

import type { TestScope } from "./scope";

/** Runs the timers and promises that are due within `milliseconds`. */
export async function advanceTimers(milliseconds = 500) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Launches the real routes on `services`. Jest's timers are fake from here on. */
export async function renderApp(services: FakeServices, initialUrl = "/") {
  const app = await renderRouter("./app", {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTimers();
  return app;
}

/**
 * Launches the app as the owner of `scope`. The app opens its own store on the same disk, so
 * prepare data before this call, and read it back with `readStoredData`.
 */
export async function renderSignedInApp({ services, owner }: TestScope, initialUrl = "/") {
  await saveSession(services, { owner, token: "test-token" });
  return renderApp(services, initialUrl);
}

export async function pressControl(name: string | RegExp, role = "button") {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTimers();
}

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTimers();
}

export async function returnToApp(services: FakeServices) {
  await act(() => services.lifecycle.emitForeground());
  await advanceTimers();
}
