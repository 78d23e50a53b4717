import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useBottomInset } from "@/components/ui/Screen";
import type { Profile } from "@/lib/profiles/records";
import { GUTTER } from "@/lib/theme/metrics";

export function openImport(profileId: string): void {
  router.navigate(`/import/${profileId}`);
}

/** Fills the rest of a Screen, and scrolls when large text needs more height. */
export function ScreenBody({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useBottomInset() + 24;
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom }}>
      {children}
    </ScrollView>
  );
}

export function NoSnapshotState({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenBody>
      <EmptyState
        icon="download-outline"
        title={t("lists.empty.title")}
        message={t("lists.empty.message", { handle: profile.handle })}
        action={{ label: t("lists.importAction"), onPress: () => openImport(profile.id) }}
      />
    </ScreenBody>
  );
}

interface UnreadableStateProps {
  profileId: string;
  onRetry(): void;
}

export function UnreadableState({ profileId, onRetry }: UnreadableStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenBody>
      <View className="my-auto">
        <EmptyState
          icon="alert-circle-outline"
          title={t("lists.unreadable.title")}
          message={t("lists.unreadable.message")}
          action={{ label: t("lists.importAgain"), onPress: () => openImport(profileId) }}
        />
        <Button variant="link" className="-mt-5" label={t("common.tryAgain")} onPress={onRetry} />
      </View>
    </ScreenBody>
  );
}
