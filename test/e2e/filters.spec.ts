import { HOUR_MS } from '@/domain/dates';

import { buildAssignment, buildSubjects } from '../support/builders';
import { DATASETS } from './support/datasets';
import { expect, test } from './support/fixtures';

const TABLES = {
  subjects: buildSubjects('Maths', 'French'),
  assignments: [
    buildAssignment({ dueDate: '2027-03-11', reminderOffsets: [] }),
    buildAssignment({ id: 'oral', title: 'Oral', subjectId: 'french', type: 'exam', dueDate: '2027-03-16' }),
  ],
};

async function filterByType(app, name) {
  await app.tapButton(/^Filter by type/);
  await app.tapCheckbox(name);
}

test('subject and type chips combine', async ({ app }) => {
  await app.launchWithTables(TABLES);
  await filterByType(app, 'Exam');
  await expect(app.getByRole('heading', 'This week, 1')).toBeVisible();
  await app.tapCheckbox('Maths');
  await expect(app.getText('Nothing matches')).toBeVisible();
});

test('a filter change cancels the swipe on a recycled row', async ({ app }) => {
  await app.launchWithTables(TABLES);
  await app.holdTouch(app.getRow('Algebra sheet'), async (moveFinger) => {
    await moveFinger(-130, 0);
    await app.getByRole('checkbox', 'French').dispatchEvent('click');
    await expect(app.getRow('Algebra sheet')).toBeHidden();
  });
  await app.restart();
  await expect(app.getByRole('heading', 'This week, 2')).toBeVisible();
});

test('a swipe on a recycled row deletes its current assignment', async ({ app }) => {
  await app.launchWithTables(TABLES);
  await app.tapCheckbox('French');
  await app.drag(app.getRow('Oral'), -130);
  await expect(app.getText('Deleted Oral')).toBeVisible();
});

test.describe('with twelve subjects at 320 dp', () => {
  test.use({ viewport: { width: 320, height: 640 } });
  test.beforeEach(({ app }) => app.launchWithBackup(DATASETS.crowded.backup));

  test('the type filter needs no scrolling', async ({ app }) => {
    await expect(app.getByRole('button', 'Filter by type')).toBeInViewport({ ratio: 1 });
  });

  test('the active filter is named while its chip is out of view', async ({ app }) => {
    await filterByType(app, 'Assessment');
    await app.tapCheckbox(/1011$/);
    await expect(app.getText(/^Showing Assessment · .* 1011$/)).toBeInViewport({ ratio: 1 });
  });
});

test('+ follows both filters', async ({ app }) => {
  await app.launchWithTables(TABLES);
  await filterByType(app, 'Exam');
  await app.tapCheckbox('French');
  await app.tapButton('Add assignment');
  await app.fillField('Title', 'Listening');
  await app.tapButton('Save');
  await expect(app.getRow('Listening')).toContainText('French · Exam');
});

test('a filter that would hide new work is dropped', async ({ app }) => {
  await app.launchWithTables(TABLES);
  await app.tapCheckbox('Up next');
  await app.quickAdd('Maths poster 20 March');
  await expect(app.getRow('Maths poster')).toBeVisible();
});

test('clearing the filters keeps the query', async ({ app }) => {
  await app.launchWithTables(TABLES);
  await app.tapCheckbox('Maths');
  await app.tapButton('Search');
  await app.fillField('Search your work', 'french exam');
  await app.tapButton('Clear filters');
  await expect(app.getByRole('checkbox', /^Done: /)).toHaveAccessibleName('Done: Oral');
});

test('each summary opens Up next, whatever filter, search and tab were in use', async ({ app }) => {
  await app.launchWithTables({ ...TABLES, settings: { homeworkTime: '17:00' } });
  for (const hourCount of [7, 24]) {
    await app.tapCheckbox('French');
    await app.tapButton('Search');
    await app.fillField('Search your work', 'oral');
    await app.openTab('More');
    await app.advanceClock(hourCount * HOUR_MS);
    await app.tapLocator(app.getNotification().getByRole('button', { name: /Algebra sheet/ }));
    await expect(app.getText('Showing Up next')).toBeVisible();
    await expect(app.getByRole('checkbox', /^Done: /)).toHaveAccessibleName('Done: Algebra sheet');
  }
});

test('a summary’s filter does not come back after it is cleared', async ({ app }) => {
  await app.launchWithTables({ ...TABLES, settings: { homeworkTime: '17:00' } });
  await app.advanceClock(7 * HOUR_MS);
  await app.tapLocator(app.getNotification().getByRole('button', { name: /Algebra sheet/ }));
  await app.tapCheckbox('All');
  await app.openFromMore('Settings');
  await app.tapButton('Back');
  await app.openTab('Assignments');
  await expect(app.getRow('Oral')).toBeVisible();
});
