import { Stack } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";

import { RecoveryScreen } from "@/components/settings/RecoveryScreen";
import { useSession, useSessionStore } from "@/lib/auth/SessionContext";
import { reportError } from "@/lib/errors/reportError";
import { useServices } from "@/lib/services/ServicesContext";

/** Keeps the splash screen until the stored session decides which screen comes first. */
export function RootNavigator(): ReactNode {
  const { restoreSession } = useSessionStore();
  const { sharing } = useServices();
  const session = useSession();
  const isLoading = session.status === "loading";

  useEffect(() => {
    // Exports and picked photos pile up in the cache. At launch, no screen is using one.
    void sharing.removeTemporaryFiles().catch(reportError).then(restoreSession);
  }, [restoreSession, sharing]);

  useEffect(() => {
    if (!isLoading) {
      hideSplashScreen();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  if (session.status === "failed") {
    return <RecoveryScreen owner={session.owner} error={session.error} />;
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
