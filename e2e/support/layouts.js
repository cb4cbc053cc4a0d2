import { i18n } from "../../mobile/locales";
import { expect, test } from "./fixtures";
import { getVisibleText } from "./locators";

const STATE_TIMEOUT_MS = 45_000;

/** The `launchPhone` options under which screens are captured. Russian has the longer texts. */
const LAYOUTS = {
  phone: { language: "en" },
  tablet: { language: "en", screen: "tablet" },
  "small-ru": { language: "ru", screen: "small" },
  "large-text-ru": { language: "ru", fontScale: 1.5 },
};

/**
 * Returns `captureScreen(phone, name, expected)`, which waits until `expected` (a text, a pattern
 * or a locator) is visible and saves `topic`/`layoutName`/`name`.png.
 */
export function createScreenCapture(topic, layoutName = "phone") {
  return async function captureScreen(phone, name, expected) {
    if (expected) {
      const isText = typeof expected === "string" || expected instanceof RegExp;
      const locator = isText ? getVisibleText(phone, expected) : expected.first();
      await expect(locator, name).toBeVisible({ timeout: STATE_TIMEOUT_MS });
    }
    await phone.saveScreenshot(`${topic}/${layoutName}/${name}`);
  };
}

/** Calls `defineTests` once for each layout. `t` translates the namespace named `topic`. */
export function describeLayouts(topic, defineTests) {
  for (const [layoutName, layout] of Object.entries(LAYOUTS)) {
    const t = i18n.getFixedT(layout.language, topic);
    const captureScreen = createScreenCapture(topic, layoutName);
    test.describe(layoutName, () => defineTests({ layout, layoutName, t, captureScreen }));
  }
}
