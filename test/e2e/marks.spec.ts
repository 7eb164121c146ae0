import { buildAssignment, buildMark } from '../support/builders';
import { expect, test } from './support/fixtures';

async function openSubjectMarks(app, marks) {
  await app.launchWithTables({ marks });
  await app.openTab('Marks');
  await app.tapButton(/^Maths/);
}

test('Add mark in the quick actions opens filled in', async ({ app }) => {
  await app.launchWithTables({ assignments: [buildAssignment()] });
  await app.openQuickActions('Algebra sheet');
  await app.tapButton('Add mark');
  await expect(app.getByRole('textbox', 'Title')).toHaveValue('Algebra sheet');
  await expect(app.getByRole('button', 'Linked assignment: Algebra sheet')).toBeVisible();
});

test('a score with a decimal comma is saved', async ({ app }) => {
  await openSubjectMarks(app, []);
  await app.tapButton('Add mark');
  await app.fillField('Title', 'Quiz');
  await app.fillField('Score', '7,5');
  await app.fillField('Out of', '10');
  await app.tapButton('Save');
  await expect(app.getRow('Quiz')).toContainText('75.0%');
});

test('a swipe deletes a mark, and Undo restores it', async ({ app }) => {
  await openSubjectMarks(app, [buildMark()]);
  await app.drag(app.getRow('Quiz'), -150);
  await expect(app.getText('No marks yet')).toBeVisible();
  await app.tapButton('Undo');
  await expect(app.getRow('Quiz')).toBeVisible();
});

test('the calculator shows the average rounded and calculates with its exact value', async ({ app }) => {
  await openSubjectMarks(app, [buildMark({ score: 2, maxScore: 3 })]);
  await app.tapButton('Finals Calculator');
  await expect(app.getByRole('textbox', 'Current average (%)')).toHaveValue('66.7');
  await app.calculateFinals({ target: '68', finalWeight: '10' });
  await expect(app.getText('80.0%')).toBeVisible();
});

test('a secured target says so until an input changes', async ({ app }) => {
  await openSubjectMarks(app, [buildMark()]);
  await app.tapButton('Finals Calculator');
  await app.calculateFinals({ target: '50', finalWeight: '20' });
  await expect(app.getText('Target already secured')).toBeVisible();
  await app.fillField('Target (%)', '90');
  await expect(app.getText('Target already secured')).toBeHidden();
});
