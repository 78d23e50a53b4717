import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { useBottomInset } from "@/components/ui/Screen";
import { GUTTER } from "@/lib/theme/metrics";

interface ReviewLayoutProps {
  buttons: ReactNode;
  children: ReactNode;
}

/** Scrolling content above buttons that stay in the same position for each person. */
export function ReviewLayout({ buttons, children }: ReviewLayoutProps): ReactNode {
  const paddingBottom = useBottomInset() + 12;
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={{ flexGrow: 1, paddingHorizontal: GUTTER }}>
        {children}
      </ScrollView>
      <View className="gap-2.5 px-gutter pt-3" style={{ paddingBottom }}>
        {buttons}
      </View>
    </>
  );
}
