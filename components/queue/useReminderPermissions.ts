import { useStore } from "zustand";

import type { PermissionStatus } from "@/lib/services/reminderScheduler";
import { useServices } from "@/lib/services/ServicesContext";

import { useReminderSynchronizer } from "./ReminderSynchronizerContext";

interface ReminderPermissions {
  /** Null until it has been read from the system. */
  notificationStatus: PermissionStatus | null;
  /** Always true on iOS. */
  canScheduleExactly: boolean;
  /** Shows the system's dialog, or opens the system settings once the dialog is unavailable. */
  requestNotifications(): Promise<void>;
  requestExactAlarms(): Promise<void>;
}

/** The statuses are read from the system on launch, on foreground and after each request. */
export function useReminderPermissions(): ReminderPermissions {
  const { links, reminders } = useServices();
  const synchronizer = useReminderSynchronizer();
  const { permission, canScheduleExactly } = useStore(synchronizer);

  return {
    notificationStatus: permission,
    canScheduleExactly,
    async requestNotifications() {
      await (permission === "undetermined"
        ? reminders.requestPermission()
        : links.openSystemSettings());
      await synchronizer.synchronize();
    },
    async requestExactAlarms() {
      await reminders.requestExactAlarms();
      await synchronizer.synchronize();
    },
  };
}
