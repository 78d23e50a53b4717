import { useState } from "react";

import { type Action, useAction } from "@/components/ui/useAction";
import { reportError } from "@/lib/errors/reportError";
import { setSharingState } from "@/lib/queue/postCommands";
import type { QueuedPost } from "@/lib/queue/records";
import { type ShareOutcome, sharePost } from "@/lib/queue/sharePost";
import { useOwnerScope } from "@/lib/storage/ownerScope";

type SharingStep =
  | { name: "idle" }
  | { name: "missingApp"; outcome: ShareOutcome }
  | { name: "question"; outcome: ShareOutcome | null };

interface PostSharing {
  step: SharingStep;
  share: Action<[]>;
  askQuestion(outcome: ShareOutcome): void;
  dismissQuestion(): void;
}

/** The steps from "Copy caption & open" to "Posted?". */
export function usePostSharing(post: QueuedPost): PostSharing {
  const scope = useOwnerScope();
  const [step, setStep] = useState<SharingStep>(
    post.isAwaitingConfirmation ? { name: "question", outcome: null } : { name: "idle" },
  );

  // The step changes once the share sheet has closed; on iOS, the app's sheet would cover it.
  const share = useAction(async () => {
    const outcome = await sharePost(scope, post);
    setStep(
      outcome.isInstagramInstalled
        ? { name: "question", outcome }
        : { name: "missingApp", outcome },
    );
  });

  return {
    step,
    share,
    askQuestion: (outcome) => setStep({ name: "question", outcome }),
    dismissQuestion() {
      setStep({ name: "idle" });
      setSharingState(scope, post.id, { isAwaitingConfirmation: false }).catch(reportError);
    },
  };
}
