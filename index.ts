import Constants from "expo-constants";

import { createDeviceServices } from "./lib/device/deviceServices";
import { registerBackgroundSnooze } from "./lib/queue/backgroundSnooze";
import { registerApp } from "./lib/registerApp";

// app.config.ts validates the URL at build time.
const services = createDeviceServices(Constants.expoConfig?.extra?.apiUrl);

registerBackgroundSnooze(services);
registerApp(services);
