import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AccentScope } from "@/components/ui/AccentScope";
import { Avatar } from "@/components/ui/Avatar";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useAction } from "@/components/ui/useAction";
import type { Profile } from "@/lib/profiles/records";
import { findPendingAction, isSameEntry } from "@/lib/relations/decisionRules";
import { openProfile, removePendingAction, setKeepMark } from "@/lib/relations/followCommands";
import {
  getActionKind,
  getRelationshipName,
  getReviewListName,
  type Relationship,
} from "@/lib/relations/relationship";
import { useOwnerData, useOwnerScope } from "@/lib/storage/ownerScope";

import { OtherConnections } from "./OtherConnections";
import { ProfileReminder } from "./ProfileReminder";

interface ProfileActionSheetProps {
  profile: Profile;
  handle: string;
  relationship: Relationship;
  onClose(): void;
}

export function ProfileActionSheet({
  profile,
  handle,
  relationship,
  onClose,
}: ProfileActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const profileId = profile.id;
  const kind = getActionKind(relationship);
  const listName = getReviewListName(relationship);
  const mark = listName && { profileId, listName, handle };
  const isKept = useOwnerData(
    (data) => mark !== null && data.keepMarks.some((other) => isSameEntry(other, mark)),
  );
  const pendingKind = useOwnerData((data) => findPendingAction(data, profileId, handle)?.kind);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { run } = useAction(async (command: () => Promise<void>) => {
    await command();
    onClose();
  }, setErrorMessage);
  const question = { profileId, targetHandle: handle, kind, reviewListName: null };

  return (
    <AccentScope accent={profile.accent} className="absolute">
      <Sheet
        illustration={<Avatar handle={handle} size={56} />}
        title={t(`lists.action.${kind}Title`, { handle })}
        message={t(`lists.relationships.${getRelationshipName(relationship)}`)}
        onClose={onClose}
      >
        <OtherConnections
          handle={handle}
          profileId={profileId}
          isFollower={relationship.isFollower}
        />
        <ProfileReminder profile={profile} kind={kind} />
        {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
        <Button
          icon="open-outline"
          className="mt-1.5"
          label={t("lists.action.open")}
          onPress={() => run(() => openProfile(scope, question))}
        />
        {mark && (isKept || listName === "nonFollowers") && (
          <Button
            variant="secondary"
            icon={isKept ? "bookmark" : "bookmark-outline"}
            label={t(isKept ? "lists.action.stopKeeping" : "lists.action.keep")}
            onPress={() => run(() => setKeepMark(scope, mark, !isKept))}
          />
        )}
        {pendingKind && (
          <Button
            variant="secondary"
            icon="arrow-undo-outline"
            label={t(`lists.action.undo.${pendingKind}`)}
            onPress={() => run(() => removePendingAction(scope, profileId, handle))}
          />
        )}
        <Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
      </Sheet>
    </AccentScope>
  );
}
