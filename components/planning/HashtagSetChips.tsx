import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ChipRow } from "@/components/editor/ChipRow";
import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { insertHashtags, listHashtags, listMissingHashtags } from "@/lib/planning/hashtags";
import { useHashtagSets } from "@/lib/planning/usePlanning";

import { HashtagSetSheet } from "./HashtagSetSheet";

interface HashtagSetChipsProps {
  profileId: string;
  caption: string;
  parentPadding?: number;
  onChange(caption: string): void;
}

/** Inserts one of the profile's sets into `caption`, or saves the caption's hashtags as a new set. */
export function HashtagSetChips({
  profileId,
  caption,
  parentPadding,
  onChange,
}: HashtagSetChipsProps): ReactNode {
  const { t } = useTranslation();
  const sets = useHashtagSets(profileId);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <>
      <ChipRow role="group" label={t("planning.hashtags.title")} parentPadding={parentPadding}>
        {sets.map(({ id, name, hashtags }) => {
          const isInserted = listMissingHashtags(caption, hashtags).length === 0;
          return (
            <Chip
              key={id}
              label={name}
              accessibilityLabel={t("planning.hashtags.insert", { name })}
              isSelected={isInserted}
              leading={
                <Icon
                  name={isInserted ? "checkmark" : "pricetag-outline"}
                  size={15}
                  tone="accent"
                />
              }
              onPress={() => onChange(insertHashtags(caption, hashtags))}
            />
          );
        })}
        <Chip
          label={t("planning.hashtags.add")}
          leading={<Icon name="add" size={17} tone="secondary" />}
          onPress={() => setIsAdding(true)}
        />
      </ChipRow>
      {isAdding && (
        <HashtagSetSheet
          profileId={profileId}
          initialHashtags={listHashtags(caption)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
