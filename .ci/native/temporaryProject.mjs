import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after } from "node:test";

const ROOT_DIRECTORY = path.join(import.meta.dirname, "../..");
const LOCAL_FILE_NAMES = ["android", "ios", "google-services.json", "GoogleService-Info.plist"];

export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, "mobile");

/** The directory is removed after the enclosing suite. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), "keyday-native-"));
  after(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Copies mobile/ without the native projects and Firebase files of this checkout. */
export function copyApp() {
  const directory = createTemporaryDirectory();
  const appDirectory = path.join(directory, "mobile");
  cpSync(APP_DIRECTORY, appDirectory, {
    recursive: true,
    filter: (source) => !LOCAL_FILE_NAMES.includes(path.relative(APP_DIRECTORY, source)),
  });
  symlinkSync(path.join(ROOT_DIRECTORY, "node_modules"), path.join(directory, "node_modules"));
  return appDirectory;
}

/** Runs an installed package's executable and returns its output. */
export function runTool(directory, [toolName, ...toolArguments]) {
  return execFileSync(path.join(ROOT_DIRECTORY, "node_modules/.bin", toolName), toolArguments, {
    cwd: directory,
    encoding: "utf8",
    stdio: "pipe",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_API_URL: "https://keyday.example",
    },
  });
}

export function readText(...pathSegments) {
  return readFileSync(path.join(...pathSegments), "utf8");
}
