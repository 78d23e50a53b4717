import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Text } from "@/components/ui/Text";
import { MAX_PROFILE_COUNT } from "@/lib/profiles/profileRules";
import type { Profile } from "@/lib/profiles/records";
import { useProfiles } from "@/lib/profiles/useProfiles";

import { AccountCard } from "./AccountCard";
import { RemoveAccountSheet } from "./RemoveAccountSheet";

function openAddAccount(): void {
  router.navigate("/accounts/new");
}

export function AccountsScreen(): ReactNode {
  const { t } = useTranslation();
  const profiles = useProfiles();
  const [profileToRemove, setProfileToRemove] = useState<Profile | null>(null);
  const limit = MAX_PROFILE_COUNT;
  const isAtLimit = profiles.length >= limit;

  const header = (
    <ScreenHeader
      title={t("common.tabs.accounts")}
      subtitle={t("accounts.usage", { used: profiles.length, limit })}
      actions={
        <>
          {profiles.some((profile) => profile.lastImportAt !== null) && (
            <IconButton
              icon="search"
              label={t("accounts.searchLabel")}
              onPress={() => router.navigate("/search")}
            />
          )}
          <IconButton
            variant="primary"
            icon="add"
            label={t("accounts.add.title")}
            isDisabled={isAtLimit}
            onPress={openAddAccount}
          />
        </>
      }
    />
  );

  if (profiles.length === 0) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon="people-outline"
          title={t("accounts.empty.title")}
          message={t("accounts.empty.message")}
          action={{ label: t("accounts.empty.action"), onPress: openAddAccount }}
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen header={header} gap={10}>
      {isAtLimit && <Banner tone="accent" message={t("accounts.errors.limitReached", { limit })} />}
      {profiles.map((profile) => (
        <AccountCard key={profile.id} profile={profile} onRemove={setProfileToRemove} />
      ))}
      <Text variant="footnote" tone="tertiary" className="mt-2 text-center">
        {t("accounts.footnote")}
      </Text>
      {profileToRemove && (
        <RemoveAccountSheet profile={profileToRemove} onClose={() => setProfileToRemove(null)} />
      )}
    </ScrollScreen>
  );
}
