import { useShowError } from "@/components/ui/useShowError";
import { activateProfile } from "@/lib/profiles/profileCommands";
import { useOwnerScope } from "@/lib/storage/ownerScope";

/** Unlike useAction, this drops no tap: the last of several quick switches wins. */
export function useActivateProfile(): (profileId: string) => void {
  const scope = useOwnerScope();
  const showError = useShowError();
  return (profileId) => void activateProfile(scope, profileId).catch(showError);
}
