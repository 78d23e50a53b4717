import { createStore, type StoreApi } from "zustand";

import type { Profile } from "@/lib/profiles/records";
import type { PickedFile } from "@/lib/services/documentPicker";
import type { OwnerScope } from "@/lib/storage/ownerScope";

import type { FileFailure, ImportFailure, IncompleteSelection } from "./errors";
import { createImportPreview, type ImportPreview } from "./importPreview";
import { importRelations } from "./importRelations";

export interface ChoosingState {
  step: "choosing";
  /** The files that are kept until the missing one is added. */
  incompleteSelection: IncompleteSelection | null;
  failure: FileFailure | null;
}

type ImportState =
  ChoosingState | { step: "reading" } | { step: "preview"; preview: ImportPreview };

/** The steps of one visit to the Import screen. It stores nothing. */
export interface ImportSession {
  store: StoreApi<ImportState>;
  /** The progress of reading. A store of its own, so that it re-renders only the progress bar. */
  percentStore: StoreApi<number>;
  /** Reads `files` together with the kept ones. */
  addFiles(profile: Profile, files: readonly PickedFile[]): Promise<void>;
  /** Reads the last selection again. For another profile, the kept files are dropped. */
  retryImport(profile: Profile): Promise<void>;
  /** Stops reading, and returns to the state before it. */
  cancelReading(): void;
  /** Forgets the kept files and the preview. */
  clearSelection(): void;
}

const INITIAL_STATE: ChoosingState = { step: "choosing", incompleteSelection: null, failure: null };

function applyFailure(state: ChoosingState, failure: ImportFailure): ChoosingState {
  if (failure.code === "conflicting_lists") {
    // A kept file can be the cause, and would fail every further attempt.
    return { ...INITIAL_STATE, failure };
  }
  if (!("listFiles" in failure)) {
    return { ...state, failure };
  }
  const keptFiles = state.incompleteSelection?.listFiles ?? [];
  const hasAddedNoList =
    keptFiles.length > 0 && failure.listFiles.every((file) => keptFiles.includes(file));
  return hasAddedNoList
    ? { ...state, failure: { code: "unrecognized_file", fileName: null } }
    : { ...INITIAL_STATE, incompleteSelection: failure };
}

export function createImportSession(scope: OwnerScope): ImportSession {
  const store = createStore<ImportState>(() => INITIAL_STATE);
  const percentStore = createStore<number>(() => 0);
  let choosingState = INITIAL_STATE;
  let addedFiles: readonly PickedFile[] = [];
  let lastProfileId: string | null = null;
  let abortController = new AbortController();

  function showChoosingState(state: ChoosingState): void {
    choosingState = state;
    store.setState(state, true);
  }

  function reportProgress(fraction: number): void {
    percentStore.setState(Math.floor(fraction * 100));
  }

  function listSelectedFiles(): PickedFile[] {
    // A file that is picked again replaces the kept one.
    const keptFiles = (choosingState.incompleteSelection?.listFiles ?? []).filter(
      (keptFile) => !addedFiles.some((file) => file.name === keptFile.name),
    );
    return [...keptFiles, ...addedFiles];
  }

  async function runImport(profile: Profile): Promise<void> {
    if (profile.id !== lastProfileId) {
      // List files name no owner, so nothing else would stop them from joining another export.
      choosingState = INITIAL_STATE;
      lastProfileId = profile.id;
    }
    abortController.abort();
    abortController = new AbortController();
    const { signal } = abortController;
    percentStore.setState(0);
    store.setState({ step: "reading" }, true);
    try {
      const options = { profileHandle: profile.handle, signal, onProgress: reportProgress };
      const result = await importRelations(listSelectedFiles(), options);
      const outcome =
        result.outcome === "ok"
          ? await createImportPreview(scope, profile.id, result)
          : result.failure;
      if (signal.aborted) {
        return;
      }
      if ("code" in outcome) {
        showChoosingState(applyFailure(choosingState, outcome));
      } else {
        store.setState({ step: "preview", preview: outcome }, true);
      }
    } catch (error) {
      if (!signal.aborted) {
        showChoosingState(choosingState);
        throw error;
      }
    }
  }

  return {
    store,
    percentStore,
    addFiles(profile, files) {
      addedFiles = files;
      return runImport(profile);
    },
    retryImport: runImport,
    cancelReading() {
      abortController.abort();
      showChoosingState(choosingState);
    },
    clearSelection: () => showChoosingState(INITIAL_STATE),
  };
}
