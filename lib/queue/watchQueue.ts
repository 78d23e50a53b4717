import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";

import type { OwnerScope } from "@/lib/storage/ownerScope";

import { filterPostsByStatus } from "./postRules";
import type { QueuedPost } from "./records";

/** Until the next post becomes due or the local date changes, whichever comes first. */
function getRefreshDelayMs(posts: readonly QueuedPost[], now: Date): number {
  const nextMidnight = startOfDay(addDays(now, 1)).getTime();
  const dueTimes = filterPostsByStatus(posts, "scheduled", now).map((post) =>
    Date.parse(post.scheduledAt),
  );
  return Math.min(nextMidnight, ...dueTimes) - now.getTime();
}

/**
 * Calls `handler` now, and whenever anything derived from the posts, the profiles and the clock
 * can have changed. Returns the unsubscriber.
 */
export function watchQueue(
  { store, services }: OwnerScope,
  handler: (now: Date) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function notifyHandler(): void {
    const now = services.clock.now();
    clearTimeout(timer);
    timer = setTimeout(notifyHandler, getRefreshDelayMs(store.getState().posts, now));
    handler(now);
  }

  const unsubscribers = [
    store.subscribe((data, previous) => {
      if (data.posts !== previous.posts || data.profiles !== previous.profiles) {
        notifyHandler();
      }
    }),
    services.lifecycle.onForeground(notifyHandler),
    services.reminders.onDeliver(notifyHandler),
  ];
  notifyHandler();

  return () => {
    clearTimeout(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
