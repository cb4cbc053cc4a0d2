const STEP_COUNT = 12;
const STEP_DURATION_MS = 16;
const LONG_PRESS_DURATION_MS = 700;
const CENTER = [0.5, 0.5];

// prettier-ignore
const SWIPE_PATHS = {
  left: [[0.85, 0.5], [0.1, 0.5]],
  right: [[0.15, 0.5], [0.9, 0.5]],
  up: [[0.5, 0.85], [0.5, 0.15]],
  down: [[0.5, 0.15], [0.5, 0.85]],
};

/** Real touch input. A position is `[x, y]`, each from 0 to 1 across the locator's box. */
export function createGestures(page, cdpSession) {
  function dispatchTouch(type, points) {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    return cdpSession.send("Input.dispatchTouchEvent", { type, touchPoints });
  }

  async function getPoints(locator, positions) {
    await locator.scrollIntoViewIfNeeded();
    const box = await locator.boundingBox();
    return positions.map(([x, y]) => ({ x: box.x + x * box.width, y: box.y + y * box.height }));
  }

  // The page's own timer measures the hold, so a busy machine cannot shorten it.
  async function startTouch(points, holdDurationMs) {
    await dispatchTouch("touchStart", points);
    await page.evaluate((ms) => new Promise((resolve) => setTimeout(resolve, ms)), holdDurationMs);
  }

  /** Each keyframe holds one point for each finger. */
  async function performTouch(keyframes, holdDurationMs = 0) {
    await startTouch(keyframes[0], holdDurationMs);
    for (let index = 1; index < keyframes.length; index++) {
      for (let step = 1; step <= STEP_COUNT; step++) {
        const points = interpolatePoints(keyframes[index - 1], keyframes[index], step / STEP_COUNT);
        await dispatchTouch("touchMove", points);
        await page.waitForTimeout(STEP_DURATION_MS);
      }
    }
    await dispatchTouch("touchEnd", []);
  }

  async function draw(locator, positions) {
    const points = await getPoints(locator, positions);
    await performTouch(points.map((point) => [point]));
  }

  return {
    draw,
    swipe: (locator, direction) => draw(locator, SWIPE_PATHS[direction]),
    tapAt: (locator, position) => draw(locator, [position]),

    async longPress(locator) {
      await startTouch(await getPoints(locator, [CENTER]), LONG_PRESS_DURATION_MS);
      // After touchEnd, Chromium would click on whatever the long press has opened.
      await dispatchTouch("touchCancel", []);
    },
    async drag(sourceLocator, targetLocator, targetPosition = CENTER) {
      const start = await getPoints(sourceLocator, [CENTER]);
      const end = await getPoints(targetLocator, [targetPosition]);
      await performTouch([start, end], LONG_PRESS_DURATION_MS);
    },
    /** Spreads two fingers to `scale` times their distance, which can be at most 4. */
    async pinch(locator, scale) {
      const getFingers = (offset) =>
        getPoints(
          locator,
          [-offset, offset].map((x) => [0.5 + x, 0.5]),
        );
      await performTouch([await getFingers(0.12), await getFingers(0.12 * scale)]);
    },
  };
}

function interpolatePoints(startPoints, endPoints, fraction) {
  return startPoints.map(({ x, y }, finger) => ({
    x: x + (endPoints[finger].x - x) * fraction,
    y: y + (endPoints[finger].y - y) * fraction,
  }));
}
