import { buildAssignment, buildMark, buildStep, buildSubjects } from '../support/builders';
import { expect, test } from './support/fixtures';

async function startAssignment(app, title) {
  await app.launchWithTables();
  await app.tapButton('Add assignment');
  await app.fillField('Title', title);
}

const ESSAY = buildAssignment({
  title: 'Essay',
  dueDate: '2027-03-19',
  notes: 'Compare two poems.\nAbout 800 words.',
  steps: ['Outline', 'Draft', 'Proofread'].map((title) => buildStep(title)),
});

async function openEssay(app, tables = {}) {
  await app.launchWithTables({ assignments: [ESSAY], ...tables });
  await app.tapLocator(app.getRow('Essay'));
}

test('errors show at their fields', async ({ app }) => {
  await app.launchEmpty();
  await app.tapButton('Add assignment');
  await app.fillField('Notes', 'x'.repeat(2001));
  await app.tapButton('Save');
  for (const message of ['Enter a title.', 'Choose a subject.', 'Use 2,000 characters or fewer.'])
    await expect(app.getText(message)).toBeVisible();
});

test('a valid submit dismisses the notice of an invalid one', async ({ app }) => {
  const notice = app.getText(/^Not saved yet/);
  await startAssignment(app, '');
  await app.tapButton('Save');
  await notice.waitFor();
  // Moving the clock back keeps the notice from expiring during the test.
  await app.advanceClock(-60_000);
  await app.fillField('Title', 'Essay');
  await app.tapButton('Save');
  await expect(notice).toBeHidden();
});

test('every field is saved', async ({ app }) => {
  await startAssignment(app, '<b>Mock</b> & more');
  await app.pickDateOrTime('Due date', '2027-03-19');
  await app.pickDateOrTime('Due time', '13:30');
  await app.tapButton('Type: Homework');
  await app.tapButton('Exam');
  await app.tapButton('Priority: Normal');
  await app.tapButton('High');
  await app.fillField('Notes', 'Bring a ruler');
  await app.tapButton('Save');
  await app.restart();
  await app.tapButton(/^<b>Mock<.b> & more, Maths · Exam · Fri 19 Mar, 13:30 · High priority/);
  await expect(app.getByRole('textbox', 'Notes')).toHaveValue('Bring a ruler');
});

test('a subject can be created without losing the form', async ({ app }) => {
  await startAssignment(app, 'Sketch');
  await app.tapButton('Subject: Maths');
  await app.tapButton('New subject');
  await app.fillField('Name', 'Art');
  await app.tapButton('Add subject');
  await app.tapButton('Save');
  await expect(app.getRow('Sketch')).toContainText('Art');
});

test('the Reminders row shows the first reminder, and says when there is none', async ({ app }) => {
  await startAssignment(app, 'Essay');
  await expect(app.getByRole('button', /^Reminders: .*0?7:00/)).toBeVisible();
  await app.tapRadio('Today');
  await expect(app.getByRole('button', /^Reminders: No reminder/)).toBeVisible();
});

test('two quick taps on Save make one item', async ({ app }) => {
  await startAssignment(app, 'Essay');
  await app.getByRole('button', 'Save').evaluate((button) => [button.click(), button.click()]);
  await expect(app.getByRole('heading', 'This week, 1')).toBeVisible();
});

test('Keep editing keeps the typed text', async ({ app }) => {
  await startAssignment(app, 'Essay');
  await app.tapButton('Back');
  await app.tapButton('Keep editing');
  await expect(app.getByRole('textbox', 'Title')).toHaveValue('Essay');
});

test('Discard leaves without saving', async ({ app }) => {
  await startAssignment(app, 'Essay');
  await app.tapButton('Back');
  await app.tapButton('Discard');
  await expect(app.getText('No assignments yet')).toBeVisible();
});

test('Delete asks first', async ({ app }) => {
  await app.launchWithTables({ assignments: [buildAssignment()] });
  await app.getRow('Algebra sheet').tap();
  await app.tapButton('Delete assignment');
  await app.tapButton('Delete');
  await expect(app.getText('No assignments yet')).toBeVisible();
});

test('steps show their progress on the row', async ({ app, page }) => {
  await startAssignment(app, 'Essay');
  await app.tapButton('Add a step');
  for (const [index, title] of ['Outline', 'Draft', 'Proofread'].entries()) {
    await app.fillField(`Step ${index + 1}`, title);
    await page.keyboard.press('Enter');
  }
  await app.tapCheckbox('Done: Outline');
  await app.tapButton('Save');
  await expect(app.getRow('Essay')).toContainText('1/3');
});

test('a new assignment needs no scrolling with ten subjects', async ({ app, page }) => {
  // An iPhone's status bar and home bar take 81 of the 844 points.
  await page.setViewportSize({ width: 390, height: 763 });
  await app.launchWithTables({
    subjects: buildSubjects(...Array.from({ length: 10 }, (_, index) => `Subject ${index}`)),
  });
  await app.tapButton('Add assignment');
  await expect(app.getByRole('button', 'Repeat: Never')).toBeInViewport({ ratio: 1 });
});

test('the title, deadline, notes and steps are in view on opening', async ({ app }) => {
  await openEssay(app);
  await expect(app.getByRole('button', /^Due date/)).toBeInViewport({ ratio: 1 });
  for (const name of ['Title', 'Notes', 'Step 3'])
    await expect(app.getByRole('textbox', name)).toBeInViewport({ ratio: 1 });
});

