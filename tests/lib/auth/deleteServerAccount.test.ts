import { createFakeServices } from "@/dev/fakes/services";
import { deleteServerAccount } from "@/lib/auth/deleteServerAccount";
import { createFakeApi } from "@/tests/support/fakeApi";

test("without a stored token, deleting the account requires a new code", async () => {
  const services = createFakeServices({ sendRequest: createFakeApi() });

  expect(await deleteServerAccount(services)).toBe("needs_code");
});
