import { execFileSync } from "node:child_process";
import { globSync, statSync } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY, WEB_EXPORT_DIRECTORY } from "./paths";

const SOURCE_PATTERNS = ["{dev,mobile}/**/*.{css,js,json,png}", "package-lock.json"];
const EXCLUDED_PATTERNS = ["mobile/tests/**", "*/{android,ios,node_modules}/**"];

function getModificationTime(...pathSegments) {
  return statSync(path.join(...pathSegments), { throwIfNoEntry: false })?.mtimeMs ?? 0;
}

function isExportCurrent() {
  const exportTime = getModificationTime(WEB_EXPORT_DIRECTORY, "index.html");
  const sourcePaths = globSync(SOURCE_PATTERNS, {
    cwd: ROOT_DIRECTORY,
    exclude: EXCLUDED_PATTERNS,
  });
  return sourcePaths.every((source) => getModificationTime(ROOT_DIRECTORY, source) < exportTime);
}

/** Playwright's global setup: exports the dev entry as a static site when a source has changed. */
export default function exportWebApp() {
  if (isExportCurrent()) return;
  const exportArguments = ["--platform=web", "--no-minify", `--output-dir=${WEB_EXPORT_DIRECTORY}`];
  execFileSync("node", [require.resolve("expo/bin/cli"), "export", ...exportArguments], {
    cwd: path.join(ROOT_DIRECTORY, "dev"),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });
}
