import { applyAnswer, applyChoice, createEntry } from '@/domain/quickAdd/entry';

import { buildSubjects } from '../support/builders';
import { launchPhone } from '../support/FakePhone';

let phone;

beforeEach(async () => {
  phone = await launchPhone({ subjects: buildSubjects('Maths', 'Spanish') });
});

const typeLine = (text) => createEntry(text, phone.clock.now());
const submitEntry = (entry, defaultSubjectId) => phone.actions.submitQuickAdd(entry, defaultSubjectId);

test('saves every field of the line', async () => {
  submitEntry(typeLine('Maths quiz fri 5pm !'));
  await phone.waitUntilIdle();
  await phone.restartApp();
  expect(phone.tables.assignments).toMatchObject([
    {
      title: 'Maths quiz',
      subjectId: 'maths',
      type: 'assessment',
      dueDate: '2027-03-12',
      dueTime: '17:00',
      priority: 'high',
    },
  ]);
});

test.each(['Maths sheet', 'Sheet fri', ' '])('saves nothing for the incomplete line "%s"', (text) => {
  expect(submitEntry(typeLine(text))).toEqual({});
  expect(phone.tables.assignments).toEqual([]);
});

test.each([
  ['Sheet fri', 'maths'],
  ['Spanish sheet fri', 'spanish'],
])('with Maths as the default subject, "%s" goes to %s', (text, subjectId) => {
  expect(submitEntry(typeLine(text), 'maths').assignment).toMatchObject({ subjectId });
});

test('"every wednesday" creates a weekly repeat', () => {
  submitEntry(typeLine('Spanish vocab every wednesday'));
  const dueDates = phone.tables.assignments.map(({ dueDate }) => dueDate);
  expect(dueDates.slice(0, 3)).toEqual(['2027-03-10', '2027-03-17', '2027-03-24']);
});

test('one undo removes a whole repeat', () => {
  submitEntry(typeLine('Spanish vocab every wednesday'));
  phone.actions.undoLastAction();
  expect(phone.tables.assignments).toEqual([]);
});

test('a long sentence is saved whole in the notes', () => {
  const text = `Maths ${'show all working and '.repeat(7)}go fri`;
  const { assignment } = submitEntry(typeLine(text));
  expect(assignment).toMatchObject({
    title: expect.stringMatching(/^Maths show.*…$/),
    notes: text,
    dueDate: '2027-03-12',
  });
});

test('"tomorrow" typed before midnight keeps its day after midnight', async () => {
  await phone.advanceTo('2027-03-10T23:59');
  const entry = typeLine('Maths sheet tomorrow');
  await phone.advanceTo('2027-03-11T00:01');
  expect(submitEntry(entry).assignment.dueDate).toBe('2027-03-11');
});

describe('after rejecting the time of "Spanish essay fri at 7"', () => {
  const rejectTime = () =>
    applyChoice(typeLine('Spanish essay fri at 7'), { field: 'dueTime', kind: 'reject', source: 'at 7' });

  test('its words stay in the title', () => {
    expect(submitEntry(rejectTime()).assignment).toMatchObject({
      title: 'Spanish essay at 7',
      dueTime: null,
    });
  });

  test('adding "pm" gives a time again', () => {
    expect(submitEntry({ ...rejectTime(), text: 'Spanish essay fri at 7pm' }).assignment.dueTime).toBe(
      '19:00',
    );
  });
});

test('choosing the alternative twice returns to the first reading', () => {
  const choice = { field: 'dueTime', kind: 'useAlternative', source: 'at 8' };
  const entry = applyChoice(applyChoice(typeLine('Maths sheet fri at 8'), choice), choice);
  expect(submitEntry(entry).assignment.dueTime).toBe('08:00');
});

test('a doubtful date stays in the title when another date is the answer', () => {
  const entry = applyAnswer(typeLine('Maths simplify 3/4'), 'dueDate', '2027-03-11');
  expect(submitEntry(entry).assignment).toMatchObject({ title: 'Maths simplify 3/4', dueDate: '2027-03-11' });
});
