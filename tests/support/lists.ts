import { screen } from "expo-router/testing-library";

import type { FakeServices } from "@/dev/fakes/services";

import { pressControl, returnToApp } from "./renderApp";

/** The handles of the rendered rows, alphabetically: FlashList recycles rows in any order. */
export function getRowHandles() {
  return screen
    .queryAllByRole("button", { name: /^(Follow|Unfollow|Following) @/ })
    .map((button) => String(button.props.accessibilityLabel).split("@")[1])
    .sort();
}

export function openList(name: string) {
  return pressControl(new RegExp(`^${name}( ?[\\d,]+)?$`), "tab");
}

/** Emits a foreground event and confirms the action. */
export async function answerYes(services: FakeServices) {
  await returnToApp(services);
  await pressControl("Yes");
}
