export interface DevPorts {
  app: number;
  api: number;
  inbox: number;
  smtp: number;
}

/** The ports are consecutive, so the app finds the API from the address it was loaded from. */
export function getDevPorts(appPort: number): DevPorts {
  return { app: appPort, api: appPort + 1, inbox: appPort + 2, smtp: appPort + 3 };
}

export function getDevUrl(appUrl: string, service: "api" | "inbox"): string {
  const { hostname, port } = new URL(appUrl);
  return `http://${hostname}:${getDevPorts(Number(port))[service]}`;
}
