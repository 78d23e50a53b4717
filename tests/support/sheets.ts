import { fireEvent, screen } from "expo-router/testing-library";

import { advanceTimers } from "./renderApp";

/** Presses a sheet's button when the screen beneath it has one with the same name. */
export async function pressLastButton(name: string) {
  await fireEvent.press(screen.getAllByRole("button", { name }).at(-1));
  await advanceTimers();
}
