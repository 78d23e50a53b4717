import { createFakeServices } from "@/dev/fakes/services";
import { createAuthApi } from "@/lib/api/authApi";
import { createErrorResponse, VALID_CODE } from "@/tests/support/fakeApi";

function verifyCode(sendRequest: (request: Request) => Promise<Response>) {
  return createAuthApi(createFakeServices({ sendRequest })).verifyCode(
    "owner@example.com",
    VALID_CODE,
  );
}

test.each([
  [400, "refused"],
  [401, "refused"],
  [429, "rate_limited"],
  [500, "server_error"],
])("status %d rejects with the failure %s", async (status, expected) => {
  const actual = verifyCode(async () => createErrorResponse(status));

  await expect(actual).rejects.toMatchObject({ failure: expected });
});

test("a request times out after exactly 15 seconds", async () => {
  jest.useFakeTimers();
  const handleError = jest.fn();
  verifyCode(
    ({ signal }) => new Promise((_, reject) => signal.addEventListener("abort", reject)),
  ).catch(handleError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ failure: "timeout" }));
});
