import { useEffect, useState } from "react";

import { watchQueue } from "@/lib/queue/watchQueue";
import { useOwnerScope } from "@/lib/storage/ownerScope";

/** The current time, refreshed whenever the status of a post or the date can have changed. */
export function useQueueTime(): Date {
  const scope = useOwnerScope();
  const [now, setNow] = useState(() => scope.services.clock.now());
  useEffect(() => watchQueue(scope, setNow), [scope]);
  return now;
}
