import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";

import { useAccent } from "@/components/ui/AccentScope";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { ErrorText } from "@/components/ui/ErrorText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Divider } from "@/components/ui/RowGroup";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { DraftPhoto } from "@/lib/photos/draftPhoto";
import { GUTTER } from "@/lib/theme/metrics";

import { CropOverlay } from "./CropOverlay";
import { CroppedImage } from "./CroppedImage";
import { SelectionProblemBanner } from "./SelectionProblemBanner";
import type { PhotoSelection } from "./usePhotoSelection";

const PREVIEW_HEIGHT = 184;
const PREVIEW_PADDING = 12;

interface PhotoActionProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

function PhotoAction({ icon, label, onPress }: PhotoActionProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      className="min-h-12 grow flex-row items-center justify-center gap-1.5 px-1.5 active:bg-pressed"
      onPress={onPress}
    >
      <Icon name={icon} size={18} tone="accent" />
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

function PhotoPrompt(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-1">
      <View className="mb-2 size-16 items-center justify-center rounded-full bg-accent-500/10">
        <Icon name="image-outline" size={30} tone="accent" />
      </View>
      <Text variant="row">{t("editor.photo.promptTitle")}</Text>
      <Text variant="detail" tone="tertiary" className="text-center">
        {t("editor.photo.promptMessage")}
      </Text>
    </View>
  );
}

function PhotoBackdrop({ uri }: { uri: string }): ReactNode {
  return (
    <View aria-hidden className="absolute -inset-10 opacity-30">
      <Image source={uri} cachePolicy="memory" blurRadius={24} style={StyleSheet.absoluteFill} />
    </View>
  );
}

interface PhotoFieldProps {
  photo: DraftPhoto | null;
  selection: PhotoSelection;
  error: string | null;
  onCrop(photo: DraftPhoto): void;
}

export function PhotoField({ photo, selection, error, onCrop }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const accent = useAccent();
  const previewWidth = useWindowDimensions().width - 2 * (GUTTER + PREVIEW_PADDING);
  const [isCropping, setIsCropping] = useState(false);
  const openLibrary = (): void => selection.selectPhotos("library", 1);
  const openCrop = (): void => setIsCropping(!selection.isPending);

  return (
    <View className="gap-2">
      <Card>
        <Touchable
          aria-label={photo ? t("editor.photo.preview", { aspect: photo.aspect }) : undefined}
          className="items-center justify-center overflow-hidden"
          style={{ minHeight: PREVIEW_HEIGHT + 2 * PREVIEW_PADDING, padding: PREVIEW_PADDING }}
          onPress={photo ? openCrop : openLibrary}
        >
          {photo ? (
            <>
              <PhotoBackdrop uri={photo.source.uri} />
              <CroppedImage
                photo={photo}
                bounds={{ width: previewWidth, height: PREVIEW_HEIGHT }}
              />
              <View className="absolute right-3 top-3 rounded-full bg-card">
                <Badge tone="secondary" label={photo.aspect} />
              </View>
            </>
          ) : (
            <PhotoPrompt />
          )}
          {selection.progress && (
            <View className="absolute inset-0 items-center justify-center bg-card/90">
              <ActivityIndicator aria-label={t("common.loading")} color={accent[400]} />
            </View>
          )}
        </Touchable>
        <Divider />
        <View className="flex-row flex-wrap">
          {photo && <PhotoAction icon="crop" label={t("editor.photo.crop")} onPress={openCrop} />}
          <PhotoAction
            icon="images-outline"
            label={t("editor.photo.library")}
            onPress={openLibrary}
          />
          <PhotoAction
            icon="camera-outline"
            label={t("editor.photo.camera")}
            onPress={() => selection.selectPhotos("camera", 1)}
          />
        </View>
      </Card>
      {selection.problem && <SelectionProblemBanner problem={selection.problem} />}
      {error !== null && <ErrorText message={error} />}
      {photo && isCropping && (
        <CropOverlay photo={photo} onChange={onCrop} onClose={() => setIsCropping(false)} />
      )}
    </View>
  );
}
