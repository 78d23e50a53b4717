import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/Banner";

/** A banner with the margins that it needs above the Queue's full-width rows. */
export function QueueBanner(props: ComponentProps<typeof Banner>): ReactNode {
  return (
    <View className="px-gutter pt-3">
      <Banner {...props} />
    </View>
  );
}
