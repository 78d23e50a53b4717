import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/Button";
import { ModalHeader } from "@/components/ui/ModalHeader";
import { Overlay } from "@/components/ui/Overlay";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import {
  CENTER_ANCHOR,
  changeCropAspect,
  moveCrop,
  roundCrop,
  zoomCrop,
} from "@/lib/photos/cropGeometry";
import type { DraftPhoto } from "@/lib/photos/draftPhoto";
import { type Aspect, ASPECTS } from "@/lib/queue/records";
import type { Size } from "@/lib/services/photoServices";

import { CropButtons } from "./CropButtons";
import { CropCanvas } from "./CropCanvas";

const ASPECT_OPTIONS = ASPECTS.map((aspect) => ({ value: aspect, label: aspect }));

interface CropOverlayProps {
  photo: DraftPhoto;
  /** Called before `onClose` when the owner confirms the crop. */
  onChange(photo: DraftPhoto): void;
  onClose(): void;
}

/** The full-screen crop. It is an overlay because a route cannot cover iOS's page sheet in place. */
export function CropOverlay({ photo, onChange, onClose }: CropOverlayProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { source } = photo;
  const [aspect, setAspect] = useState(photo.aspect);
  const [canvasSize, setCanvasSize] = useState<Size | null>(null);
  const crop = useSharedValue(photo.crop);

  useEffect(() => Keyboard.dismiss(), []);

  function selectAspect(newAspect: Aspect): void {
    crop.set(changeCropAspect(crop.get(), source.size, aspect, newAspect));
    setAspect(newAspect);
  }

  function zoomFrame(factor: number): void {
    crop.set(zoomCrop(crop.get(), source.size, aspect, factor, CENTER_ANCHOR));
  }

  function moveFrame(fractionX: number, fractionY: number): void {
    const { width, height } = crop.get();
    crop.set(moveCrop(crop.get(), source.size, fractionX * width, fractionY * height));
  }

  function confirmCrop(): void {
    onChange({ source, aspect, crop: roundCrop(crop.get(), source.size) });
    onClose();
  }

  return (
    <Overlay label={t("editor.crop.title")} onRequestClose={onClose}>
      <View
        className="flex-1 bg-background"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom + 16 }}
      >
        <ModalHeader
          title={t("editor.crop.title")}
          action={<Button size="compact" label={t("common.done")} onPress={confirmCrop} />}
          onCancel={onClose}
        />
        <View
          accessible
          role="img"
          aria-label={t("editor.photo.preview", { aspect })}
          className="flex-1"
          onLayout={({ nativeEvent: { layout } }) =>
            setCanvasSize({ width: layout.width, height: layout.height })
          }
        >
          {canvasSize && (
            <CropCanvas source={source} aspect={aspect} crop={crop} canvasSize={canvasSize} />
          )}
        </View>
        <View className="gap-3 px-gutter pt-3">
          <Text variant="detail" tone="tertiary" className="text-center">
            {t("editor.crop.hint")}
          </Text>
          <CropButtons onZoom={zoomFrame} onMove={moveFrame} />
          <SegmentedControl
            label={t("editor.crop.aspect")}
            options={ASPECT_OPTIONS}
            value={aspect}
            onChange={selectAspect}
          />
        </View>
      </View>
    </Overlay>
  );
}
