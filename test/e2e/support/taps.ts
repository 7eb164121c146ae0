// Playwright taps faster than a person. Instead of waiting between taps, tests add a pause to their timestamps.

const TAP_DURATION_MS = 60;

/** Runs in the page. Its listener follows the preview's, which sets `timestamp`, and precedes React's. */
export function installTapClock() {
  if (window.addTapPause) return;
  let offsetMs = 0;
  window.addTapPause = () => (offsetMs += 10_000);
  document.addEventListener('click', (event) => event.timestamp && (event.timestamp += offsetMs), true);
}

/** Runs in the page. */
export function isolateNextTap() {
  window.addTapPause();
  document.addEventListener('click', window.addTapPause, { capture: true, once: true });
}

/** Scrolls `locator` into view, waits until it is still, and returns its centre. */
export async function getTapPoint(locator) {
  await locator.hover({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns a function that taps a point. Each touch is timestamped `gapMs` after the previous release. */
export async function startTapSequence(page, gapMs) {
  await page.evaluate(() => window.addTapPause());
  const session = await page.context().newCDPSession(page);
  let timeMs = Date.now();

  async function dispatchTouch(type, touchPoints, durationMs) {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: timeMs / 1000 });
    timeMs += durationMs;
  }

  return async (point) => {
    await dispatchTouch('touchStart', [point], TAP_DURATION_MS);
    await dispatchTouch('touchEnd', [], gapMs);
  };
}
