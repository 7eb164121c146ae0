import { MINUTE_MS } from '@/domain/dates';

import { buildAssignment, buildAssignments, buildMark, buildSubjects } from '../support/builders';
import { DATASETS } from './support/datasets';
import { expect, test } from './support/fixtures';

const TWO_SUBJECTS = {
  subjects: buildSubjects('Maths', 'French'),
  assignments: [
    buildAssignment(),
    buildAssignment({ id: 'oral', title: 'Oral', subjectId: 'french', type: 'exam' }),
    buildAssignment({
      id: 'summary',
      title: 'Résumé',
      subjectId: 'french',
      status: 'completed',
      completedAt: '2027-03-09T10:00:00Z',
    }),
  ],
};

test('groups change at midnight with no touch', async ({ app, page }) => {
  const assignments = buildAssignments(2, (index) => ({ dueDate: `2027-03-1${index}` }));
  await app.launchWithTables({ assignments }, '2027-03-10T23:58:00+02:00');
  await expect(page.getByRole('main').getByRole('heading')).toHaveText(['Today1', 'This week1']);
  await app.advanceClock(3 * MINUTE_MS);
  await expect(app.getByRole('heading', 'Overdue, 1')).toBeVisible();
  await expect(app.getByRole('heading', 'Today, 1')).toBeVisible();
});

test('groups catch up on return to the app', async ({ app }) => {
  await app.launchWithTables({ assignments: [buildAssignment({ dueDate: '2027-03-10', dueTime: '10:30' })] });
  await app.setForeground(false);
  await app.advanceClock(31 * MINUTE_MS);
  await app.setForeground(true);
  await expect(app.getByRole('heading', 'Overdue, 1')).toBeVisible();
});

test('the toast counts two deletes, and Undo restores both', async ({ app }) => {
  await app.launchWithTables(TWO_SUBJECTS);
  await app.drag(app.getRow('Algebra sheet'), -150);
  await app.drag(app.getRow('Oral'), -150);
  await expect(app.getText(/^Deleted .* and 1 more$/)).toBeVisible();
  await app.tapButton('Undo');
  await expect(app.getByRole('heading', 'This week, 2')).toBeVisible();
});

test('a short swipe changes nothing', async ({ app }) => {
  await app.launchWithTables(TWO_SUBJECTS);
  await app.drag(app.getRow('Oral'), -50);
  await app.restart();
  await expect(app.getRow('Oral')).toBeVisible();
});

test('a swipe with a mouse does not also open the row', async ({ app, page }) => {
  await app.launchWithTables(TWO_SUBJECTS);
  const box = await app.getRow('Algebra sheet').boundingBox();
  await page.mouse.move(120, box.y + 30);
  await page.mouse.down();
  await page.mouse.move(300, box.y + 30, { steps: 10 });
  await page.mouse.up();
  await app.advanceClock(0);
  await expect(app.getByRole('button', 'Completed, 2')).toBeVisible();
});

test('a swipe outside the rows changes tab', async ({ app }) => {
  await app.launchWithTables(TWO_SUBJECTS);
  await app.drag(app.getByRole('heading', 'This week, 2'), -160);
  await expect(app.getByRole('tab', 'Calendar')).toHaveAttribute('aria-selected', 'true');
});

test('the page follows the finger', async ({ app }) => {
  await app.launchWithTables(TWO_SUBJECTS);
  const heading = app.getByRole('heading', 'This week, 2');
  await app.holdTouch(heading, async (moveFinger) => {
    await moveFinger(-120, 0);
    await expect.poll(async () => (await heading.boundingBox()).x).toBeLessThan(-50);
  });
});

test('search finds completed work, ignoring case and accents', async ({ app }) => {
  await app.launchWithTables(TWO_SUBJECTS);
  await app.tapButton('Search');
  await app.fillField('Search your work', 'RESUME');
  await expect(app.getRow('Résumé')).toBeVisible();
  await expect(app.getRow('Oral')).toBeHidden();
});

for (const [action, expectedTimes] of [
  ['Duplicate', ['2027-03-11 08:00', '2027-03-11 08:00']],
  ['Postpone 1 day', ['2027-03-12 08:00']],
  ['Remind me this evening, 18:00', ['2027-03-10 18:00', '2027-03-11 08:00']],
]) {
  test(`the quick action "${action}" updates the reminders`, async ({ app }) => {
    await app.launchWithTables({ assignments: [buildAssignment()] });
    await app.openQuickActions('Algebra sheet');
    await app.tapButton(action);
    await app.expectPendingTimes(expectedTimes);
  });
}

