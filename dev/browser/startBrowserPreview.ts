import { registerApp } from "@/lib/registerApp";

import { createBrowserServices } from "./browserServices";
import { createDevControls } from "./devControls";

export async function startBrowserPreview(): Promise<void> {
  const services = await createBrowserServices();
  window.rollcue = createDevControls(services);
  registerApp(services);
}
