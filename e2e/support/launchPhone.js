import { createCameraControls } from "./camera";
import { createGestures } from "./gestures";
import { createNetworkSwitch } from "./network";
import { printHtmlToPdf } from "./pdf";
import { saveScreenshot } from "./screenshots";
import { createSystemActions } from "./systemActions";
import { installFontScale } from "./fontScale";

const SCREENS = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};
const LOCALES = { en: "en-GB", ru: "ru-RU" };

/** Starts the app in a browser context of its own. docs/testing.md lists the options. */
export async function launchPhone({ browser, appUrl, uncaughtErrors }, options = {}) {
  const { screen = "phone", language = "en", fontScale = 1, isOnline = true } = options;
  // Without a server, requests go to a port on which nothing can listen.
  const { apiUrl = "http://127.0.0.1:0", cameraPermission = "granted", timezoneId } = options;
  const { viewport, insets } = SCREENS[screen];

  const context = await browser.newContext({
    viewport,
    timezoneId,
    locale: LOCALES[language],
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
  });
  const page = await context.newPage();
  page.on("pageerror", (error) => uncaughtErrors.push(error.stack || error.message));
  const cdpSession = await context.newCDPSession(page);
  await cdpSession.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.exposeFunction("printHtmlToBase64", async (html) =>
    (await printHtmlToPdf(browser, html)).toString("base64"),
  );

  const camera = createCameraControls(page, cameraPermission);
  const network = createNetworkSwitch(page, { apiUrl, isOnline });

  async function runInApp(callback, argument) {
    const bridge = await page.waitForFunction(() => window.keydayTestBridge);
    return bridge.evaluate(callback, argument);
  }

  async function loadPage(path = "/") {
    await page.goto(`${appUrl}${path}?test`);
    await runInApp(replaceServices, apiUrl);
    if (fontScale !== 1) await runInApp(installFontScale, fontScale);
    await camera.install();
    await network.install();
  }

  async function startApp({ seed, seedArgument }) {
    const seeded = seed && (await runInApp(seed, seedArgument));
    await runInApp((bridge) => bridge.startApp());
    await page.waitForFunction(() => window.isSplashHidden);
    return seeded;
  }

  async function restart(restartOptions = {}) {
    await loadPage(restartOptions.path);
    return startApp(restartOptions);
  }

  await loadPage();
  if (!options.isFirstLaunch) await runInApp(skipSignIn);
  const demo = options.demo && (await runInApp(seedDemo));

  return {
    page,
    demo,
    seeded: await startApp(options),
    restart,
    runInApp,
    navigate: (name, params) =>
      runInApp(({ navigationRef }, route) => navigationRef.navigate(...route), [name, params]),
    saveScreenshot: (name) => saveScreenshot(page, name),
    setOnline: network.setOnline,
    showToCamera: camera.showImage,
    ...createGestures(page, cdpSession),
    ...createSystemActions(page),
  };
}

// The functions below run in the page.

function replaceServices({ deviceServices }, apiUrl) {
  deviceServices.apiUrl = apiUrl;
  deviceServices.splashScreen.hide = () => {
    window.isSplashHidden = true;
  };
  deviceServices.printer.printToPdf = async (html) => {
    const bytes = Uint8Array.fromBase64(await window.printHtmlToBase64(html));
    return { uri: URL.createObjectURL(new Blob([bytes], { type: "application/pdf" })) };
  };
}

async function skipSignIn({ database, importModule }) {
  const { saveSetting } = importModule("database/settings");
  await saveSetting(database, "session", { user: null, isOnboarded: true });
}

async function seedDemo(bridge) {
  bridge.demo = await bridge.addDemoProjects();
  return bridge.demo;
}
