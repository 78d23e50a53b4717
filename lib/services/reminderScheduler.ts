/** "undetermined" means that a request shows the system's dialog; "denied" that it does not. */
export type PermissionStatus = "granted" | "denied" | "undetermined";

interface ReminderPayload {
  title: string;
  body: string;
  imageUri: string;
  /** The number on the app icon once the reminder is delivered. */
  badgeCount: number;
  /** The reminder offers the snooze action while this is positive. */
  remainingSnoozeCount: number;
}

export interface Reminder {
  id: string;
  at: Date;
  payload: ReminderPayload;
}

export type ReminderHandler = (reminder: Reminder) => void;

/** Local notifications. Each `on…` method that returns a function returns its unsubscriber. */
export interface ReminderScheduler {
  /** Sets the texts that the system shows for all reminders. Call before `schedule`. */
  setLabels(labels: { channelName: string; snoozeAction: string }): Promise<void>;
  /**
   * Replaces the pending reminder that has `id`. `at` must be in the future. Resolves to the
   * notification ID, or to null without the permission.
   */
  schedule(id: string, at: Date, payload: ReminderPayload): Promise<string | null>;
  cancel(id: string): Promise<void>;
  /** Removes a delivered reminder from the notification center. */
  dismiss(id: string): Promise<void>;
  /** Cancels and dismisses every reminder. */
  removeAll(): Promise<void>;
  listPending(): Promise<Reminder[]>;
  listDelivered(): Promise<Reminder[]>;
  permissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<void>;
  /** Without exact alarms, Android can deliver a reminder late. Always true on iOS. */
  canScheduleExactly(): Promise<boolean>;
  /** Opens the system's settings page and resolves when the owner returns. */
  requestExactAlarms(): Promise<void>;
  /** For a reminder that arrives while the app is in the foreground. */
  onDeliver(handler: () => void): () => void;
  /** For a tap on a reminder, including the tap that launched the app. */
  onOpen(handler: ReminderHandler): () => void;
  /** For the snooze action, including the one that launched the app. */
  onSnooze(handler: ReminderHandler): () => void;
  /**
   * For the snooze action on Android while no `onSnooze` handler exists. Call at module scope:
   * Android then runs the bundle without rendering the app.
   */
  onBackgroundSnooze(handler: (reminder: Reminder) => Promise<void>): void;
}
