import { buildAssignment, buildMark, buildSubjects } from '../support/builders';
import { expect, test } from './support/fixtures';

const SEPTEMBER = '2027-09-06T10:00:00+03:00';

test.beforeEach(async ({ app }) => {
  await app.launchWithTables(
    {
      subjects: buildSubjects('Maths', 'Art'),
      assignments: [
        buildAssignment({ dueDate: '2027-06-10' }),
        buildAssignment({ id: 'summer', title: 'Summer reading', dueDate: '2027-09-10' }),
      ],
      marks: [buildMark({ score: 40 }), buildMark({ id: 'collage', subjectId: 'art' })],
    },
    SEPTEMBER,
  );
  await app.openFromMore('Subjects');
  await app.tapButton('Start a new term');
});

function chooseOption(app, groupName, name) {
  return app.tapLocator(app.getByRole('radiogroup', groupName).getByRole('radio', { name }));
}

async function confirmNewTerm(app) {
  await app.tapButton('Next');
  await app.tapButton('Start the new term');
}

test('by default, nothing is late and coming work is in the new subject', async ({ app }) => {
  await confirmNewTerm(app);
  await app.restart();
  await expect(app.getRow('Summer reading')).not.toContainText('2026–27');
  await app.tapButton('Completed, 1');
  await expect(app.getRow('Algebra sheet')).toContainText('Maths (2026–27)');
});

test('late work is deleted on request', async ({ app }) => {
  await app.tapButton('Next');
  await chooseOption(app, '1 overdue assignment', 'Delete');
  await app.tapButton('Start the new term');
  await app.restart();
  await expect(app.getRow('Summer reading')).toBeVisible();
  await expect(app.getByRole('button', /^(Completed|Algebra sheet)/)).toBeHidden();
});

test('only the marks of a subject that carries on count this term', async ({ app }) => {
  await chooseOption(app, 'Art', 'Carry on');
  await confirmNewTerm(app);
  await app.restart();
  await app.openTab('Marks');
  await expect(app.getText('Overall average').locator('..')).toHaveText('80.0%Overall average');
});

test('Undo brings an ended subject back', async ({ app }) => {
  await chooseOption(app, 'Art', 'End');
  await confirmNewTerm(app);
  await expect(app.getByRole('button', 'Archived, 2 subjects')).toBeVisible();
  await app.tapButton('Undo');
  await expect(app.getByRole('button', /^(Maths|Art|Archived)/)).toHaveText(['Maths', 'Art']);
});

test('unarchiving a subject whose name is taken says what to do', async ({ app }) => {
  await confirmNewTerm(app);
  await app.tapButton(/^Archived/);
  await app.tapButton('Maths (2026–27)');
  await app.tapLocator(app.getByRole('switch', 'Archived'));
  await app.tapButton('Save');
  await expect(app.getText(/^Another subject has this name now/)).toBeVisible();
});

test('carrying every subject on says that nothing would change', async ({ app }) => {
  await chooseOption(app, 'Maths', 'Carry on');
  await chooseOption(app, 'Art', 'Carry on');
  await app.tapButton('Next');
  await expect(app.getText(/^Every subject carries on/)).toBeVisible();
});

test.describe('overdue work of a continued subject', () => {
  test.beforeEach(async ({ app }) => {
    await chooseOption(app, 'Maths', 'Carry on');
    await app.tapButton('Next');
  });

  test('stays open by default', async ({ app }) => {
    await app.tapButton('Start the new term');
    await app.restart();
    await expect(app.getRow('Algebra sheet')).toContainText('88 days late');
  });

  test('is completed on request', async ({ app }) => {
    await chooseOption(app, '1 overdue in a subject that carries on', 'Mark done');
    await app.tapButton('Start the new term');
    await app.restart();
    await expect(app.getByRole('button', 'Completed, 1')).toBeVisible();
    await expect(app.getRow('Algebra sheet')).toBeHidden();
  });
});
