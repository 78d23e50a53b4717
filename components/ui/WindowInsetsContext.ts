import { createContext } from "react";
import type { EdgeInsets } from "react-native-safe-area-context";

/** The safe area of the whole window. Inside a native iOS tab, the local one includes the tab bar. */
export const WindowInsetsContext = createContext<EdgeInsets>({
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
});
