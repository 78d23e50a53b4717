import { useEffect, useMemo, useState } from "react";

import { reportError } from "@/lib/errors/reportError";
import { useOwnerData, useOwnerScope } from "@/lib/storage/ownerScope";

import { createPersonSearch, type SearchResults } from "./personSearch";

/** Returns the results so far for the normalized `query`, or those of the previous query. */
export function usePersonSearch(query: string): (SearchResults & { query: string }) | null {
  const { store } = useOwnerScope();
  const snapshots = useOwnerData((data) => data.snapshots);
  const pendingActions = useOwnerData((data) => data.pendingActions);
  const searchPeople = useMemo(() => createPersonSearch(store), [store]);
  const [results, setResults] = useState<(SearchResults & { query: string }) | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    searchPeople(query, (latest) => setResults({ ...latest, query }), controller.signal).catch(
      (error: unknown) => controller.signal.aborted || reportError(error),
    );
    return () => controller.abort();
  }, [searchPeople, query, snapshots, pendingActions]);

  return results;
}
