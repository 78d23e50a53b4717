import { TEST_OWNER } from "./scope";

export const VALID_CODE = "123456";

export function createErrorResponse(status: number, retryAfterSeconds?: number) {
  const headers = retryAfterSeconds ? { "Retry-After": String(retryAfterSeconds) } : {};
  return new Response(JSON.stringify({ code: "error" }), { status, headers });
}

/** Answers like the server's successful paths. The end-to-end tests use the real server. */
export function createFakeApi(owner = TEST_OWNER) {
  return jest.fn(async (request: Request) => {
    if (!request.url.endsWith("/auth/verify")) {
      return new Response(null, { status: 204, headers: { "Retry-After": "60" } });
    }
    const { code } = await request.clone().json();
    return code === VALID_CODE
      ? new Response(JSON.stringify({ token: "test-token", owner }))
      : createErrorResponse(401);
  });
}
