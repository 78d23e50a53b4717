import createClient from "openapi-fetch";

import type { Services } from "@/lib/services/services";

import type { paths } from "./schema.gen";
import type { Session } from "./types";

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiFailure =
  "offline" | "unreachable" | "timeout" | "refused" | "rate_limited" | "server_error";

export class ApiError extends Error {
  override name = "ApiError";

  constructor(
    readonly failure: ApiFailure,
    readonly retryAfterSeconds = 0,
    options?: ErrorOptions,
  ) {
    super(`API request failed: ${failure}`, options);
  }
}

/** Every method rejects with an ApiError. */
export interface AuthApi {
  /** Resolves to the number of seconds until a resend is allowed. */
  requestCode(email: string, language: string): Promise<number>;
  verifyCode(email: string, code: string): Promise<Session>;
  signOut(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
}

function getRetryAfterSeconds(response: Response): number {
  return Number(response.headers.get("Retry-After")) || 0;
}

function classifyStatus(status: number): ApiFailure {
  if (status === 429) {
    return "rate_limited";
  }
  return status === 400 || status === 401 ? "refused" : "server_error";
}

export function createAuthApi(services: Pick<Services, "apiUrl" | "fetch" | "network">): AuthApi {
  const client = createClient<paths>({ baseUrl: services.apiUrl, fetch: services.fetch });

  async function sendRequest<Result extends { response: Response }>(
    send: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const result = await send(controller.signal)
      .catch(async (cause: unknown) => {
        if (controller.signal.aborted) {
          throw new ApiError("timeout", 0, { cause });
        }
        const isOffline = await services.network.isOffline();
        throw new ApiError(isOffline ? "offline" : "unreachable", 0, { cause });
      })
      .finally(() => clearTimeout(timer));
    const { response } = result;
    if (!response.ok) {
      throw new ApiError(classifyStatus(response.status), getRetryAfterSeconds(response));
    }
    return result;
  }

  const createBearerHeaders = (token: string): HeadersInit => ({
    Authorization: `Bearer ${token}`,
  });

  return {
    async requestCode(email, language) {
      const { response } = await sendRequest((signal) =>
        client.POST("/auth/request", { body: { email, language }, signal }),
      );
      return getRetryAfterSeconds(response);
    },
    async verifyCode(email, code) {
      const { data } = await sendRequest((signal) =>
        client.POST("/auth/verify", { body: { email, code }, signal }),
      );
      if (data === undefined) {
        throw new ApiError("server_error");
      }
      return data;
    },
    async signOut(token) {
      await sendRequest((signal) =>
        client.POST("/auth/signout", { headers: createBearerHeaders(token), signal }),
      );
    },
    async deleteAccount(token) {
      await sendRequest((signal) =>
        client.DELETE("/auth/account", { headers: createBearerHeaders(token), signal }),
      );
    },
  };
}

export function hasFailure(error: unknown, failure: ApiFailure): boolean {
  return error instanceof ApiError && error.failure === failure;
}
