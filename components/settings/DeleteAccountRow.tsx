import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ApiErrorBanner } from "@/components/auth/ApiErrorBanner";
import { CodeForm } from "@/components/auth/CodeForm";
import { useCodeRequest } from "@/components/auth/useCodeRequest";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { SheetIcon } from "@/components/ui/SheetIcon";
import { createAuthApi, hasFailure } from "@/lib/api/authApi";
import type { Session } from "@/lib/api/types";
import { deleteServerAccount } from "@/lib/auth/deleteServerAccount";
import { useSessionStore } from "@/lib/auth/SessionContext";
import { useOwnerScope } from "@/lib/storage/ownerScope";

function DeletionError({ error, onRetry }: { error: Error; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  // ApiErrorBanner's text for these two failures is about signing in.
  if (hasFailure(error, "offline") || hasFailure(error, "unreachable")) {
    return <Banner tone="danger" message={t("settings.deleteAccount.unreachable")} />;
  }
  return <ApiErrorBanner error={error} onRetry={onRetry} />;
}

function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { owner, services } = useOwnerScope();
  const { eraseDataAndEndSession } = useSessionStore();
  const codeRequest = useCodeRequest();
  const [needsCode, setNeedsCode] = useState(false);

  const deletion = useMutation({
    async mutationFn() {
      if ((await deleteServerAccount(services)) === "deleted") {
        await eraseDataAndEndSession(owner.id);
      } else {
        codeRequest.sendCode(owner.email);
        setNeedsCode(true);
      }
    },
    onError: () => services.haptics.playFeedback("error"),
  });

  async function deleteWithNewSession({ token }: Session): Promise<void> {
    await createAuthApi(services).deleteAccount(token);
    // The new session has another owner ID if the account was already deleted on another phone.
    await eraseDataAndEndSession(owner.id);
  }

  if (needsCode) {
    return (
      <Sheet
        title={t("settings.deleteAccount.codeTitle")}
        message={t("settings.deleteAccount.codeMessage")}
        onClose={onClose}
      >
        <CodeForm email={owner.email} codeRequest={codeRequest} onVerified={deleteWithNewSession} />
        <Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      illustration={<SheetIcon name="person-remove-outline" tone="danger" />}
      title={t("settings.deleteAccount.title")}
      message={t("settings.deleteAccount.message", { email: owner.email })}
      // The request cannot be cancelled, and its failure must stay visible.
      onClose={deletion.isPending ? () => {} : onClose}
    >
      {deletion.error && <DeletionError error={deletion.error} onRetry={() => deletion.mutate()} />}
      <Button
        variant="destructive"
        label={t("settings.deleteAccount.confirm")}
        isBusy={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
      <Button
        variant="secondary"
        label={t("common.cancel")}
        isDisabled={deletion.isPending}
        onPress={onClose}
      />
    </Sheet>
  );
}

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Row
        isDestructive
        icon="person-remove-outline"
        title={t("settings.deleteAccount.action")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeleteAccountSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
