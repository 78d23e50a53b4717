import { createAuthApi } from "@/lib/api/authApi";
import type { Session } from "@/lib/api/types";
import type { Services } from "@/lib/services/services";

interface InboxMessage {
  subject: string;
  to: { address: string }[];
}

/** Returns the code in the newest message that the MailDev inbox holds for `email`. */
export async function readSignInCode(inboxUrl: string, email: string): Promise<string> {
  const messages: InboxMessage[] = await (await fetch(`${inboxUrl}/api/email`)).json();
  const message = messages.findLast(({ to }) => to.some(({ address }) => address === email));
  const code = message?.subject.match(/\d{6}/)?.[0];
  if (code === undefined) {
    throw new Error(`The inbox at ${inboxUrl} has no code for ${email}`);
  }
  return code;
}

/** Addresses are unique, because the server limits the codes that it sends to each. */
export function createTestEmail(): string {
  return `test-${crypto.randomUUID().slice(0, 8)}@example.com`;
}

/** Signs in a new owner through the real server and the inbox. */
export async function createTestSession(services: Services, inboxUrl: string): Promise<Session> {
  const api = createAuthApi(services);
  const email = createTestEmail();
  await api.requestCode(email, "en");
  return api.verifyCode(email, await readSignInCode(inboxUrl, email));
}
