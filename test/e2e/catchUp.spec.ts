import { addDays } from '@/domain/dates';

import { buildAssignment, buildAssignments, buildSubjects } from '../support/builders';
import { expect, test } from './support/fixtures';

const TWENTY_LATE = {
  subjects: buildSubjects('Maths', 'Art'),
  assignments: [
    ...buildAssignments(20, (index) => ({
      dueDate: addDays('2027-02-18', index),
      subjectId: index < 2 ? 'art' : 'maths',
    })),
    buildAssignment({ dueDate: '2027-03-10' }),
  ],
};

test.beforeEach(({ app }) => app.launchWithTables(TWENTY_LATE));

test('Overdue shows its latest three, so Today stays in view', async ({ app }) => {
  await expect(app.getByRole('button', /^Item /)).toHaveText([/Item 17/, /Item 18/, /Item 19/]);
  await expect(app.getRow('Algebra sheet')).toBeInViewport({ ratio: 1 });
});

test('the earlier overdue rows expand', async ({ app }) => {
  await app.tapButton('17 earlier, Overdue');
  await expect(app.getRow('Item 0')).toBeVisible();
});

test('three taps move twenty late items to tomorrow', async ({ app }) => {
  await app.tapButton('Catch up');
  await app.tapButton('Select all');
  await app.tapButton('Tomorrow');
  await expect(app.getText('Moved 20 assignments to Thu 11 Mar')).toBeVisible();
  await expect(app.getByRole('heading', 'This week, 20')).toBeVisible();
});

for (const action of ['Done', 'Delete']) {
  test(`one Undo reverts ${action}`, async ({ app }) => {
    await app.tapButton('Catch up');
    await app.tapButton('Select all');
    await app.tapButton(action);
    await expect(app.getByRole('heading', /^(Overdue|Today)/)).toHaveText(['Today1']);
    await app.tapButton('Undo');
    await expect(app.getByRole('heading', 'Overdue, 20')).toBeVisible();
  });
}

test('Pick a day moves the selected items, and the rest stay listed', async ({ app, page }) => {
  await app.tapButton('Catch up');
  await app.tapCheckbox(/^Item 1, /);
  await app.tapButton('Pick a day');
  await page.locator('input.picker').fill('2027-03-15');
  await app.tapButton('Done');
  await expect(app.getText('Moved Item 1 to Mon 15 Mar')).toBeVisible();
  await expect(app.getText('0 of 19 selected')).toBeVisible();
});

test('Catch up lists only the work that the filter shows', async ({ app }) => {
  await app.tapCheckbox('Art');
  await app.tapButton('Catch up');
  await expect(app.getText('0 of 2 selected')).toBeVisible();
});
