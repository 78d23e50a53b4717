import type { FakeServices } from "@/dev/fakes/services";
import { getDevUrl } from "@/dev/ports";
import { loadSampleData, type SampleOptions } from "@/dev/samples/sampleData";
import { createTestSession } from "@/dev/testLogin";
import { createSessionStore } from "@/lib/auth/sessionStore";
import type { OwnerScope } from "@/lib/storage/ownerScope";

import { CLOCK_OFFSET_KEY } from "./browserServices";

/** What the dev panel and the end-to-end tests control. Available as `window.rollcue`. */
export interface DevControls {
  services: FakeServices;
  /** Signs in a new owner, with sample data unless `samples` is null. Reload the page after it. */
  signInTestOwner(samples: SampleOptions | null): Promise<OwnerScope>;
  /** Acts as if the owner left the app and came back `minutes` later. */
  advanceClock(minutes: number): Promise<void>;
}

declare global {
  interface Window {
    rollcue: DevControls;
  }
}

export function createDevControls(services: FakeServices): DevControls {
  return {
    services,
    async signInTestOwner(samples) {
      const sessionStore = createSessionStore(services);
      const inboxUrl = getDevUrl(location.href, "inbox");
      await sessionStore.startSession(await createTestSession(services, inboxUrl));
      const session = sessionStore.getState();
      if (session.status !== "signedIn") {
        throw new Error(`Session status is "${session.status}"; expected "signedIn"`);
      }
      if (samples !== null) {
        await loadSampleData(session.scope, samples);
      }
      return session.scope;
    },
    async advanceClock(minutes) {
      services.clock.offsetMs += minutes * 60_000;
      await services.disk.writeEntry(CLOCK_OFFSET_KEY, services.clock.offsetMs);
      services.lifecycle.emitForeground();
    },
  };
}