test('six rows show at 390 × 844', async ({ app }) => {
  await app.launchWithBackup(DATASETS.sample.backup);
  await expect(app.getByRole('checkbox', /^Done: /).nth(5)).toBeInViewport({ ratio: 1 });
});

test('a long list stays virtualised after a save from the form', async ({ app, page }) => {
  await app.launchWithTables({ assignments: buildAssignments(500) });
  await app.getRow('Item 0').tap();
  await app.fillField('Title', 'A first item');
  await app.tapButton('Save');
  await expect(app.getRow('A first item')).toBeVisible();
  expect(await page.locator('[aria-label^="Done: "]').count()).toBeLessThan(40);
});

test.describe('a ticked row', () => {
  /** Ticks Item 0, and returns the distinct positions that Item 1 takes while the ticked row is mounted. */
  async function listPositionsAfterTick(app) {
    await app.launchWithTables({ assignments: buildAssignments(3) });
    await app.getRow('Item 1').waitFor();
    await app.page.clock.pauseAt(await app.page.evaluate(() => Date.now() + 30_000));
    await app.tapCheckbox('Done: Item 0');
    const checkbox = app.getByRole('checkbox', 'Done: Item 0');
    await expect(checkbox).toBeChecked();

    const positions = new Set();
    while (await checkbox.count()) {
      positions.add(Math.round((await app.getRow('Item 1').boundingBox()).y));
      await app.page.clock.runFor(50);
    }
    return [...positions];
  }

  test.beforeEach(({ page }) => page.clock.install());

  test('stays ticked, then leaves gradually', async ({ app }) => {
    expect((await listPositionsAfterTick(app)).length).toBeGreaterThan(2);
  });

  test('leaves in one step under reduced motion', async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    expect(await listPositionsAfterTick(app)).toHaveLength(2);
  });
});

test('Undo straight after a tick leaves the row open', async ({ app }) => {
  await app.launchWithTables(TWO_SUBJECTS);
  await app.tapCheckbox('Done: Oral');
  await app.tapButton('Undo');
  await app.dismissToasts();
  await expect(app.getByRole('checkbox', 'Done: Oral')).not.toBeChecked();
});

test.describe('Move to…', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchWithTables({ assignments: [buildAssignment()] });
    await app.openQuickActions('Algebra sheet');
    await app.tapButton('Move to…');
  });

  test('takes a date shortcut', async ({ app }) => {
    await app.tapButton('Tomorrow, Thu 11 Mar');
    await expect(app.getText('Moved Algebra sheet to Thu 11 Mar')).toBeVisible();
  });

  test('takes a picked day', async ({ app, page }) => {
    await app.tapButton('Pick a day');
    await page.locator('input.picker').fill('2027-03-23');
    await app.tapButton('Done');
    await app.expectPendingTimes(['2027-03-22 08:00']);
  });
});

test('the quick actions open the mark that the work already has', async ({ app }) => {
  await app.launchWithTables({
    assignments: [buildAssignment()],
    marks: [buildMark({ assignmentId: 'algebra' })],
  });
  await app.openQuickActions('Algebra sheet');
  await app.tapButton('Open mark');
  await expect(app.getByRole('textbox', 'Title')).toHaveValue('Quiz');
});

test('a row names a step once its day has come', async ({ app }) => {
  const steps = [{ id: 'outline', title: 'Outline', done: false, date: '2027-03-11' }];
  await app.launchWithTables({ assignments: [buildAssignment({ steps })] }, '2027-03-10T23:50:00+02:00');
  await expect(app.getRow('Algebra sheet')).not.toContainText('Outline');
  await app.advanceClock(11 * MINUTE_MS);
  await expect(app.getRow('Algebra sheet')).toContainText('Today: Outline');
});

test('the gesture hint is in view above a long list, and goes for good after a swipe', async ({ app }) => {
  await app.launchWithTables({ assignments: buildAssignments(30) });
  await expect(app.getText(/^Swipe a row/)).toBeInViewport();
  await app.drag(app.getRow('Item 0'), 150);
  await app.restart();
  await expect(app.getRow('Item 1')).toBeVisible();
  await expect(app.getText(/^Swipe a row/)).toBeHidden();
});

test('the empty list shows a line that quick add takes as it is', async ({ app }) => {
  await app.launchWithTables({ subjects: buildSubjects('Art History', 'French') });
  await app.quickAdd(await app.getText(/^Art History /).textContent());
  await expect(app.getRow('Art History worksheet')).toContainText('Art History · Homework · Fri 12 Mar');
});
