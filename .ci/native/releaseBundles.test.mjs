import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { APP_DIRECTORY, createTemporaryDirectory, readText, runTool } from "./temporaryProject.mjs";

// Hermes ships no compiler for Linux on Arm.
const hasHermesCompiler = process.platform !== "linux" || process.arch === "x64";

function exportBundle(platform) {
  const outputDirectory = createTemporaryDirectory();
  runTool(APP_DIRECTORY, [
    "expo",
    "export",
    `--platform=${platform}`,
    `--output-dir=${outputDirectory}`,
    "--dump-assetmap",
    "--source-maps",
    ...(hasHermesCompiler ? [] : ["--no-bytecode"]),
  ]);

  const readJson = (fileName) => JSON.parse(readText(outputDirectory, fileName));
  const bundlePath = readJson("metadata.json").fileMetadata[platform].bundle;
  return {
    sources: readJson(`${bundlePath}.map`).sources,
    assets: Object.values(readJson("assetmap.json")),
  };
}

for (const platform of ["ios", "android"]) {
  describe(`the ${platform} release bundle`, () => {
    const { sources, assets } = exportBundle(platform);
    const findSources = (pattern) => sources.filter((source) => pattern.test(source));

    test("holds the real device services", () => {
      assert.equal(findSources(/^\/mobile\/device\/createDeviceServices\.js$/).length, 1);
    });

    test("holds nothing from dev/ or from the tests", () => {
      assert.deepEqual(findSources(/^\/(dev|e2e|benchmarks|mobile\/tests)\//), []);
    });

    test("holds no browser package", () => {
      assert.deepEqual(findSources(/node_modules\/(react-native-web|react-dom)\//), []);
    });

    test("holds only the fonts in use", () => {
      const fontNames = assets.filter(({ type }) => type === "ttf").map(({ name }) => name);

      assert.deepEqual(fontNames.sort(), [
        "Inter_400Regular",
        "Inter_500Medium",
        "Inter_600SemiBold",
        "Inter_700Bold",
        "Ionicons",
        "MaterialCommunityIcons",
      ]);
    });
  });
}
