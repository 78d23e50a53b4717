import "@shopify/flash-list/jestSetup";
import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

// Rendering a route turns on fake timers, which would stall the next test's preparation.
beforeEach(() => jest.useRealTimers());

// expo-router's test renderer installs Reanimated's mock, whose shared values lack the listeners
// that Gesture Handler needs. The real module runs under Jest.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
