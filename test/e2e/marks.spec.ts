import { buildAssignment, buildMark, buildSubject, buildSubjects } from '../support/builders';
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

test.describe('with a linked mark', () => {
  test.beforeEach(({ app }) =>
    app.launchWithTables({
      subjects: buildSubjects('Maths', 'Art'),
      assignments: [buildAssignment(), buildAssignment({ id: 'graphs', title: 'Graphs' })],
      marks: [buildMark({ assignmentId: 'algebra' })],
    }),
  );

  async function openLinkedMark(app) {
    await app.openQuickActions('Algebra sheet');
    await app.tapButton(/^(Add|Edit|Open) mark$/);
  }

  test('the quick action opens that mark', async ({ app }) => {
    await openLinkedMark(app);
    await app.fillField('Score', '90');
    await app.tapButton('Save');
    await app.openTab('Marks');
    await expect(app.getByRole('button', 'Maths · 1 mark · 90.0%')).toBeVisible();
  });

  test('choosing another subject says that the link is removed', async ({ app }) => {
    await openLinkedMark(app);
    await app.tapRadio('Art');
    await expect(app.getText('This belongs to another subject, so saving removes the link.')).toBeVisible();
  });

  test('its assignment is not offered to a second mark', async ({ app }) => {
    await app.openTab('Marks');
    await app.tapButton('Add mark');
    await app.tapRadio('Maths');
    await app.tapButton(/^Linked assignment/);
    const sheet = app.getByRole('dialog', 'Linked assignment');
    await expect(sheet).toContainText('Graphs');
    await expect(sheet).not.toContainText('Algebra sheet');
  });
});

test.describe('the Marks tab', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchWithTables({
      subjects: [
        ...buildSubjects('Maths', 'Environmental Systems and Societies HL'),
        buildSubject({ id: 'old', archived: true, termLabel: '2025–26' }),
      ],
      marks: [buildMark(), buildMark({ id: 'old-quiz', subjectId: 'old', score: 40 })],
    });
    await app.openTab('Marks');
  });

  test('leaves archived subjects out of the overall average', async ({ app }) => {
    await expect(app.getText('Overall average').locator('..')).toHaveText('80.0%Overall average');
  });

  test('lists archived subjects under their own average', async ({ app }) => {
    await app.tapButton('Archived, Average 40.0% · 1 mark');
    await app.tapButton('Maths (2025–26) · 1 mark · 40.0%');
    await expect(app.getByRole('heading', 'Maths (2025–26)')).toBeVisible();
  });

  test('gives a long name the same row height as a short one', async ({ app }) => {
    const getHeight = async (name) => (await app.getByRole('button', name).boundingBox()).height;
    expect(await getHeight(/^Environmental/)).toBe(await getHeight(/^Maths ·/));
  });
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

test('without marks, the Marks tab has one button that adds one', async ({ app }) => {
  await app.launchWithTables();
  await app.openTab('Marks');
  await expect(app.getText('No marks yet')).toBeVisible();
  await expect(app.getByRole('button', /^Add .*mark$/)).toHaveCount(1);
});
