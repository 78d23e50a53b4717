import { router } from "expo-router";

/** A screen that a link or notification opened can have no history; it then goes to the tabs. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}
