import type {
  PermissionStatus,
  Reminder,
  ReminderHandler,
  ReminderScheduler,
} from "@/lib/services/reminderScheduler";

import type { FakeDisk } from "./disk";
import type { FakeEnvironment } from "./environment";

/** The limit of iOS. */
const MAX_PENDING_COUNT = 64;

/** What the operating system keeps while the app is not running. */
interface NotificationCenter {
  permission: PermissionStatus;
  /** The owner's answer to the next permission dialog. */
  nextPermission: PermissionStatus;
  hasExactAlarms: boolean;
  snoozeLabel: string | null;
  pending: Map<string, Reminder>;
  delivered: Map<string, Reminder>;
}

export interface FakeReminderScheduler extends ReminderScheduler {
  system: NotificationCenter;
  /** Delivers the pending reminders whose time has come, and returns all delivered ones. */
  fireDueReminders(): Reminder[];
  /** Acts as the owner's tap on a delivered reminder. */
  tapReminder(id: string): void;
  /** Acts as the owner's tap on the snooze action of a delivered reminder. */
  tapSnooze(id: string): Promise<void>;
}

/** Fakes on the same disk run on the same phone. */
const centersByDisk = new WeakMap<FakeDisk, NotificationCenter>();

function getNotificationCenter(disk: FakeDisk): NotificationCenter {
  const center = centersByDisk.get(disk) ?? {
    permission: "granted",
    nextPermission: "granted",
    hasExactAlarms: true,
    snoozeLabel: null,
    pending: new Map(),
    delivered: new Map(),
  };
  centersByDisk.set(disk, center);
  return center;
}

interface ResponseEmitter {
  handlers: Set<ReminderHandler>;
  emit: ReminderHandler;
  subscribe(handler: ReminderHandler): () => void;
}

/** Keeps a response that has no handler for the first subscriber, as after a cold start. */
function createResponseEmitter(): ResponseEmitter {
  const handlers = new Set<ReminderHandler>();
  const unhandledReminders: Reminder[] = [];
  return {
    handlers,
    emit(reminder) {
      if (handlers.size === 0) {
        unhandledReminders.push(reminder);
      }
      handlers.forEach((handler) => handler(reminder));
    },
    subscribe(handler) {
      handlers.add(handler);
      unhandledReminders.splice(0).forEach((reminder) => handler(reminder));
      return () => handlers.delete(handler);
    },
  };
}

export function createFakeReminderScheduler({
  disk,
  clock,
}: FakeEnvironment): FakeReminderScheduler {
  const system = getNotificationCenter(disk);
  const deliveryHandlers = new Set<() => void>();
  const openEmitter = createResponseEmitter();
  const snoozeEmitter = createResponseEmitter();
  let backgroundSnoozeHandler: ((reminder: Reminder) => Promise<void>) | null = null;

  function getDeliveredReminder(id: string): Reminder {
    const reminder = system.delivered.get(id);
    if (reminder === undefined) {
      throw new Error(`No delivered reminder has id "${id}"`);
    }
    return reminder;
  }

  return {
    system,
    fireDueReminders() {
      const dueReminders = [...system.pending.values()].filter(({ at }) => at <= clock.now());
      for (const reminder of dueReminders) {
        system.pending.delete(reminder.id);
        if (system.permission === "granted") {
          system.delivered.set(reminder.id, reminder);
          deliveryHandlers.forEach((handler) => handler());
        }
      }
      return [...system.delivered.values()];
    },
    tapReminder(id) {
      const reminder = getDeliveredReminder(id);
      system.delivered.delete(id);
      openEmitter.emit(reminder);
    },
    async tapSnooze(id) {
      const reminder = getDeliveredReminder(id);
      if (reminder.payload.remainingSnoozeCount === 0) {
        throw new Error(`Reminder "${id}" has no snooze action`);
      }
      if (backgroundSnoozeHandler !== null && snoozeEmitter.handlers.size === 0) {
        await backgroundSnoozeHandler(reminder);
      } else {
        snoozeEmitter.emit(reminder);
      }
    },
    async setLabels({ snoozeAction }) {
      system.snoozeLabel = snoozeAction;
    },
    async schedule(id, at, payload) {
      if (system.permission !== "granted") {
        return null;
      }
      if (at <= clock.now()) {
        throw new Error(`at ${at.toISOString()} is not in the future`);
      }
      if (!system.pending.has(id) && system.pending.size >= MAX_PENDING_COUNT) {
        throw new Error(`Cannot schedule "${id}": ${MAX_PENDING_COUNT} reminders are pending`);
      }
      system.pending.set(id, { id, at, payload });
      return id;
    },
    cancel: async (id) => void system.pending.delete(id),
    dismiss: async (id) => void system.delivered.delete(id),
    async removeAll() {
      system.pending.clear();
      system.delivered.clear();
    },
    listPending: async () => [...system.pending.values()],
    listDelivered: async () => [...system.delivered.values()],
    permissionStatus: async () => system.permission,
    async requestPermission() {
      if (system.permission === "undetermined") {
        system.permission = system.nextPermission;
      }
    },
    canScheduleExactly: async () => system.hasExactAlarms,
    async requestExactAlarms() {
      system.hasExactAlarms = true;
    },
    onDeliver(handler) {
      deliveryHandlers.add(handler);
      return () => deliveryHandlers.delete(handler);
    },
    onOpen: openEmitter.subscribe,
    onSnooze: snoozeEmitter.subscribe,
    onBackgroundSnooze(handler) {
      backgroundSnoozeHandler = handler;
    },
  };
}
