import path from "node:path";

export const ROOT_DIRECTORY = path.join(__dirname, "../..");
export const WEB_EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, "build/web");
export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, "build/screenshots");
