import { userInfo } from "node:os";
import pg from "pg";

// Like psql and the server, connect as the operating system user unless the URL names another.
pg.defaults.user = userInfo().username;

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? "postgres://localhost/rollcue_dev";
}

export function withDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Connects to the `postgres` database of the server that `databaseUrl` names. */
async function administerDatabase(
  databaseUrl: string,
  administer: (client: pg.Client, name: string) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: withDatabaseName(databaseUrl, "postgres"),
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  try {
    await administer(client, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } finally {
    await client.end();
  }
}

export function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  return administerDatabase(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query("SELECT 1 FROM pg_database WHERE datname = $1", [name]);
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return administerDatabase(databaseUrl, (client, name) =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`),
  );
}
