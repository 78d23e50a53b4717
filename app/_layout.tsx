import type { ErrorBoundaryProps } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

import { AppProviders } from "@/components/shell/AppProviders";
import { RootNavigator } from "@/components/shell/RootNavigator";
import { UnexpectedErrorScreen } from "@/components/shell/UnexpectedErrorScreen";
import { reportError } from "@/lib/errors/reportError";

preventAutoHideAsync().catch(reportError);

/** Replaces the whole layout, so it needs providers of its own. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppProviders>
      <UnexpectedErrorScreen onRetry={retry} />
    </AppProviders>
  );
}

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
