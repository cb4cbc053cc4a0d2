import assert from "node:assert/strict";
import { existsSync, writeFileSync } from "node:fs";
import path from "node:path";
import { describe, test } from "node:test";

import { copyApp, readText, runTool } from "./temporaryProject.mjs";

const PLACEHOLDER_FIREBASE_FILES = {
  "google-services.json": "{}",
  "GoogleService-Info.plist": '<?xml version="1.0"?><plist version="1.0"><dict/></plist>',
};

function prebuildApp(extraFiles = {}) {
  const directory = copyApp();
  for (const [fileName, content] of Object.entries(extraFiles)) {
    writeFileSync(path.join(directory, fileName), content);
  }
  runTool(directory, ["expo", "prebuild", "--no-install"]);
  return directory;
}

function runAutolinking(directory, command, platform) {
  const toolArguments = ["expo-modules-autolinking", command, "--platform", platform, "--json"];
  return JSON.parse(runTool(directory, toolArguments));
}

function listLinkedFirebasePackages(directory, platform) {
  const { dependencies } = runAutolinking(directory, "react-native-config", platform);
  return Object.keys(dependencies).filter((name) => name.includes("firebase"));
}

function isCrashlyticsEnabled(directory) {
  return JSON.parse(runTool(directory, ["expo", "config", "--json"])).extra.isCrashlyticsEnabled;
}

/** Merges the app's manifest with those of its linked npm packages, as Gradle would. */
function listAndroidPermissions(directory) {
  const { modules } = runAutolinking(directory, "resolve", "android");
  const { dependencies } = runAutolinking(directory, "react-native-config", "android");
  const tags = [
    path.join(directory, "android/app"),
    ...modules.flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ]
    .map((projectDirectory) => path.join(projectDirectory, "src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .flatMap((manifestPath) => readText(manifestPath).match(/<uses-permission[^>]+>/g) ?? []);

  const getNames = (someTags) => new Set(someTags.map((tag) => /name="[\w.]*?(\w+)"/.exec(tag)[1]));
  const removalTags = tags.filter((tag) => tag.includes('tools:node="remove"'));
  return [...getNames(tags).difference(getNames(removalTags))].sort();
}

describe("prebuild without Firebase files", () => {
  const directory = prebuildApp();

  test("Android declares only the permissions in use", () => {
    const expectedPermissions = ["ACCESS_NETWORK_STATE", "CAMERA", "INTERNET", "VIBRATE"];

    assert.deepEqual(listAndroidPermissions(directory), expectedPermissions);
  });

  test("iOS declares only the permissions in use", () => {
    const infoPlist = readText(directory, "ios/Keyday/Info.plist");

    // expo-dev-client adds the local network entry, and removes it from a release build.
    assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g), [
      "NSCameraUsageDescription",
      "NSLocalNetworkUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  for (const platform of ["android", "ios"]) {
    test(`${platform} links no Firebase package`, () => {
      assert.deepEqual(listLinkedFirebasePackages(directory, platform), []);
    });
  }

  test("the iOS app delegate does not refer to Firebase", () => {
    assert.doesNotMatch(readText(directory, "ios/Keyday/AppDelegate.swift"), /Firebase/);
  });

  test("the app does not start Crashlytics", () => {
    assert.equal(isCrashlyticsEnabled(directory), false);
  });
});

describe("prebuild with Firebase files", () => {
  const directory = prebuildApp(PLACEHOLDER_FIREBASE_FILES);

  for (const platform of ["android", "ios"]) {
    test(`${platform} links Crashlytics`, () => {
      assert.deepEqual(listLinkedFirebasePackages(directory, platform), [
        "@react-native-firebase/app",
        "@react-native-firebase/crashlytics",
      ]);
    });
  }

  test("the iOS app delegate configures Firebase", () => {
    const appDelegate = readText(directory, "ios/Keyday/AppDelegate.swift");

    assert.match(appDelegate, /import FirebaseCore.*FirebaseApp\.configure\(\)/s);
  });

  test("Gradle applies the Crashlytics plugin", () => {
    assert.match(readText(directory, "android/app/build.gradle"), /firebase\.crashlytics/);
  });

  test("the app starts Crashlytics", () => {
    assert.equal(isCrashlyticsEnabled(directory), true);
  });
});
