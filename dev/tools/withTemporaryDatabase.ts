// Usage: withTemporaryDatabase.ts COMMAND...
// Creates the database that DATABASE_URL names, runs the command, then drops the database.
import { spawnSync } from "node:child_process";

import { createDatabaseIfAbsent, dropDatabase, getDatabaseUrl } from "./database";

async function runCommand([program = "", ...programArguments]: string[]): Promise<void> {
  await createDatabaseIfAbsent(getDatabaseUrl());
  // SIGINT reaches the whole process group. This process must outlive the command.
  process.on("SIGINT", () => {});
  process.exitCode = spawnSync(program, programArguments, { stdio: "inherit" }).status ?? 1;
  await dropDatabase(getDatabaseUrl());
}

void runCommand(process.argv.slice(2));
