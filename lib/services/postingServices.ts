import type { ReminderScheduler } from "./reminderScheduler";

interface AppBadge {
  setCount(count: number): Promise<void>;
}

interface CameraRoll {
  /** Requests add-only access first. */
  savePhoto(uri: string): Promise<"saved" | "denied">;
}

interface Clipboard {
  copyText(text: string): Promise<void>;
}

/** The capabilities that reminders and Post Now use. */
export interface PostingServices {
  appBadge: AppBadge;
  cameraRoll: CameraRoll;
  clipboard: Clipboard;
  reminders: ReminderScheduler;
}
