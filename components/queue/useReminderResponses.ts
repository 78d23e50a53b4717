import { useEffect, useEffectEvent } from "react";

import { useShowError } from "@/components/ui/useShowError";
import type { Reminder } from "@/lib/services/reminderScheduler";
import { useOwnerScope } from "@/lib/storage/ownerScope";

import { openPost } from "./navigation";
import { useSnoozePost } from "./useSnoozePost";

/** Opens Post Now for a tapped reminder or an unanswered "Posted?", and applies "Later". */
export function useReminderResponses(): void {
  const { services, store } = useOwnerScope();
  const snoozePost = useSnoozePost();
  const showError = useShowError();

  const handleSnooze = useEffectEvent(({ id, at }: Reminder) => {
    snoozePost(id, at).catch((error) => {
      // No further reminder will come, so the owner must see the post now.
      openPost(id);
      showError(error);
    });
  });

  useEffect(() => {
    // Before the subscriptions, so that a reminder that launched the app ends up on top.
    const unconfirmedPost = store.getState().posts.find((post) => post.isAwaitingConfirmation);
    if (unconfirmedPost !== undefined) {
      openPost(unconfirmedPost.id);
    }
    const unsubscribers = [
      services.reminders.onOpen(({ id }) => openPost(id)),
      services.reminders.onSnooze((reminder) => handleSnooze(reminder)),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [services, store]);
}
