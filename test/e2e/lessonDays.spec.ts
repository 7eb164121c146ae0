import { buildAssignments, buildSubject, buildSubjects } from '../support/builders';
import { expect, test } from './support/fixtures';

const MATHS_WITH_LESSONS = buildSubject({ lessonDays: { even: [1, 4], odd: [1, 4] } });

async function openLessonDays(app) {
  await app.openFromMore('Subjects');
  await app.tapButton(/^Lesson days/);
}

test('two words and Enter make work due next lesson', async ({ app }) => {
  await app.launchWithTables({ subjects: [MATHS_WITH_LESSONS] });
  await app.quickAdd('maths p42');
  await expect(app.getText('Added maths p42, due Thu 11 Mar')).toBeVisible();
});

test('lesson days can be set from the question about the date', async ({ app }) => {
  await app.launchWithTables();
  await app.quickAdd('maths p42');
  await app.tapButton('Set lesson days');
  await app.tapCheckbox('Maths, Friday');
  await app.tapButton('Done');
  await expect(app.getByRole('button', 'Remove Next lesson · Fri')).toBeVisible();
});

test('after the subject is answered, its next two lessons are the first dates offered', async ({ app }) => {
  await app.launchWithTables({ subjects: [MATHS_WITH_LESSONS] });
  await app.quickAdd('p42');
  await app.tapRadio('Maths');
  const answers = app.getByRole('radiogroup', 'When is it due?').getByRole('radio');
  await expect(answers).toHaveText([
    'Next lesson · Thu',
    'Lesson after · Mon',
    'Today',
    'Tomorrow',
    'Next week',
  ]);
});

test('"This week is A" moves a week A lesson by a week', async ({ app }) => {
  await app.launchWithTables();
  await openLessonDays(app);
  await app.tapLocator(app.getByRole('switch', 'Two-week timetable'));
  await app.tapCheckbox('Maths, Thursday');
  await app.tapLocator(app.getByRole('switch', 'This week is A'));
  await app.restart();
  await app.quickAdd('maths p42');
  await expect(app.getText('Added maths p42, due Thu 18 Mar')).toBeVisible();
});

test('seven days fit on one line at 320 dp', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.launchWithTables({ subjects: buildSubjects('Maths', 'Art') });
  await openLessonDays(app);
  await app.tapLocator(app.getByRole('switch', 'Weekend lessons'));
  const sunday = await app.getByRole('checkbox', 'Art, Sunday').boundingBox();
  const monday = await app.getByRole('checkbox', 'Art, Monday').boundingBox();
  expect(sunday.y).toBe(monday.y);
});

test('Catch up moves late work to the next lesson', async ({ app }) => {
  const assignments = buildAssignments(4, () => ({ dueDate: '2027-03-08' }));
  await app.launchWithTables({ subjects: [MATHS_WITH_LESSONS], assignments });
  await app.tapButton('Catch up');
  await app.tapButton('Select all');
  await app.tapButton('Next lesson');
  await expect(app.getByRole('heading', 'This week, 4')).toBeVisible();
});
