import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ASPECT_RATIOS, fitSize } from "@/lib/photos/cropGeometry";
import type { DraftPhoto } from "@/lib/photos/draftPhoto";
import type { Size } from "@/lib/services/photoServices";

/** Shows the crop of `photo`, as large as `bounds` allows, by clipping its source image. */
export function CroppedImage({ photo, bounds }: { photo: DraftPhoto; bounds: Size }): ReactNode {
  const { source, crop, aspect } = photo;
  const size = fitSize(bounds, ASPECT_RATIOS[aspect]);
  const scale = size.width / crop.width;
  return (
    <View aria-hidden className="overflow-hidden rounded-thumbnail bg-raised" style={size}>
      <Image
        source={source.uri}
        // A disk cache would keep a copy of the photo after its post is deleted.
        cachePolicy="memory"
        style={{
          position: "absolute",
          left: -crop.x * scale,
          top: -crop.y * scale,
          width: source.size.width * scale,
          height: source.size.height * scale,
        }}
      />
    </View>
  );
}
