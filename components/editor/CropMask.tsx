import type { ReactNode } from "react";
import { View } from "react-native";

import type { Size } from "@/lib/services/photoServices";

const MASK_CLASSES = "flex-1 bg-background/80";

/** Dims its parent outside a centered frame, and draws the thirds grid inside the frame. */
export function CropMask({ frameSize }: { frameSize: Size }): ReactNode {
  return (
    <View className="absolute inset-0">
      <View className={MASK_CLASSES} />
      <View className="flex-row">
        <View className={MASK_CLASSES} />
        <View className="border border-white/80" style={frameSize}>
          <View className="absolute inset-y-0 left-1/3 w-1/3 border-x border-white/30" />
          <View className="absolute inset-x-0 top-1/3 h-1/3 border-y border-white/30" />
        </View>
        <View className={MASK_CLASSES} />
      </View>
      <View className={MASK_CLASSES} />
    </View>
  );
}
