import which from "which";

import { getDevPorts } from "../ports";
import { getInboxCommand, getServerCommand } from "./backend";
import { createDatabaseIfAbsent, getDatabaseUrl } from "./database";

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

async function startDev(): Promise<void> {
  const ports = getDevPorts(Number(process.env.PORT ?? 8081));
  const databaseUrl = getDatabaseUrl();

  if (which.sync("go", { nothrow: true }) === null) {
    exitWithMessage("Go is not on PATH. Install Go 1.26 or later.");
  }
  await createDatabaseIfAbsent(databaseUrl).catch((error: NodeJS.ErrnoException) =>
    exitWithMessage(
      `Cannot use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    ),
  );

  console.log(`
  App in a browser   http://localhost:${ports.app}
  App on a phone     scan the QR code below with Expo Go
  Sign-in codes      http://localhost:${ports.inbox}
`);

  // concurrently fails when tsx converts it to CommonJS, which a static import here would cause.
  const { concurrently } = await import("concurrently");
  const { result } = concurrently(
    [
      getInboxCommand(ports),
      getServerCommand(ports, databaseUrl, ""),
      // NativeWind resolves paths from the working directory. The QR code needs the raw terminal.
      { name: "app", command: `expo start --go --port ${ports.app}`, cwd: "dev", raw: true },
    ],
    { killOthersOn: ["failure", "success"] },
  );
  await result.catch(() => process.exit(1));
}

void startDev();
