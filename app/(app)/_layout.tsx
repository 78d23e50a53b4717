export { OwnerNavigator as default } from "@/components/shell/OwnerNavigator";

// A screen that a link or notification opens has the tabs beneath it.
export const unstable_settings = { anchor: "(tabs)" };
