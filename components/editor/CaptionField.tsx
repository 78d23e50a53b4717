import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HashtagSetChips } from "@/components/planning/HashtagSetChips";
import { InputFrame } from "@/components/ui/InputFrame";
import { Text } from "@/components/ui/Text";
import { validateCaption } from "@/lib/queue/postRules";

import { CaptionCounter, CaptionNotice } from "./CaptionFeedback";

interface CaptionFieldProps {
  profileId: string;
  caption: string;
  onChange(caption: string): void;
}

export function CaptionField({ profileId, caption, onChange }: CaptionFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" tone="secondary">
          {t("editor.caption.label")}
        </Text>
        <CaptionCounter caption={caption} />
      </View>
      {/* No maxLength: it would silently cut off the end of a pasted caption. */}
      <InputFrame
        multiline
        aria-label={t("editor.caption.label")}
        placeholder={t("editor.caption.placeholder")}
        value={caption}
        isInvalid={validateCaption(caption) !== null}
        onChangeText={onChange}
      />
      <CaptionNotice caption={caption} />
      <HashtagSetChips profileId={profileId} caption={caption} onChange={onChange} />
    </View>
  );
}
