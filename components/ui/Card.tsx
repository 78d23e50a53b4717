import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

interface CardProps extends Omit<ViewProps, "style"> {
  /** Tints the card with the accent. */
  isHighlighted?: boolean;
}

export function Card({
  isHighlighted = false,
  className = "",
  children,
  ...props
}: CardProps): ReactNode {
  return (
    <View
      className={`overflow-hidden rounded-card border bg-card ${isHighlighted ? "border-accent-500/50" : "border-border"} ${className}`}
      style={{ borderCurve: "continuous" }}
      {...props}
    >
      {isHighlighted && (
        <View className="pointer-events-none absolute inset-0 bg-accent-500/[0.07]" />
      )}
      {children}
    </View>
  );
}
