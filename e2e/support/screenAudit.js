/** Runs in the page. Returns one message for each rule of LOOK.md that the visible screen breaks. */
export function auditScreen() {
  const MIN_TARGET_SIZE = 48;
  const MIN_CONTRAST_RATIO = 4.5;
  const SIZE_TOLERANCE = 1;
  // react-native-web gives each enabled Pressable a tab index.
  const CONTROL_SELECTOR = "[tabindex='0'], [aria-disabled], [role=tab], button, input, textarea";
  const NATIVE_ROLE_SELECTOR = "[role], a[href], button, input, textarea";
  // A longer run of letters is a user's text that no line could hold.
  const WORD_PATTERN = /(?<!\p{L})\p{L}{2,24}(?!\p{L})/gu;
  // Icons are private-use characters.
  const READABLE_PATTERN = /[^\s\p{Private_Use}]/u;

  const violations = new Set();
  const getName = (element) => element.ariaLabel ?? element.textContent;
  const addViolation = (element, message) =>
    violations.add(`"${getName(element).slice(0, 40)}" ${message}`);
  const listAncestry = (element) =>
    element ? [element, ...listAncestry(element.parentElement)] : [];
  const listStyles = (element) => listAncestry(element).map((node) => getComputedStyle(node));

  // A <dialog> is the stand-in for a system dialog, which the app does not draw.
  function isVisible(element) {
    const isRendered = element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    return isRendered && !element.closest("[aria-hidden=true], [inert], dialog");
  }

  function auditControl(element) {
    const { width, height } = element.getBoundingClientRect();
    if (!element.matches(NATIVE_ROLE_SELECTOR)) addViolation(element, "has no role");
    if (!READABLE_PATTERN.test(getName(element))) addViolation(element, "has no accessible name");
    if (Math.min(width, height) < MIN_TARGET_SIZE - SIZE_TOLERANCE) {
      addViolation(element, `has a target of ${Math.round(width)}x${Math.round(height)}`);
    }
    auditOverflow(element);
    if (element.placeholder) auditContrast(element, getComputedStyle(element, "::placeholder"));
  }

  // Pagers, swipeable rows and zoom views scroll by a transform.
  function isHorizontalScroller({ overflowX, transform }) {
    const { a: scaleX, e: translateX } = new DOMMatrix(transform);
    return ["auto", "scroll"].includes(overflowX) || scaleX !== 1 || translateX !== 0;
  }

  function auditOverflow(element) {
    const { left, right } = element.getBoundingClientRect();
    const overflow = Math.max(-left, right - document.documentElement.clientWidth);
    if (overflow > SIZE_TOLERANCE && !listStyles(element).some(isHorizontalScroller)) {
      addViolation(element, `overflows the screen by ${Math.round(overflow)}`);
    }
  }

  function auditWordBreaks(textNode) {
    const range = document.createRange();
    for (const { 0: word, index } of textNode.data.matchAll(WORD_PATTERN)) {
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      const lineCount = new Set([...range.getClientRects()].map(({ top }) => top)).size;
      if (lineCount > 1) addViolation(textNode.parentElement, `breaks inside "${word}"`);
    }
  }

  function blendColor(backdrop, cssColor) {
    const [red, green, blue, alpha = 1] = cssColor.match(/[\d.]+/g).map(Number);
    return [red, green, blue].map((value, index) => value * alpha + backdrop[index] * (1 - alpha));
  }

  function getLuminance(channels) {
    const [red, green, blue] = channels
      .map((value) => value / 255)
      .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  function auditContrast(element, { color }) {
    if (element.closest("[aria-disabled=true], svg")) return;
    const background = listStyles(element)
      .map(({ backgroundColor }) => backgroundColor)
      .reduceRight(blendColor, [255, 255, 255]);
    const luminances = [background, blendColor(background, color)].map(getLuminance);
    const ratio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    if (ratio < MIN_CONTRAST_RATIO) addViolation(element, `has a contrast of ${ratio.toFixed(2)}`);
  }

  for (const element of [...document.body.querySelectorAll("*")].filter(isVisible)) {
    if (element.matches(CONTROL_SELECTOR)) auditControl(element);
    if (element.matches("img, svg")) auditOverflow(element);
    for (const node of element.childNodes) {
      if (node.nodeType !== Node.TEXT_NODE || !READABLE_PATTERN.test(node.data)) continue;
      auditOverflow(element);
      auditWordBreaks(node);
      auditContrast(element, getComputedStyle(element));
    }
  }
  return [...violations];
}
