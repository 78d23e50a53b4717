// Exports the iOS and Android bundles, and fails if either contains development code.
import { execFileSync } from "node:child_process";
import { globSync, readFileSync } from "node:fs";

const OUTPUT_DIRECTORY = "dist";
const PLATFORMS = ["ios", "android"];
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests|benchmarks)\//;

function listBundledSources(platform: string): string[] {
  return globSync(`${OUTPUT_DIRECTORY}/_expo/static/js/${platform}/*.map`).flatMap(
    (mapPath) => JSON.parse(readFileSync(mapPath, "utf8")).sources,
  );
}

execFileSync("expo", ["export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY], {
  env: { ROLLCUE_API_URL: "https://api.rollcue.example", ...process.env },
  stdio: "inherit",
});

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  // Without this, a change in the form of source paths would let every bundle pass.
  if (!sources.includes("/lib/device/deviceServices.ts")) {
    throw new Error(`The ${platform} source map does not list /lib/device/deviceServices.ts`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, tests/ or benchmarks/`);
}
