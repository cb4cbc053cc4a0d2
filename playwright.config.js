const { defineConfig } = require("@playwright/test");

const { getChromiumOptions } = require("./e2e/support/chromium");

module.exports = defineConfig({
  globalSetup: "./e2e/support/exportWebApp.js",
  outputDir: "build/test-results",
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { actionTimeout: 20_000, launchOptions: getChromiumOptions() },
  projects: [
    { name: "flows", testDir: "e2e/flows" },
    { name: "screenshots", testDir: "e2e/screenshots", fullyParallel: true },
  ],
});
