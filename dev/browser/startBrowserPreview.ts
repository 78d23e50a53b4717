import { registerApp } from "@/lib/registerApp";

import { createBrowserServices } from "./browserServices";
import { createDevControls } from "./devControls";
import { mountDevPanel } from "./devPanel";

export async function startBrowserPreview(): Promise<void> {
  const services = await createBrowserServices();
  window.rollcue = createDevControls(services);
  // Automated tests use the controls directly, and the panel would appear in their screenshots.
  if (!navigator.webdriver) {
    mountDevPanel(window.rollcue);
  }
  registerApp(services);
}
