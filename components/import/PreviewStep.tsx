import { router, useNavigation } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { useAction } from "@/components/ui/useAction";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import type { ImportPreview } from "@/lib/import/importPreview";
import { activateProfile } from "@/lib/profiles/profileCommands";
import type { Profile } from "@/lib/profiles/records";
import { saveSnapshot } from "@/lib/relations/saveSnapshot";
import { useOwnerScope } from "@/lib/storage/ownerScope";

import { PreviewCounts } from "./PreviewCounts";
import { PreviewDetails } from "./PreviewDetails";
import { PreviewWarnings } from "./PreviewWarnings";

interface PreviewStepProps {
  profile: Profile;
  preview: ImportPreview;
  onDiscard(): void;
}

export function PreviewStep({
  profile: liveProfile,
  preview,
  onDiscard,
}: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const navigation = useNavigation();
  // Read once: saving changes the counts that the preview is compared with.
  const [profile] = useState(liveProfile);
  const title = t("importing.preview.title");
  useAnnouncement(title);

  const saving = useAction(async () => {
    await saveSnapshot(scope, profile.id, preview.relations);
    scope.services.haptics.playFeedback("success");
    // An owner who went back during a long save is not pulled away from the current screen.
    if (navigation.isFocused()) {
      await activateProfile(scope, profile.id);
      router.dismissTo("/lists");
    }
  });

  const footer = (
    <Button label={t("importing.preview.confirm")} isBusy={saving.isPending} onPress={saving.run} />
  );

  return (
    <ScrollScreen header={<ScreenHeader hasBackButton title={title} />} footer={footer}>
      <View className="gap-2.5">
        <PreviewCounts profile={profile} relations={preview.relations} />
        <PreviewWarnings handle={profile.handle} preview={preview} />
      </View>
      <PreviewDetails profile={profile} preview={preview} />
      <Button
        variant="secondary"
        label={t("importing.preview.discard")}
        isDisabled={saving.isPending}
        onPress={onDiscard}
      />
    </ScrollScreen>
  );
}