test('a long step wraps', async ({ app }) => {
  await openEssay(app);
  await app.fillField('Step 1', 'Find three quotations that show how the city changes between the two poems');
  const isClipped = (input) =>
    input.scrollWidth > input.clientWidth || input.scrollHeight > input.clientHeight;
  expect(await app.getByRole('textbox', 'Step 1').evaluate(isClipped)).toBe(false);
});

test('a tick is saved at once, so Back asks nothing', async ({ app }) => {
  await openEssay(app);
  await app.tapCheckbox('Done: Outline');
  await app.tapButton('Back');
  await expect(app.getRow('Essay')).toContainText('1/3');
});

test('a tick keeps unsaved edits, and Save keeps the tick', async ({ app }) => {
  await openEssay(app);
  await app.fillField('Step 2', 'First draft');
  await app.tapCheckbox('Done: Outline');
  await app.tapButton('Back');
  await app.tapButton('Keep editing');
  await app.tapButton('Save');
  await app.tapLocator(app.getRow('Essay'));
  await expect(app.getByRole('checkbox', 'Done: Outline')).toBeChecked();
  await expect(app.getByRole('textbox', 'Step 2')).toHaveValue('First draft');
});

test('steps are spread over the days before the deadline', async ({ app }) => {
  await openEssay(app);
  await app.tapButton('Spread over the days');
  await app.tapButton('Save');
  await app.restart();
  await app.tapLocator(app.getRow('Essay'));
  for (const day of ['Sun 14 Mar', 'Thu 18 Mar']) await expect(app.getText(day)).toBeVisible();
});

test('a step day after the deadline becomes the deadline', async ({ app, page }) => {
  await openEssay(app);
  await app.tapButton('Plan or remove step 2');
  await app.tapButton('Pick a day');
  await page.locator('input.picker').fill('2027-03-25');
  await app.tapButton('Done');
  await expect(app.getText(/after the deadline, so it’s on Fri 19 Mar$/)).toBeVisible();
});

test('a day typed into a step is offered', async ({ app }) => {
  await openEssay(app);
  await app.fillField('Step 1', 'Outline on friday');
  await app.tapButton('Do it Fri 12 Mar');
  await expect(app.getByRole('textbox', 'Step 1')).toHaveValue('Outline');
  await expect(app.getText('Fri 12 Mar')).toBeVisible();
});

test('a step can be removed', async ({ app }) => {
  await openEssay(app);
  await app.tapButton('Plan or remove step 2');
  await app.tapButton('Remove step');
  await app.tapButton('Save');
  await expect(app.getRow('Essay')).toContainText('0/2');
});

test('Mark done also saves what was typed', async ({ app }) => {
  await openEssay(app);
  await app.fillField('Title', 'Poetry essay');
  await app.tapButton('Mark done');
  await app.tapButton(/^Completed/);
  await expect(app.getRow('Poetry essay')).toBeVisible();
});

test('Start focus opens the timer with the subject', async ({ app }) => {
  await openEssay(app);
  await app.tapButton('Start focus');
  await app.tapButton('Start');
  await expect(app.getByRole('heading', /· Maths$/)).toBeVisible();
});

test('Start focus saves unsaved edits', async ({ app }) => {
  await openEssay(app);
  await app.fillField('Title', 'Poetry essay');
  await app.tapButton('Start focus');
  await app.openTab('Assignments');
  await expect(app.getRow('Poetry essay')).toBeVisible();
});

test('Start focus uses the subject that the form shows', async ({ app }) => {
  await openEssay(app, { subjects: buildSubjects('Maths', 'Art') });
  await app.tapButton('Subject: Maths');
  await app.tapRadio('Art');
  await app.tapButton('Start focus');
  await app.tapButton('Start');
  await expect(app.getByRole('heading', /· Art$/)).toBeVisible();
});

test('a linked mark is shown and opens', async ({ app }) => {
  await openEssay(app, { marks: [buildMark({ assignmentId: ESSAY.id })] });
  await app.tapButton('Mark: 80/100 · 80.0%');
  await expect(app.getByRole('heading', 'Edit mark')).toBeVisible();
});

test('Save does not write back a postponement that was undone meanwhile', async ({ app }) => {
  await app.launchWithTables({ assignments: [ESSAY] });
  await app.openQuickActions('Essay');
  await app.tapButton(/^Postpone/);
  await app.tapLocator(app.getRow('Essay'));
  await app.fillField('Notes', 'Changed');
  await app.tapButton('Undo');
  await app.tapButton('Save');
  await expect(app.getRow('Essay')).toContainText('Fri 19 Mar');
});

test('an assignment that was deleted meanwhile is saved again with the typed text', async ({ app }) => {
  await app.launchWithTables({ assignments: [ESSAY] });
  await app.openQuickActions('Essay');
  await app.tapButton('Duplicate');
  await app.tapLocator(app.getRow('Essay').nth(1));
  await app.fillField('Title', 'Poster');
  await app.tapButton('Undo');
  await expect(app.getText(/^This assignment has been deleted/)).toBeVisible();
  await app.tapButton('Save');
  await expect(app.getRow('Poster')).toBeVisible();
});
