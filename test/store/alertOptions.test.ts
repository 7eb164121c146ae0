import { buildAssignment, buildAssignments } from '../support/builders';
import { launchPhone, launchWithAssignment } from '../support/FakePhone';

const listAudibleIds = (notifications) =>
  notifications.filter(({ isSilent }) => !isSilent).map(({ id }) => id);

test('reminders that share a minute stay separate, and only the first sounds', async () => {
  const phone = await launchPhone({ assignments: buildAssignments(3) });
  expect(phone.pending.map(({ isSilent }) => isSilent)).toEqual([false, true, true]);
});

test('the sound moves to another reminder when the audible one is completed', async () => {
  const phone = await launchPhone({ assignments: buildAssignments(3) });
  phone.actions.toggleCompleted('item-0');
  await phone.waitUntilIdle();
  expect(listAudibleIds(phone.pending)).toEqual(['item-1:1440']);
});

test.each([
  [{ dueDate: '2027-03-11', dueTime: '17:00', reminderOffsets: [1440] }, 'summary:2027-03-10'],
  [{ dueDate: '2027-03-10', dueTime: '18:00', reminderOffsets: [60] }, 'algebra:60'],
])('when the reminder of %j shares the summary’s minute, %s sounds', async (fields, expectedId) => {
  const phone = await launchPhone({
    assignments: [buildAssignment(fields)],
    settings: { homeworkTime: '17:00' },
  });
  expect(listAudibleIds(phone.pending.slice(0, 2))).toEqual([expectedId]);
});

describe('a timer that ends in a reminder’s minute', () => {
  let phone;

  beforeEach(async () => {
    const fields = { dueDate: '2027-03-10', dueTime: '10:25', reminderOffsets: [0] };
    phone = await launchWithAssignment(fields);
    phone.actions.startSession({ focusMinutes: 25, breakMinutes: 5 }, null);
    await phone.waitUntilIdle();
  });

  test('takes the sound', () => {
    expect(listAudibleIds(phone.pending)).toEqual(['focusEnd']);
  });

  test('is time-sensitive', () => {
    expect(phone.pending.find(({ id }) => id === 'focusEnd').isTimeSensitive).toBe(true);
  });
});

test.each([
  ['09:00', 0, true],
  ['09:00', 60, true],
  ['09:00', 1440, false],
  [null, 0, false],
])('with due time %s and offset %i, isTimeSensitive is %s', async (dueTime, offset, isTimeSensitive) => {
  const phone = await launchWithAssignment({ dueTime, reminderOffsets: [offset] });
  expect(phone.pending).toMatchObject([{ isTimeSensitive }]);
});
