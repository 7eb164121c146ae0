import * as fc from 'fast-check';

import { addDays } from '@/domain/dates';
import { ASSIGNMENT_TYPES } from '@/domain/schema';

import { buildAssignments, buildSubjects } from '../support/builders';
import { expect, test } from './support/fixtures';

// The `app` fixture fails each test on an uncaught error, and on the console error that the error screen logs.

const CPU_THROTTLE_RATE = 4;
const SEED = Number(process.env.TEST_SEED ?? 2027);
const COMPLETED = { status: 'completed', completedAt: '2027-03-09T10:00:00Z' };

const LONG_LIST = {
  subjects: buildSubjects('Maths', 'Art'),
  assignments: buildAssignments(250, (index) => ({
    // Rows of different heights make the list measure them.
    title: `Item ${index} ${'of many words '.repeat(index % 4)}`.trim(),
    subjectId: index % 100 === 0 ? 'art' : 'maths',
    type: ASSIGNMENT_TYPES[index % 4],
    dueDate: addDays('2027-03-07', index % 40),
    ...(index % 5 === 1 ? COMPLETED : {}),
  })),
};

async function throttleCpu(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLE_RATE });
  return session;
}

/** Runs in the page. The centre of the nth uncovered match, or null if there is none. */
function findTouchPoint([selector, index]) {
  const points = [...document.querySelectorAll(selector)].flatMap((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const point = { x: x + width / 2, y: y + height / 2 };
    return element.contains(document.elementFromPoint(point.x, point.y)) ? [point] : [];
  });
  return points[index % points.length] ?? null;
}

/** Unlike the driver, it does not wait for the screen to settle. */
async function tapWithoutWaiting(page, selector, index = 0) {
  const point = await page.evaluate(findTouchPoint, [selector, index]);
  if (point) await page.touchscreen.tap(point.x, point.y);
}

async function swipeRow(page, session, index, deltaX) {
  const point = await page.evaluate(findTouchPoint, ['[role=button][aria-label^="Item "]', index]);
  if (!point) return;
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
  for (const progress of [0.15, 0.5, 1]) {
    const touchPoints = [{ x: point.x + deltaX * progress, y: point.y }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

const RANDOM_ACTIONS = {
  tick: (page, _session, index) => tapWithoutWaiting(page, '[aria-label^="Done: "]', index),
  filter: (page, _session, index) =>
    tapWithoutWaiting(page, '[role=checkbox]:not([aria-label^="Done: "])', index),
  expand: (page, _session, index) => tapWithoutWaiting(page, '[aria-expanded]', index),
  undo: (page) => tapWithoutWaiting(page, '[aria-label=Undo]'),
  swipe: (page, session, index) => swipeRow(page, session, index, index % 2 === 0 ? 150 : -150),
  async scroll(page, _session, index) {
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, index * 20);
  },
  async search(page, _session, index) {
    await tapWithoutWaiting(page, '[aria-label=Search]');
    await page.keyboard.type(`item ${index}`, { delay: 10 });
    await tapWithoutWaiting(page, '[aria-label="Close search"]');
  },
};

test('random taps, swipes, filters and searches raise no error', async ({ app, page }) => {
  test.slow();
  await app.launchWithTables(LONG_LIST);
  const session = await throttleCpu(page);
  const stepArbitrary = fc.tuple(fc.constantFrom(...Object.keys(RANDOM_ACTIONS)), fc.nat(249));
  for (const [name, index] of fc.sample(stepArbitrary, { seed: SEED, numRuns: 40, unbiased: true })) {
    await test.step(`${name} ${index}`, () => RANDOM_ACTIONS[name](page, session, index));
    // A touch whose target has moved can open a row or its quick actions.
    await tapWithoutWaiting(page, '[aria-label=Back], [aria-label=Close]');
  }
  await expect(page.locator('[role=tab][aria-label=Assignments]')).toBeAttached();
});

test('a search typed at 10 ms a key over 250 items raises no error', async ({ app, page }) => {
  await app.launchWithTables(LONG_LIST);
  await throttleCpu(page);
  for (const number of [249, 137, 222]) {
    await app.tapButton('Search');
    await page.keyboard.type(`item ${number} of`, { delay: 10 });
    await expect(app.getByRole('checkbox', /^Done: /)).toHaveCount(1);
    await app.tapButton('Close search');
  }
});

test('reopening an item and tapping All at once shows the list', async ({ app, page }) => {
  test.slow();
  await app.launchWithTables({
    subjects: buildSubjects('Maths', 'Art'),
    assignments: buildAssignments(12, (index) => (index < 2 ? COMPLETED : { subjectId: 'art' })),
  });
  await app.tapCheckbox('Maths');
  await app.tapButton('Completed, 2');
  await throttleCpu(page);
  for (const gapMs of [0, 50, 100, 200]) {
    await tapWithoutWaiting(page, '[aria-label="Done: Item 0"]');
    await page.waitForTimeout(gapMs);
    await tapWithoutWaiting(page, '[aria-label=All]');
    await expect(app.getByRole('heading', 'This week, 11')).toBeVisible();
    await app.tapCheckbox('Done: Item 0');
    await app.tapCheckbox('Maths');
    await expect(app.getByRole('button', 'Completed, 2')).toBeVisible();
  }
});

/** Runs in the page. After each DOM change, records how far down the visible rows reach. */
function recordRowExtents() {
  window.rowExtents = [];
  new MutationObserver(() => {
    const rows = [...document.querySelectorAll('[aria-label^="Done: "]')];
    const lastRow = rows.findLast((row) => !row.closest('[aria-hidden=true]'));
    window.rowExtents.push(lastRow.getBoundingClientRect().bottom);
  }).observe(document.body, { subtree: true, childList: true, attributes: true });
}

test('rows fill a tablet screen throughout a filter change', async ({ app, page }) => {
  const viewport = { width: 820, height: 1180 };
  await page.setViewportSize(viewport);
  await app.launchWithTables(LONG_LIST);
  await page.evaluate(recordRowExtents);
  await app.tapCheckbox('Maths');
  await expect(app.getByRole('checkbox', 'Maths')).toBeChecked();
  const extents = await page.evaluate(() => window.rowExtents);
  expect(extents).not.toHaveLength(0);
  expect(Math.min(...extents)).toBeGreaterThan(viewport.height * 0.9);
});
