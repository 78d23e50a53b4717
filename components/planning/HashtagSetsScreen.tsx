import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { deleteHashtagSet } from "@/lib/planning/hashtagSetCommands";
import type { HashtagSet } from "@/lib/planning/records";
import { useHashtagSets } from "@/lib/planning/usePlanning";
import type { Profile } from "@/lib/profiles/records";
import { useOwnerScope } from "@/lib/storage/ownerScope";

import { HashtagSetSheet } from "./HashtagSetSheet";

interface HashtagSetCardProps {
  set: HashtagSet;
  onEdit(): void;
  onDelete(): void;
}

function HashtagSetCard({ set, onEdit, onDelete }: HashtagSetCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Touchable className="gap-3 p-4 active:bg-pressed" onPress={onEdit}>
        <View className="pr-9">
          <Text variant="row">{set.name}</Text>
          <Text variant="detail" tone="tertiary">
            {t("planning.hashtags.count", { count: set.hashtags.length })}
          </Text>
        </View>
        <View className="flex-row flex-wrap gap-1.5">
          {set.hashtags.map((hashtag) => (
            <View key={hashtag} className="max-w-full rounded-full bg-accent-500/10 px-2.5 py-1">
              <Text variant="detail" tone="accent" numberOfLines={1}>
                {hashtag}
              </Text>
            </View>
          ))}
        </View>
      </Touchable>
      <View className="absolute right-1.5 top-2">
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t("planning.hashtags.delete", { name: set.name })}
          onPress={onDelete}
        />
      </View>
    </Card>
  );
}

type OpenSheet = { kind: "form"; set?: HashtagSet } | { kind: "delete"; set: HashtagSet };

export function HashtagSetsScreen({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const sets = useHashtagSets(profile.id);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const addAction = {
    label: t("planning.hashtags.add"),
    onPress: () => setSheet({ kind: "form" }),
  };

  return (
    <ScrollScreen
      gap={10}
      header={
        <ScreenHeader
          hasBackButton
          title={t("planning.hashtags.title")}
          subtitle={`@${profile.handle}`}
          actions={sets.length > 0 && <IconButton variant="primary" icon="add" {...addAction} />}
        />
      }
    >
      {sets.length === 0 ? (
        <EmptyState
          icon="pricetags-outline"
          title={t("planning.hashtags.emptyTitle")}
          message={t("planning.hashtags.introduction")}
          action={addAction}
        />
      ) : (
        <Text tone="secondary" className="mb-2">
          {t("planning.hashtags.introduction")}
        </Text>
      )}
      {sets.map((set) => (
        <HashtagSetCard
          key={set.id}
          set={set}
          onEdit={() => setSheet({ kind: "form", set })}
          onDelete={() => setSheet({ kind: "delete", set })}
        />
      ))}
      {sheet?.kind === "form" && (
        <HashtagSetSheet profileId={profile.id} set={sheet.set} onClose={closeSheet} />
      )}
      {sheet?.kind === "delete" && (
        <ConfirmSheet
          isDestructive
          title={t("planning.hashtags.deleteTitle", { name: sheet.set.name })}
          message={t("planning.hashtags.deleteMessage")}
          confirmLabel={t("common.delete")}
          onConfirm={() => deleteHashtagSet(scope, sheet.set.id)}
          onClose={closeSheet}
        />
      )}
    </ScrollScreen>
  );
}
