import type { FakeDisk } from "./disk";
import type { FakeClock } from "./system";

/** The state that fakes share. */
export interface FakeEnvironment {
  disk: FakeDisk;
  clock: FakeClock;
}
