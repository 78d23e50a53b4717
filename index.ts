import Constants from "expo-constants";

import { createDeviceServices } from "./lib/device/deviceServices";
import { registerApp } from "./lib/registerApp";

// app.config.ts validates the URL at build time.
registerApp(createDeviceServices(Constants.expoConfig?.extra?.apiUrl));
