import type { Links } from "@/lib/services/links";

/** `handle` matches HANDLE_PATTERN, so it needs no escaping. */
export function getProfileUrl(handle: string): string {
  return `https://www.instagram.com/${handle}/`;
}

/** Opens the profile in Instagram's app, or on its website when the app is not installed. */
export async function openProfileLink(links: Links, handle: string): Promise<void> {
  const appUrl = `instagram://user?username=${handle}`;
  await links.openUrl((await links.canOpenUrl(appUrl)) ? appUrl : getProfileUrl(handle));
}
