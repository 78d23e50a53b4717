import { Children, type ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./Card";

export function Divider(): ReactNode {
  return <View className="h-px bg-white/[0.07]" />;
}

/** A card with a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}
