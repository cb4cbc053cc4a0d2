/**
 * Runs in the page. Enlarges text as a phone's font size setting does. react-native-web drops
 * `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from the React component.
 */
export function installFontScale({ windowDimensions }, fontScale) {
  function getElementScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  windowDimensions.fontScale = fontScale;
  new MutationObserver(() => {
    for (const element of document.querySelectorAll("[dir=auto], input, textarea")) {
      element.style.textSizeAdjust ||= `${getElementScale(element) * 100}%`;
    }
  }).observe(document.body, { childList: true, subtree: true });
}
