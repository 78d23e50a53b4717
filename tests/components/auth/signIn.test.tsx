import { screen } from "expo-router/testing-library";

import { createFakeServices } from "@/dev/fakes/services";
import { createErrorResponse, createFakeApi, VALID_CODE } from "@/tests/support/fakeApi";
import { advanceTimers, enterText, pressControl, renderApp } from "@/tests/support/renderApp";
import { addTestProfile, fillDisk, openTestScope } from "@/tests/support/scope";

async function renderSignIn() {
  const api = createFakeApi();
  const services = createFakeServices({ sendRequest: api });
  const app = await renderApp(services);
  return { api, services, app };
}

async function submitEmail(email = "owner@example.com") {
  await enterText("E-mail", email);
  await pressControl("Send code");
}

function waitForAbort(request) {
  return new Promise((_, reject) => request.signal.addEventListener("abort", reject));
}

describe("the e-mail step", () => {
  test("sends the normalized address and the language", async () => {
    const { api } = await renderSignIn();

    await submitEmail(" Owner@Example.com ");

    const actual = await api.mock.calls[0][0].json();
    expect(actual).toEqual({ email: "owner@example.com", language: "en" });
  });

  test("refuses a malformed address without a request", async () => {
    const { api } = await renderSignIn();

    await submitEmail("owner@example");

    expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
    expect(api).not.toHaveBeenCalled();
  });

  test("is busy until 15 seconds have passed, then offers to try again", async () => {
    const { api } = await renderSignIn();
    api.mockImplementationOnce(waitForAbort);

    await submitEmail();
    await advanceTimers(14_000);
    expect(screen.getByRole("button", { name: "Send code" })).toBeBusy();
    await advanceTimers(1000);

    expect(screen.getByText("The server took too long to answer.")).toBeOnTheScreen();
    await pressControl("Try again");
    expect(screen.getByLabelText("6-digit code")).toBeOnTheScreen();
  });

  test("says that sign-in needs the network when offline", async () => {
    const { services } = await renderSignIn();
    services.network.isAirplaneMode = true;

    await submitEmail();

    expect(screen.getByText("You’re offline. Signing in needs the network.")).toBeOnTheScreen();
  });

  test("distinguishes an unreachable server from being offline", async () => {
    const { api } = await renderSignIn();
    api.mockRejectedValueOnce(new TypeError("Network request failed"));

    await submitEmail();

    expect(screen.getByText(/server can’t be reached/)).toBeOnTheScreen();
  });

  test.each([
    [42, "42 seconds"],
    [1500, "25 minutes"],
    [86_000, "24 hours"],
  ])("shows a Retry-After of %d as %s", async (retryAfterSeconds, expected) => {
    const { api } = await renderSignIn();
    api.mockResolvedValueOnce(createErrorResponse(429, retryAfterSeconds));

    await submitEmail();

    expect(screen.getByText(new RegExp(`Wait ${expected},`))).toBeOnTheScreen();
  });

  test("accepts an earlier code while sending is rate limited", async () => {
    const { api, app } = await renderSignIn();
    api.mockResolvedValueOnce(createErrorResponse(429, 42));
    await submitEmail();

    await pressControl("I already have a code");
    await enterText("6-digit code", VALID_CODE);

    expect(app.getPathname()).toBe("/accounts/new");
  });
});

describe("the code step", () => {
  test("submits a pasted code that contains other characters", async () => {
    const { services } = await renderSignIn();
    await submitEmail();

    await enterText("6-digit code", "Code: 123 456");

    expect(await services.tokenStorage.readToken()).toBe("test-token");
  });

  test("enables autofill of a one-time code", async () => {
    await renderSignIn();

    await submitEmail();

    expect(screen.getByLabelText("6-digit code")).toHaveProp("autoComplete", "one-time-code");
  });

  test("reports a wrong code and clears it", async () => {
    await renderSignIn();
    await submitEmail();

    await enterText("6-digit code", "000000");

    expect(screen.getByText(/^Code not valid/)).toBeOnTheScreen();
    expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
  });

  test("allows a resend only after the Retry-After interval", async () => {
    const { api } = await renderSignIn();
    await submitEmail();
    expect(screen.getByRole("button", { name: "Resend in 1:00" })).toBeDisabled();

    await advanceTimers(60_000);
    await pressControl("Resend code");

    expect(api).toHaveBeenCalledTimes(2);
  });

  test("returns to the e-mail step with the address filled in", async () => {
    await renderSignIn();
    await submitEmail();

    await pressControl("Use a different e-mail");

    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("owner@example.com");
  });

  test("opens Accounts when the owner has a profile", async () => {
    const { services, app } = await renderSignIn();
    await addTestProfile(await openTestScope(services));
    await submitEmail();

    await enterText("6-digit code", VALID_CODE);

    expect(app.getPathname()).toBe("/");
  });

  test("reports a session that cannot be stored", async () => {
    const { services } = await renderSignIn();
    await submitEmail();
    fillDisk(services);

    await enterText("6-digit code", VALID_CODE);

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  });
});
