import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { QueuedPost } from "@/lib/queue/records";
import { useOwnerScope } from "@/lib/storage/ownerScope";

/** Decorative: the control around it names the post. `className` sets the size and shape. */
export function PostThumbnail({
  post,
  className,
}: {
  post: QueuedPost;
  className: string;
}): ReactNode {
  const { store } = useOwnerScope();
  const { thumbnailName } = post.photo;
  return (
    <View aria-hidden className={`pointer-events-none overflow-hidden bg-raised ${className}`}>
      <Image
        accessibilityLabel=""
        testID="post-thumbnail"
        source={{ uri: store.getImageUri(thumbnailName) }}
        recyclingKey={thumbnailName}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
