import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";

const ZOOM_STEP = 1.2;
/** As a fraction of the crop's size. */
const MOVE_STEP = 0.08;

interface CropButtonsProps {
  onZoom(factor: number): void;
  /** Moves the frame across the photo, by fractions of the frame's size. */
  onMove(fractionX: number, fractionY: number): void;
}

/** Does what pinching and dragging do, for screen readers and for one-handed use. */
export function CropButtons({ onZoom, onMove }: CropButtonsProps): ReactNode {
  const { t } = useTranslation();
  const buttons = [
    { name: "zoomOut", icon: "remove", onPress: () => onZoom(1 / ZOOM_STEP) },
    { name: "zoomIn", icon: "add", onPress: () => onZoom(ZOOM_STEP) },
    { name: "left", icon: "arrow-back", onPress: () => onMove(-MOVE_STEP, 0) },
    { name: "up", icon: "arrow-up", onPress: () => onMove(0, -MOVE_STEP) },
    { name: "down", icon: "arrow-down", onPress: () => onMove(0, MOVE_STEP) },
    { name: "right", icon: "arrow-forward", onPress: () => onMove(MOVE_STEP, 0) },
  ] as const;

  return (
    <View className="flex-row justify-between">
      {buttons.map(({ name, icon, onPress }) => (
        <IconButton key={name} icon={icon} label={t(`editor.crop.${name}`)} onPress={onPress} />
      ))}
    </View>
  );
}
