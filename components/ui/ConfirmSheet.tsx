import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "./Banner";
import { Button } from "./Button";
import { Sheet, type SheetProps } from "./Sheet";
import { useAction } from "./useAction";

interface ConfirmSheetProps extends Omit<SheetProps, "children"> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm(): Promise<void> | void;
  children?: ReactNode;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const confirmation = useAction(async () => {
    await onConfirm();
    sheetProps.onClose();
  }, setErrorMessage);

  return (
    <Sheet {...sheetProps}>
      {children}
      {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
      <Button
        variant={isDestructive ? "destructive" : "primary"}
        label={confirmLabel}
        isBusy={confirmation.isPending}
        onPress={confirmation.run}
      />
      <Button
        variant="secondary"
        label={cancelLabel ?? t("common.cancel")}
        isDisabled={confirmation.isPending}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
