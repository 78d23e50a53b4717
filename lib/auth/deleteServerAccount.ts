import { createAuthApi, hasFailure } from "@/lib/api/authApi";
import type { Services } from "@/lib/services/services";

/**
 * Deletes the owner on the server with the stored token. Resolves to "needs_code" when that token
 * is missing, expired or revoked. Rejects with an ApiError for any other failure.
 */
export async function deleteServerAccount(services: Services): Promise<"deleted" | "needs_code"> {
  const token = await services.tokenStorage.readToken();
  if (token === null) {
    return "needs_code";
  }
  try {
    await createAuthApi(services).deleteAccount(token);
    return "deleted";
  } catch (error) {
    if (hasFailure(error, "refused")) {
      return "needs_code";
    }
    throw error;
  }
}
