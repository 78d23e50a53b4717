// Regenerates the API code, and fails if that changes a file.
import { execFileSync } from "node:child_process";
import { globSync, readFileSync } from "node:fs";

const generatedPaths = globSync(["lib/**/*.gen.ts", "server/**/*.gen.go"]);
const readGeneratedFiles = (): string[] => generatedPaths.map((path) => readFileSync(path, "utf8"));

const previousContents = readGeneratedFiles();
execFileSync("npm", ["run", "--silent", "generate"], { stdio: "inherit" });
const currentContents = readGeneratedFiles();

const stalePaths = generatedPaths.filter(
  (_, index) => previousContents[index] !== currentContents[index],
);
if (stalePaths.length > 0) {
  console.error(`Out of date, now regenerated: ${stalePaths.join(", ")}`);
  process.exit(1);
}
