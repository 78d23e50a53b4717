export interface Clock {
  now(): Date;
}

export interface AppLifecycle {
  /** Calls `handler` each time the app returns to the foreground. Returns the unsubscriber. */
  onForeground(handler: () => void): () => void;
}

export interface NetworkStatus {
  isOffline(): Promise<boolean>;
}

export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** Null when the platform does not report the setting. */
  uses24HourClock(): boolean | null;
}
