import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProfileActionSheet } from "@/components/lists/ProfileActionSheet";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen, useBottomInset } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SearchField } from "@/components/ui/SearchField";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { normalizeHandle } from "@/lib/profiles/handle";
import { MAX_PERSON_COUNT, type PersonMatch } from "@/lib/relations/personSearch";
import { usePersonSearch } from "@/lib/relations/usePersonSearch";
import { useOwnerData } from "@/lib/storage/ownerScope";
import { GUTTER } from "@/lib/theme/metrics";

import { PersonMatchCard, type SelectedConnection } from "./PersonMatchCard";

function NoPeopleState({ query, isComplete }: { query: string; isComplete: boolean }): ReactNode {
  const { t } = useTranslation();
  const hasSnapshots = useOwnerData((data) => data.snapshots.length > 0);

  if (!hasSnapshots || query === "") {
    return (
      <EmptyState
        icon="search-outline"
        title={t("insights.search.startTitle")}
        message={t(hasSnapshots ? "insights.search.startMessage" : "insights.search.importFirst")}
      />
    );
  }
  if (!isComplete) {
    return (
      <Skeleton>
        <Card className="h-52" />
      </Skeleton>
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title={t("lists.noResults.title")}
      message={t("insights.search.noResults", { query })}
    />
  );
}

export function PersonSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const list = useRef<FlashListRef<PersonMatch>>(null);
  const [input, setInput] = useState("");
  const [selection, setSelection] = useState<SelectedConnection | null>(null);
  const query = normalizeHandle(input);
  const results = usePersonSearch(query);
  const people = results?.people ?? [];
  const hasUnreadableProfile = [...(results?.profileStatuses.values() ?? [])].includes(
    "unreadable",
  );

  return (
    <Screen>
      <ScreenHeader hasBackButton title={t("insights.search.title")} />
      <View className="gap-3 px-gutter pb-3">
        <SearchField
          autoFocus
          label={t("insights.search.label")}
          value={input}
          onChangeText={(text) => {
            setInput(text);
            list.current?.scrollToOffset({ offset: 0, animated: false });
          }}
        />
        {hasUnreadableProfile && (
          <Banner tone="warning" message={t("insights.search.someUnreadable")} />
        )}
      </View>
      <FlashList
        ref={list}
        data={people}
        keyExtractor={(person) => person.handle}
        renderItem={({ item }) =>
          results && (
            <PersonMatchCard
              person={item}
              profileStatuses={results.profileStatuses}
              onSelect={setSelection}
            />
          )
        }
        ListEmptyComponent={
          <NoPeopleState
            query={query}
            isComplete={results?.query === query && results.isComplete}
          />
        }
        ListFooterComponent={
          people.length === MAX_PERSON_COUNT ? (
            <Text variant="footnote" tone="tertiary" className="mt-1 text-center">
              {t("insights.search.limited", { limit: MAX_PERSON_COUNT })}
            </Text>
          ) : null
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottomInset + 24 }}
      />
      {selection && <ProfileActionSheet {...selection} onClose={() => setSelection(null)} />}
    </Screen>
  );
}
