import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from "react-native-gesture-handler";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { ASPECT_RATIOS, fitSize, moveCrop, zoomCrop } from "@/lib/photos/cropGeometry";
import type { Aspect } from "@/lib/queue/records";
import type { ImageFile, Rectangle, Size } from "@/lib/services/photoServices";
import { GUTTER } from "@/lib/theme/metrics";

import { CropMask } from "./CropMask";

interface CropCanvasProps {
  source: ImageFile;
  aspect: Aspect;
  crop: SharedValue<Rectangle>;
  canvasSize: Size;
}

/** The photo behind a fixed frame. Dragging and pinching change `crop` on the UI thread. */
export function CropCanvas({ source, aspect, crop, canvasSize }: CropCanvasProps): ReactNode {
  const sourceSize = source.size;
  const frameSize = fitSize(
    { width: canvasSize.width - 2 * GUTTER, height: canvasSize.height - GUTTER },
    ASPECT_RATIOS[aspect],
  );
  // The image is laid out to fit the canvas, centered; a transform then brings the crop into frame.
  const layoutSize = fitSize(canvasSize, sourceSize.width / sourceSize.height);

  const imageStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = crop.get();
    const pointsPerPixel = frameSize.width / width;
    return {
      transform: [
        { translateX: ((sourceSize.width - width) / 2 - x) * pointsPerPixel },
        { translateY: ((sourceSize.height - height) / 2 - y) * pointsPerPixel },
        { scale: (sourceSize.width * pointsPerPixel) / layoutSize.width },
      ],
    };
  });

  const panGesture = usePanGesture({
    testID: "crop-pan",
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const pixelsPerPoint = crop.get().width / frameSize.width;
      crop.set(
        moveCrop(crop.get(), sourceSize, -changeX * pixelsPerPoint, -changeY * pixelsPerPoint),
      );
    },
  });
  const pinchGesture = usePinchGesture({
    testID: "crop-pinch",
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const anchor = {
        x: 0.5 + (focalX - canvasSize.width / 2) / frameSize.width,
        y: 0.5 + (focalY - canvasSize.height / 2) / frameSize.height,
      };
      crop.set(zoomCrop(crop.get(), sourceSize, aspect, scaleChange, anchor));
    },
  });

  return (
    <GestureDetector gesture={useSimultaneousGestures(panGesture, pinchGesture)}>
      <View
        aria-hidden
        collapsable={false}
        className="flex-1 items-center justify-center overflow-hidden"
      >
        <Animated.View style={[layoutSize, imageStyle]}>
          <Image
            source={source.uri}
            cachePolicy="memory"
            // Downscaled to its layout size, the image would blur when zoomed.
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <CropMask frameSize={frameSize} />
      </View>
    </GestureDetector>
  );
}
