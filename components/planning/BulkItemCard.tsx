import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CaptionCounter, CaptionNotice } from "@/components/editor/CaptionFeedback";
import { CropOverlay } from "@/components/editor/CropOverlay";
import { CroppedImage } from "@/components/editor/CroppedImage";
import { useDayLabel } from "@/components/editor/useDayLabel";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { InputFrame } from "@/components/ui/InputFrame";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import type { BulkItem } from "@/lib/planning/bulkAdd";
import { validateCaption } from "@/lib/queue/postRules";

import { HashtagSetChips } from "./HashtagSetChips";

const THUMBNAIL_BOUNDS = { width: 91, height: 114 };
const CARD_PADDING = 12;

interface BulkItemCardProps {
  item: BulkItem;
  index: number;
  isLast: boolean;
  profileId: string;
  /** Undefined when no free time is left for the item. */
  time: Date | undefined;
  now: Date;
  /** The active card also shows the caption's counter and the hashtag sets. */
  isActive: boolean;
  onActivate(): void;
  onChange(fields: Partial<BulkItem>): void;
  onMove(index: number): void;
  onRemove(): void;
}

export function BulkItemCard({
  item,
  index,
  isLast,
  profileId,
  time,
  now,
  isActive,
  onActivate,
  onChange,
  onMove,
  onRemove,
}: BulkItemCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const getDayLabel = useDayLabel(now);
  const [isCropping, setIsCropping] = useState(false);
  const position = index + 1;

  return (
    <Card className="gap-2 px-3 pb-3 pt-1.5">
      <View className="-mr-2 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="row" tone={time ? "primary" : "danger"}>
            {time ? getDayLabel(time) : t("planning.bulk.noTime")}
          </Text>
          {time && (
            <Text isNumeric variant="label" tone="accent">
              {formatTime(time)}
            </Text>
          )}
        </View>
        <IconButton
          variant="plain"
          icon="arrow-up"
          label={t("planning.bulk.moveEarlier", { position })}
          isDisabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          variant="plain"
          icon="arrow-down"
          label={t("planning.bulk.moveLater", { position })}
          isDisabled={isLast}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          variant="plain"
          icon="close"
          label={t("planning.bulk.remove", { position })}
          onPress={onRemove}
        />
      </View>
      <View className="flex-row items-start gap-2.5">
        <Touchable
          aria-label={t("planning.bulk.crop", { position })}
          className="items-center justify-center rounded-thumbnail bg-raised"
          style={THUMBNAIL_BOUNDS}
          onPress={() => setIsCropping(true)}
        >
          <CroppedImage photo={item.photo} bounds={THUMBNAIL_BOUNDS} />
          <View className="absolute bottom-1 right-1 rounded-full bg-black/60 p-1.5">
            <Icon name="crop" size={14} />
          </View>
        </Touchable>
        <View className="flex-1 gap-1">
          <InputFrame
            multiline
            aria-label={t("planning.bulk.caption", { position })}
            placeholder={t("editor.caption.placeholder")}
            value={item.caption}
            isInvalid={validateCaption(item.caption) !== null}
            onFocus={onActivate}
            onChangeText={(caption) => onChange({ caption })}
          />
          {isActive && (
            <View className="items-end">
              <CaptionCounter caption={item.caption} />
            </View>
          )}
        </View>
      </View>
      <CaptionNotice caption={item.caption} />
      {isActive && (
        <HashtagSetChips
          profileId={profileId}
          caption={item.caption}
          parentPadding={CARD_PADDING}
          onChange={(caption) => onChange({ caption })}
        />
      )}
      {isCropping && (
        <CropOverlay
          photo={item.photo}
          onChange={(photo) => onChange({ photo })}
          onClose={() => setIsCropping(false)}
        />
      )}
    </Card>
  );
}
