import type { Links } from "@/lib/services/links";
import type { AppLifecycle, Clock, NetworkStatus } from "@/lib/services/system";

export interface FakeClock extends Clock {
  /** Added to the system time, which Jest's and Playwright's fake timers control. */
  offsetMs: number;
  setTime(time: Date | string): void;
}

export function createFakeClock(): FakeClock {
  const clock: FakeClock = {
    offsetMs: 0,
    now: () => new Date(Date.now() + clock.offsetMs),
    setTime(time) {
      clock.offsetMs = new Date(time).getTime() - Date.now();
    },
  };
  return clock;
}

export interface FakeLifecycle extends AppLifecycle {
  emitForeground(): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const handlers = new Set<() => void>();
  return {
    onForeground(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emitForeground: () => [...handlers].forEach((handler) => handler()),
  };
}

export interface FakeNetwork extends NetworkStatus {
  isAirplaneMode: boolean;
}

export function createFakeNetwork(): FakeNetwork {
  const network: FakeNetwork = {
    isAirplaneMode: false,
    isOffline: async () => network.isAirplaneMode,
  };
  return network;
}

export interface FakeLinks extends Links {
  isInstagramInstalled: boolean;
  /** "app-settings:" stands for the system settings. */
  openedUrls: string[];
  onOpen: (url: string) => void;
}

export function createFakeLinks(): FakeLinks {
  const links: FakeLinks = {
    isInstagramInstalled: true,
    openedUrls: [],
    onOpen: () => {},
    canOpenUrl: async (url) => links.isInstagramInstalled || !url.startsWith("instagram:"),
    async openUrl(url) {
      if (!(await links.canOpenUrl(url))) {
        throw new Error(`No app can open url "${url}"`);
      }
      links.openedUrls.push(url);
      links.onOpen(url);
    },
    openSystemSettings: () => links.openUrl("app-settings:"),
  };
  return links;
}
