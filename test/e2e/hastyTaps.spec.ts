import { readFileSync } from 'node:fs';

import { HOUR_MS, MINUTE_MS } from '@/domain/dates';

import { buildAssignments, buildSubjects } from '../support/builders';
import { expect, test } from './support/fixtures';
import { getTapPoint } from './support/taps';

const ASSIGNMENTS = buildAssignments(5, (index) => ({
  dueTime: `08:0${index}`,
  reminderOffsets: index < 2 ? [1440] : [],
}));

test.beforeEach(({ app }) =>
  app.launchWithTables({ subjects: buildSubjects('Maths', 'Art'), assignments: ASSIGNMENTS }),
);

async function finishSession(app) {
  await app.openTab('Focus');
  await app.tapButton('Start');
  await app.advanceClock(2 * MINUTE_MS);
  await app.doubleTap(app.getByRole('button', 'Stop'));
}

test.describe('a double tap', () => {
  test('on Delete subject leaves the confirmation open', async ({ app }) => {
    await app.openFromMore('Subjects');
    await app.tapButton(/^Maths/);
    await app.doubleTap(app.getByRole('button', 'Delete subject'));
    await expect(app.getByRole('button', 'Delete its items too')).toBeVisible();
  });

  for (const gapMs of [60, 200, 350]) {
    test(`on a tick circle, ${gapMs} ms apart, completes one item`, async ({ app }) => {
      await app.doubleTap(app.getByRole('checkbox', 'Done: Item 0'), gapMs);
      await expect(app.getByRole('button', 'Completed, 1')).toBeVisible();
    });
  }

  test('is recognised when the first tap blocks the JS thread for a second', async ({ app, page }) => {
    await page.evaluate(() => {
      const blockThread = () => {
        const end = performance.now() + 1000;
        while (performance.now() < end);
      };
      addEventListener('click', blockThread, { capture: true, once: true });
    });
    await app.doubleTap(app.getByRole('checkbox', 'Done: Item 0'));
    await expect(app.getByRole('button', 'Completed, 1')).toBeVisible();
  });

  test('on Undo reverts one action', async ({ app }) => {
    await app.tapCheckbox('Done: Item 0');
    await app.tapCheckbox('Done: Item 1');
    await app.doubleTap(app.getByRole('button', 'Undo'));
    await expect(app.getByRole('button', 'Completed, 1')).toBeVisible();
  });

  test('on Start leaves the timer running', async ({ app }) => {
    await app.openTab('Focus');
    const { x, y } = await getTapPoint(app.getByRole('button', 'Start'));
    const overlapWithStop = { x: x + 24, y };
    await app.tapPoints([overlapWithStop, overlapWithStop], 120);
    await expect(app.getByRole('button', 'Pause')).toBeVisible();
  });

  test('on Stop still offers the break', async ({ app }) => {
    await finishSession(app);
    await expect(app.getByRole('button', 'Start break')).toBeVisible();
  });

  test('on End break starts no session', async ({ app }) => {
    await finishSession(app);
    await app.tapButton('Start break');
    await app.doubleTap(app.getByRole('button', 'End break'));
    await expect(app.getByRole('button', 'Start')).toBeVisible();
  });

  test('on a photo’s bin removes one photo', async ({ app }) => {
    await app.openTab('Focus');
    for (let count = 0; count < 2; count += 1) {
      await app.tapButton('Background');
      await app.pickFile('Add a photo', readFileSync('assets/icon.png'), 'image/png');
      await app.tapButton('Use this photo');
      await app.getByRole('button', 'Start').waitFor();
    }
    await app.tapButton('Background');
    await app.doubleTap(app.getByRole('button', /^Remove/).first());
    await expect(app.getByRole('button', /^Remove/)).toHaveCount(1);
  });

  test('on a subject in “Which subject?” leaves the next question unanswered', async ({ app }) => {
    await app.quickAdd('Poster');
    await app.doubleTap(app.getByRole('radio', 'Maths'));
    await expect(app.getText('When is it due?')).toBeVisible();
  });
});

test.describe('deliberate fast input', () => {
  test('three tick circles, 300 ms apart, complete three items', async ({ app }) => {
    const points = [];
    for (const index of [0, 1, 2])
      points.push(await getTapPoint(app.getByRole('checkbox', `Done: Item ${index}`)));
    await app.tapPoints(points, 300);
    await expect(app.getByRole('button', 'Completed, 3')).toBeVisible();
  });

  test('three taps on Next month advance three months', async ({ app }) => {
    await app.openTab('Calendar');
    const point = await getTapPoint(app.getByRole('button', 'Next month'));
    await app.tapPoints([point, point, point], 60);
    await expect(app.getByRole('heading', 'June 2027')).toBeVisible();
  });

  test('two key presses on one control both count', async ({ app, page }) => {
    await app.openTab('Focus');
    await app.getByRole('button', 'Start').press('Enter');
    await page.keyboard.press('Enter');
    await expect(app.getByRole('button', 'Resume')).toBeVisible();
  });
});

test.describe('tapping the notifications of two assignments', () => {
  const getNotes = (app) => app.getByRole('textbox', 'Notes');

  async function tapNotification(app, title) {
    await app.tapButton(new RegExp(`^Due soon: ${title}`));
  }

  test.beforeEach(async ({ app }) => {
    await app.tapLocator(app.getRow('Item 0'));
    await app.fillField('Notes', 'Bring a ruler');
    await app.advanceClock(23 * HOUR_MS);
    await tapNotification(app, 'Item 1');
    await expect(app.getByRole('textbox', 'Title')).toHaveValue('Item 1');
  });

  test('returns to the open form, with its typed note', async ({ app }) => {
    await tapNotification(app, 'Item 0');
    await expect(getNotes(app)).toHaveValue('Bring a ruler');
  });

  test('leaves no second form to overwrite the saved note', async ({ app }) => {
    await tapNotification(app, 'Item 0');
    await app.tapButton('Save');
    await app.tapLocator(app.getRow('Item 0'));
    await expect(getNotes(app)).toHaveValue('Bring a ruler');
  });

  test('asks before discarding the other form’s typed note', async ({ app }) => {
    await app.fillField('Notes', 'Page 12');
    await tapNotification(app, 'Item 0');
    await app.tapButton('Keep editing');
    await expect(getNotes(app)).toHaveValue('Page 12');
  });
});
