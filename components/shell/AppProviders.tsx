import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { DarkTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AccentScope } from "@/components/ui/AccentScope";
import { ToastProvider } from "@/components/ui/Toast";
import { WindowInsetsContext } from "@/components/ui/WindowInsetsContext";
import { SessionContext } from "@/lib/auth/SessionContext";
import { createSessionStore } from "@/lib/auth/sessionStore";
import { useServices } from "@/lib/services/ServicesContext";
import { DEFAULT_ACCENT } from "@/lib/theme/accents";
import { COLORS } from "@/lib/theme/colors";

import { LanguageProvider } from "./LanguageProvider";

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.background, card: COLORS.background },
};

function createQueryClient(): QueryClient {
  // By default, an offline mutation pauses instead of failing with a message.
  return new QueryClient({ defaultOptions: { mutations: { networkMode: "always", gcTime: 0 } } });
}

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const windowInsets = useSafeAreaInsets();
  const [queryClient] = useState(createQueryClient);
  const [sessionStore] = useState(() => createSessionStore(services));

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS.background }}>
      <StatusBar style="light" />
      <KeyboardProvider>
        <ThemeProvider value={NAVIGATION_THEME}>
          <QueryClientProvider client={queryClient}>
            <SessionContext value={sessionStore}>
              <LanguageProvider>
                <AccentScope accent={DEFAULT_ACCENT}>
                  <ToastProvider>
                    <WindowInsetsContext value={windowInsets}>{children}</WindowInsetsContext>
                  </ToastProvider>
                </AccentScope>
              </LanguageProvider>
            </SessionContext>
          </QueryClientProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
