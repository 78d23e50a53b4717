import type { TFunction } from "i18next";
import { createStore, type StoreApi } from "zustand/vanilla";

import { reportError } from "@/lib/errors/reportError";
import type { PermissionStatus, Reminder } from "@/lib/services/reminderScheduler";
import type { OwnerScope } from "@/lib/storage/ownerScope";

import { buildReminders } from "./buildReminders";
import { filterPostsByStatus, findPost, isScheduledAt } from "./postRules";
import { runWithReminderLock } from "./reminderLock";
import { watchQueue } from "./watchQueue";

/**
 * A pending reminder this close to its time is not replaced. If the time passed during the call,
 * Android would drop both the old and the new one.
 */
const REPLACEMENT_MARGIN_MS = 5000;

interface ReminderStatus {
  /** Null until it has been read from the system. */
  permission: PermissionStatus | null;
  canScheduleExactly: boolean;
  /** Whether a call to the system failed during the last synchronization. */
  hasFailed: boolean;
}

export interface ReminderSynchronizer extends Omit<StoreApi<ReminderStatus>, "setState"> {
  /** Synchronizes now and after every change. Returns the function that stops it. */
  start(): () => void;
  /** Never rejects: a failure sets `hasFailed`, and the next synchronization tries again. */
  synchronize(): Promise<void>;
}

/** Keeps the system's reminders and the app badge equal to what the stored posts require. */
export function createReminderSynchronizer(scope: OwnerScope, t: TFunction): ReminderSynchronizer {
  const { store } = scope;
  const { appBadge, clock, reminders } = scope.services;
  const { setState, ...statusStore } = createStore<ReminderStatus>(() => ({
    permission: null,
    canScheduleExactly: true,
    hasFailed: false,
  }));
  /**
   * What this instance has scheduled, by reminder ID. It starts empty, so a launch schedules
   * everything again: after a force stop, Android lists reminders whose alarms no longer exist.
   */
  let signaturesById = new Map<string, string>();
  let isStopped = false;

  function isObsolete({ id, at }: Reminder): boolean {
    return !isScheduledAt(findPost(store.getState(), id), at);
  }

  async function scheduleReminder(reminder: Reminder, isPending: boolean): Promise<void> {
    const remainingMs = reminder.at.getTime() - clock.now().getTime();
    if (remainingMs > (isPending ? REPLACEMENT_MARGIN_MS : 0)) {
      await reminders.schedule(reminder.id, reminder.at, reminder.payload);
    }
  }

  /** One failure does not keep the other reminders from being scheduled. */
  async function scheduleMissingReminders(
    required: Reminder[],
    pendingIds: Set<string>,
  ): Promise<void> {
    const previousSignatures = signaturesById;
    signaturesById = new Map();
    const errors: unknown[] = [];
    for (const reminder of required) {
      // An alarm keeps the precision that was permitted when it was scheduled.
      const signature = JSON.stringify([reminder, statusStore.getState().canScheduleExactly]);
      const isPending = pendingIds.has(reminder.id);
      try {
        if (!isPending || previousSignatures.get(reminder.id) !== signature) {
          await scheduleReminder(reminder, isPending);
        }
        signaturesById.set(reminder.id, signature);
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) {
      throw new Error(`Cannot schedule ${errors.length} reminders`, { cause: errors[0] });
    }
  }

  async function synchronizePending(): Promise<void> {
    const permission = await reminders.permissionStatus();
    setState({ permission, canScheduleExactly: await reminders.canScheduleExactly() });
    await reminders.setLabels({
      channelName: t("queue.reminder.channelName"),
      snoozeAction: t("queue.later"),
    });
    const now = clock.now();
    const required = buildReminders(store, now, t);
    const pendingIds = new Set<string>();
    for (const reminder of await reminders.listPending()) {
      // A due post keeps its pending reminder, because the system may be about to deliver it.
      const isNeeded = reminder.at <= now || required.some(({ id }) => id === reminder.id);
      if (isNeeded && !isObsolete(reminder)) {
        pendingIds.add(reminder.id);
      } else {
        await reminders.cancel(reminder.id);
      }
    }
    if (permission === "granted") {
      await scheduleMissingReminders(required, pendingIds);
    }
  }

  async function synchronizeDelivered(): Promise<void> {
    for (const { id } of (await reminders.listDelivered()).filter(isObsolete)) {
      await reminders.dismiss(id);
    }
    // Counted last, because a count of 0 dismisses all of the app's notifications on Android.
    await appBadge.setCount(filterPostsByStatus(store.getState().posts, "due", clock.now()).length);
  }

  function synchronize(): Promise<void> {
    return runWithReminderLock(async () => {
      if (isStopped) {
        return;
      }
      // An update reloads the tables, which a background snooze can have changed.
      await store.update((data) => data).catch(reportError);
      try {
        await synchronizePending();
        setState({ hasFailed: false });
      } catch (error) {
        reportError(error);
        setState({ hasFailed: true });
      }
      await synchronizeDelivered().catch(reportError);
    });
  }

  return {
    ...statusStore,
    synchronize,
    start() {
      isStopped = false;
      const stopWatching = watchQueue(scope, () => void synchronize());
      return () => {
        isStopped = true;
        stopWatching();
      };
    },
  };
}
