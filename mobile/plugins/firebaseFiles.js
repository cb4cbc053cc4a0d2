const { existsSync } = require("node:fs");
const path = require("node:path");

const FILE_PATHS = {
  android: path.join(__dirname, "../google-services.json"),
  ios: path.join(__dirname, "../GoogleService-Info.plist"),
};

/** Returns the paths of the Firebase files by platform, or null for a build that has neither. */
function getFirebaseFiles() {
  return Object.values(FILE_PATHS).some(existsSync) ? FILE_PATHS : null;
}

module.exports = { getFirebaseFiles };
