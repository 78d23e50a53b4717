import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { normalizeHandle } from "@/lib/profiles/handle";

import type { ListControlProps } from "./listControlProps";

export function EmptyListState({ view, visible, onChangeOptions }: ListControlProps): ReactNode {
  const { t } = useTranslation();
  const query = normalizeHandle(view.query);

  if (visible.hiddenCount > 0) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t("lists.allHidden.title")}
        message={t("lists.allHidden.message")}
        action={{
          label: t("lists.allHidden.action"),
          onPress: () => onChangeOptions({ hidesKept: false, hidesRecentFollows: false }),
        }}
      />
    );
  }
  if (query !== "") {
    return (
      <EmptyState
        icon="search-outline"
        title={t("lists.noResults.title")}
        message={t("lists.noResults.message", { query, list: t(`lists.names.${view.listName}`) })}
      />
    );
  }
  return (
    <EmptyState
      icon="people-outline"
      title={t("lists.emptyList.title")}
      message={t(`lists.emptyList.${view.listName}`)}
    />
  );
}
