import { Stack } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";

import { useSession, useSessionStore } from "@/lib/auth/SessionContext";

import { UnexpectedErrorScreen } from "./UnexpectedErrorScreen";

/** Keeps the splash screen until the stored session decides which screen comes first. */
export function RootNavigator(): ReactNode {
  const { restoreSession } = useSessionStore();
  const session = useSession();
  const isLoading = session.status === "loading";

  useEffect(() => {
    void restoreSession();
  }, [restoreSession]);

  useEffect(() => {
    if (!isLoading) {
      hideSplashScreen();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  if (session.status === "failed") {
    return <UnexpectedErrorScreen onRetry={restoreSession} />;
  }
  return (
    <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
      <Stack.Protected guard={session.status === "signedIn"}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={session.status === "signedOut"}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
