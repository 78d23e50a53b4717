import { type ReactNode, useEffect, useState } from "react";
import { useStore } from "zustand";

import { AccentScope } from "@/components/ui/AccentScope";
import { useAction } from "@/components/ui/useAction";
import { useShowError } from "@/components/ui/useShowError";
import { createImportSession } from "@/lib/import/importSession";
import type { Profile } from "@/lib/profiles/records";
import { useProfile } from "@/lib/profiles/useProfiles";
import { useOwnerScope } from "@/lib/storage/ownerScope";

import { ChoosingStep } from "./ChoosingStep";
import { PreviewStep } from "./PreviewStep";
import { ReadingStep } from "./ReadingStep";

export function ImportScreen({ profile: routeProfile }: { profile: Profile }): ReactNode {
  const scope = useOwnerScope();
  const showError = useShowError();
  const [session] = useState(() => createImportSession(scope));
  const state = useStore(session.store);
  // After a handle mismatch, the owner can continue with the profile that the export belongs to.
  const [profileId, setProfileId] = useState(routeProfile.id);
  const profile = useProfile(profileId) ?? routeProfile;

  useEffect(() => session.cancelReading, [session]);

  const picking = useAction(async () => {
    const files = await scope.services.documentPicker.pickFiles({ multiple: true });
    if (files.length > 0) {
      // Not awaited, so that the picker is available again as soon as reading is cancelled.
      session.addFiles(profile, files).catch(showError);
    }
  });

  function retryForProfile(exportProfile: Profile): void {
    setProfileId(exportProfile.id);
    session.retryImport(exportProfile).catch(showError);
  }

  return (
    <AccentScope accent={profile.accent}>
      {state.step === "choosing" && (
        <ChoosingStep
          profile={profile}
          state={state}
          isPicking={picking.isPending}
          onPickFiles={picking.run}
          onRetry={retryForProfile}
          onClear={session.clearSelection}
        />
      )}
      {state.step === "reading" && (
        <ReadingStep
          profile={profile}
          percentStore={session.percentStore}
          onCancel={session.cancelReading}
        />
      )}
      {state.step === "preview" && (
        <PreviewStep profile={profile} preview={state.preview} onDiscard={session.clearSelection} />
      )}
    </AccentScope>
  );
}
