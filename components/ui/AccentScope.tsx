import { vars } from "nativewind";
import { createContext, type ReactNode, use, useMemo } from "react";
import { View } from "react-native";

import {
  ACCENT_RAMPS,
  type AccentName,
  type AccentRamp,
  DEFAULT_ACCENT,
} from "@/lib/theme/accents";
import { parseColorChannels } from "@/lib/theme/colors";

export const AccentContext = createContext<AccentName>(DEFAULT_ACCENT);

export function useAccentName(): AccentName {
  return use(AccentContext);
}

export function useAccent(): AccentRamp {
  return ACCENT_RAMPS[useAccentName()];
}

interface AccentScopeProps {
  accent: AccentName;
  className?: string;
  children: ReactNode;
}

/** A view inside which `useAccent` and the `accent-*` classes resolve to `accent`. */
export function AccentScope({
  accent,
  className = "flex-1",
  children,
}: AccentScopeProps): ReactNode {
  const variables = useMemo(() => {
    const ramp = ACCENT_RAMPS[accent];
    return vars({
      "--accent-300": parseColorChannels(ramp[300]).join(" "),
      "--accent-400": parseColorChannels(ramp[400]).join(" "),
      "--accent-500": parseColorChannels(ramp[500]).join(" "),
    });
  }, [accent]);

  return (
    <AccentContext value={accent}>
      <View className={className} style={variables}>
        {children}
      </View>
    </AccentContext>
  );
}
