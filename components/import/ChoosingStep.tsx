import { router } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { Button } from "@/components/ui/Button";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import type { ChoosingState } from "@/lib/import/importSession";
import type { Profile } from "@/lib/profiles/records";
import { useServices } from "@/lib/services/ServicesContext";

import { ExportInstructions } from "./ExportInstructions";
import { FailureBanner } from "./FailureBanner";
import { ImportHeader } from "./ImportHeader";
import { MissingFileNotice } from "./MissingFileNotice";

interface ChoosingStepProps {
  profile: Profile;
  state: ChoosingState;
  isPicking: boolean;
  onPickFiles(): void;
  onRetry(profile: Profile): void;
  onClear(): void;
}

export function ChoosingStep({
  profile,
  state: { failure, incompleteSelection },
  isPicking,
  onPickFiles,
  onRetry,
  onClear,
}: ChoosingStepProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const hasKeptFiles = incompleteSelection !== null && incompleteSelection.listFiles.length > 0;

  // The message appears at the top, and the owner may have scrolled through the instructions.
  useEffect(() => {
    if (failure !== null || incompleteSelection !== null) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
      haptics.playFeedback("error");
    }
  }, [failure, incompleteSelection, haptics]);

  const footer = (
    <>
      <Button
        icon="folder-open-outline"
        label={t(hasKeptFiles ? "importing.missing.add" : "importing.chooseFiles")}
        isBusy={isPicking}
        onPress={onPickFiles}
      />
      <Button
        variant="link"
        size="compact"
        className="-mb-2 -mt-1"
        label={t(hasKeptFiles ? "importing.missing.clear" : "importing.later")}
        onPress={hasKeptFiles ? onClear : () => router.dismissTo("/")}
      />
    </>
  );

  return (
    <ScrollScreen
      header={<ImportHeader handle={profile.handle} />}
      footer={footer}
      gap={16}
      scrollRef={scrollRef}
    >
      {failure && <FailureBanner failure={failure} profile={profile} onRetry={onRetry} />}
      {incompleteSelection && <MissingFileNotice selection={incompleteSelection} />}
      {!hasKeptFiles && <ExportInstructions handle={profile.handle} />}
    </ScrollScreen>
  );
}
