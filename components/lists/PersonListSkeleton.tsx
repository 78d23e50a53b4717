import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";

import { PERSON_ROW_CLASSES } from "./PersonRow";

const ROW_COUNT = 8;

export function PersonListSkeleton({ hasToolbar = false }: { hasToolbar?: boolean }): ReactNode {
  return (
    <View className="flex-1 overflow-hidden px-gutter pt-3">
      <Skeleton>
        {hasToolbar && <Card className="h-[50px]" />}
        <SkeletonBlock className="my-[18px] h-3 w-56" />
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <Card key={index} className={PERSON_ROW_CLASSES}>
            <SkeletonBlock className="size-11" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-3.5 w-3/4" />
              <SkeletonBlock className="h-3 w-1/2" />
            </View>
            <SkeletonBlock className="h-11 w-20" />
          </Card>
        ))}
      </Skeleton>
    </View>
  );
}
