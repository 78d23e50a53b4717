import "@expo/metro-runtime";
import "../global.css";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

import type { Services } from "./services/services";
import { ServicesContext } from "./services/ServicesContext";

const routes = require.context("../app");

export function registerApp(services: Services): void {
  registerRootComponent(function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
}
