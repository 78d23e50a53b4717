import { useSegments } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";

import { useShowError } from "@/components/ui/useShowError";
import { dismissFollowQuestion } from "@/lib/relations/followCommands";
import { useOwnerData, useOwnerScope } from "@/lib/storage/ownerScope";

import { FollowQuestionSheet } from "./FollowQuestionSheet";

/** Asks the stored "Did you follow?" question at launch and on each return to the app. */
export function FollowQuestionHost(): ReactNode {
  const scope = useOwnerScope();
  const showError = useShowError();
  const segments: string[] = useSegments();
  const storedQuestion = useOwnerData((data) => data.followQuestions[0]);
  const [dueQuestion, setDueQuestion] = useState(storedQuestion);

  useEffect(
    () =>
      scope.services.lifecycle.onForeground(() =>
        setDueQuestion(scope.store.getState().followQuestions[0]),
      ),
    [scope],
  );

  // A reminder can open Post Now during the return. The question waits until that screen closes.
  if (dueQuestion === undefined || dueQuestion !== storedQuestion || segments.includes("posts")) {
    return null;
  }
  return (
    <FollowQuestionSheet
      question={dueQuestion}
      // The review has its own Undo, and a toast would cover its buttons.
      hasUndoToast={!segments.includes("review")}
      onDismiss={() => {
        // Closes the sheet even if the write fails.
        setDueQuestion(undefined);
        dismissFollowQuestion(scope).catch(showError);
      }}
    />
  );
}
