import { createDraft, toDraft } from '@/domain/assignments/draft';
import { createRepeat } from '@/domain/assignments/recurrence';
import { addDays, HOUR_MS, MINUTE_MS } from '@/domain/dates';

import { buildAssignment, buildAssignments, buildBackup } from '../support/builders';
import { FakePhone, launchPhone, launchWithAssignment, listFireTimes } from '../support/FakePhone';

const DUE_IN_A_MINUTE = { dueDate: '2027-03-10', dueTime: '10:01', reminderOffsets: [0] };

async function addAssignment(phone, fields) {
  const reminderOffsets = phone.tables.settings.defaultOffsets;
  phone.actions.addAssignment(
    createDraft({ title: 'Essay', subjectId: 'maths', dueDate: '2027-03-11', reminderOffsets, ...fields }),
  );
  await phone.waitUntilIdle();
}

test.each([
  ['completing', (actions) => actions.toggleCompleted('algebra')],
  ['deleting', (actions) => actions.deleteAssignment('algebra', 'single')],
])('%s an item stops its reminder', async (_description, runAction) => {
  const phone = await launchWithAssignment(DUE_IN_A_MINUTE);
  runAction(phone.actions);
  await phone.advanceTo('2027-03-10T10:02');
  expect([...phone.delivered, ...phone.pending]).toEqual([]);
});

test('work added the afternoon before still gets a reminder', async () => {
  const phone = await launchPhone({}, { now: '2027-03-10T15:00' });
  await addAssignment(phone);
  expect(listFireTimes(phone.pending)).toEqual(['2027-03-11 07:00']);
});

test.each([
  ['09:00', 1440, 'tomorrow at 09:00'],
  ['09:00', 60, 'in 1 hour'],
  ['09:00', 0, 'now'],
  ['00:30', 60, 'in 1 hour'],
  [null, 4320, 'in 3 days'],
  [null, 1440, 'tomorrow'],
  [null, 60, 'today'],
])('due time %s with offset %i reads "%s" when it fires', async (dueTime, offset, relativeTime) => {
  const phone = await launchWithAssignment({ dueDate: '2027-03-19', dueTime, reminderOffsets: [offset] });
  expect(phone.pending).toMatchObject([
    { title: 'Due soon: Algebra sheet', body: `Maths · ${relativeTime}` },
  ]);
});

test('a title that looks like a template stays text', async () => {
  const title = '{{title}} $t(common.save) $& <b>';
  expect((await launchWithAssignment({ title })).pending[0].title).toBe(`Due soon: ${title}`);
});

test.each([
  [
    'title',
    (actions) => actions.updateAssignment('algebra', toDraft(buildAssignment({ title: 'Graphs' })), 'single'),
    { title: 'Due soon: Graphs' },
  ],
  [
    'subject name',
    (actions) =>
      actions.updateSubject('maths', { name: 'Algebra', color: '#5A4FCF', note: '', archived: true }),
    { body: 'Algebra (archived) · tomorrow' },
  ],
  [
    'default time',
    (actions) => actions.updateSettings({ defaultReminderTime: '16:30' }),
    { fireAt: '2027-03-11T14:30:00.000Z' },
  ],
])('a pending reminder follows a new %s', async (_description, runAction, expectedFields) => {
  const phone = await launchWithAssignment();
  runAction(phone.actions);
  await phone.waitUntilIdle();
  expect(phone.pending).toMatchObject([expectedFields]);
});

test('a tick calls the scheduler only for the reminders that change', async () => {
  const phone = await launchPhone({ assignments: buildAssignments(30) });
  const spies = ['schedule', 'cancel', 'listScheduled', 'permissionStatus'].map((name) =>
    jest.spyOn(phone.scheduler, name),
  );
  phone.actions.toggleCompleted('item-3');
  await phone.waitUntilIdle();
  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([['item-3:1440']]);
});

test('reminder rows record what fired and what was cancelled', async () => {
  const phone = await launchPhone({ assignments: buildAssignments(2, () => DUE_IN_A_MINUTE) });
  phone.actions.toggleCompleted('item-1');
  await phone.advanceTo('2027-03-10T10:02');
  expect(phone.tables.reminders.map(({ state }) => state)).toEqual(['fired', 'cancelled']);
});

describe('a weekly series', () => {
  const weekly = {
    dueDate: '2027-03-10',
    reminderOffsets: [0],
    repeat: createRepeat('weekly', '2027-03-10'),
  };

  test('reminds although the previous occurrence was never ticked', async () => {
    const phone = await launchPhone();
    await addAssignment(phone, weekly);
    phone.killApp();
    await phone.advanceTo('2027-03-17T09:00');
    expect(listFireTimes(phone.delivered)).toEqual(['2027-03-17 08:00']);
  });

  test('does not drift when an occurrence is ticked late', async () => {
    const phone = await launchPhone({}, { now: '2027-03-11T00:30' });
    await addAssignment(phone, weekly);
    phone.actions.toggleCompleted(phone.tables.assignments[0].id);
    expect(phone.tables.assignments.find(({ status }) => status === 'open').dueDate).toBe('2027-03-17');
  });
});

describe('80 reminders on iOS', () => {
  const assignments = buildAssignments(20, (index) => ({
    dueDate: addDays('2027-03-15', index * 4),
    dueTime: '12:00',
    reminderOffsets: [0, 60, 1440, 4320],
  }));

  test('the soonest fill all slots but the last', async () => {
    const { pending } = await launchPhone({ assignments });
    expect(pending).toHaveLength(60);
    expect(pending.at(-2).id).toBe('item-14:60');
  });

  test('the last slot is a notice at the first one left out', async () => {
    const { pending } = await launchPhone({ assignments });
    expect(pending.at(-1).title).toContain('Open Termlark');
    expect(listFireTimes(pending).at(-1)).toBe('2027-05-10 12:00');
  });

  test('a focus session still gets a slot', async () => {
    const phone = await launchPhone({ assignments });
    phone.actions.startSession({ focusMinutes: 25, breakMinutes: 5 }, null);
    await phone.waitUntilIdle();
    expect(phone.pending).toHaveLength(60);
    expect(phone.pending[0].id).toBe('focusEnd');
  });

  test('requests that iOS dropped after failed cancels are scheduled again', async () => {
    const phone = await launchPhone({ assignments });
    const cancelSpy = jest.spyOn(phone.scheduler, 'cancel').mockRejectedValue(new Error('Injected failure'));
    await addAssignment(phone, { repeat: createRepeat('weekly', '2027-03-11') });
    cancelSpy.mockRestore();
    await phone.clock.advance(MINUTE_MS);
    expect(phone.pending).toHaveLength(60);
  });

  test('the rest follow on the next open', async () => {
    const phone = await launchPhone({ assignments });
    await phone.setForeground(false);
    await phone.advanceTo('2027-04-20T18:00');
    await phone.setForeground(true);
    expect([...phone.delivered, ...phone.pending].map(({ assignmentId }) => assignmentId !== null)).toEqual(
      Array(80).fill(true),
    );
  });
});

test('Android holds 200 of 600 reminders', async () => {
  expect(
    (await launchPhone({ assignments: buildAssignments(600) }, { platform: 'android' })).pending,
  ).toHaveLength(200);
});

describe('when the device refuses one of five', () => {
  async function launchWithRefusal() {
    const phone = await launchPhone();
    jest.spyOn(phone.scheduler, 'schedule').mockRejectedValueOnce(new Error('Injected refusal'));
    await phone.importBackup(buildBackup({ assignments: buildAssignments(5) }));
    return phone;
  }

  test('four are pending and all five rows stay scheduled', async () => {
    const phone = await launchWithRefusal();
    expect(phone.pending).toHaveLength(4);
    expect(phone.tables.reminders.map(({ state }) => state)).toEqual(Array(5).fill('scheduled'));
  });

  test('the fifth is retried', async () => {
    const phone = await launchWithRefusal();
    await phone.clock.advance(MINUTE_MS);
    expect(phone.pending).toHaveLength(5);
  });
});

test('a reminder that cannot be moved does not fire at its old time', async () => {
  const phone = await launchWithAssignment(DUE_IN_A_MINUTE);
  jest.spyOn(phone.scheduler, 'schedule').mockRejectedValue(new Error('Injected refusal'));
  phone.actions.postponeAssignment('algebra');
  await phone.advanceTo('2027-03-10T10:02');
  expect(phone.delivered).toEqual([]);
});

test('reminders are scheduled although the device cannot list them', async () => {
  const phone = await launchWithAssignment();
  jest.spyOn(phone.scheduler, 'listScheduled').mockRejectedValue(new Error('Injected failure'));
  await phone.scheduler.cancelAll();
  await phone.restartApp();
  expect(phone.pending).toHaveLength(1);
});

describe('permission', () => {
  test('is not requested while nothing needs a reminder', async () => {
    const phone = await launchWithAssignment({ reminderOffsets: [] });
    expect(await phone.scheduler.permissionStatus()).toBe('undetermined');
  });

  test('is requested when a backup with reminders is restored on a fresh install', async () => {
    const phone = new FakePhone();
    await phone.launchApp();
    await phone.importBackup(buildBackup({ assignments: [buildAssignment()] }));
    expect(phone.pending).toHaveLength(1);
  });

  test('is requested only once, although Android could ask again', async () => {
    const phone = await launchPhone();
    phone.scheduler.state.setState({ promptAnswer: 'undetermined' });
    const requestSpy = jest.spyOn(phone.scheduler, 'requestPermission');
    await addAssignment(phone);
    await phone.restartApp();
    await addAssignment(phone);
    expect(requestSpy).toHaveBeenCalledTimes(1);
  });

  test('granted later in system settings takes effect on return', async () => {
    const phone = await launchPhone();
    await phone.changePermission('denied');
    await addAssignment(phone);
    await phone.changePermission('granted');
    expect(phone.pending).toHaveLength(1);
  });
});

test('a cold start restores alarms that a force-stop cancelled', async () => {
  const phone = await launchWithAssignment(DUE_IN_A_MINUTE, { platform: 'android' });
  phone.scheduler.forceStop();
  await phone.restartApp();
  await phone.advanceTo('2027-03-10T10:02');
  expect(phone.delivered).toHaveLength(1);
});

test('a cold start cancels a notification that is not in the plan', async () => {
  const phone = await launchWithAssignment();
  await phone.scheduler.schedule('unknown', '2027-04-01T10:00:00.000Z', 'Old', '', null);
  await phone.restartApp();
  expect(phone.pending).toMatchObject([{ assignmentId: 'algebra' }]);
});

describe('an alarm that is late', () => {
  async function launchWithLateAlarm() {
    const phone = await launchWithAssignment(DUE_IN_A_MINUTE, { platform: 'android' });
    phone.scheduler.forceStop();
    await phone.advanceTo('2027-03-10T10:05');
    await phone.restartApp();
    return phone;
  }

  test('is left alone while its item is unchanged', async () => {
    expect((await launchWithLateAlarm()).pending).toHaveLength(1);
  });

  test('is cancelled when its item is completed', async () => {
    const phone = await launchWithLateAlarm();
    phone.actions.toggleCompleted('algebra');
    await phone.waitUntilIdle();
    expect(phone.pending).toEqual([]);
  });
});

test('a reminder fires at the right time after the device clock changes', async () => {
  const phone = await launchWithAssignment({ ...DUE_IN_A_MINUTE, dueTime: '12:30' });
  await phone.setForeground(false);
  phone.clock.shift(2 * HOUR_MS);
  await phone.setForeground(true);
  await phone.advanceTo('2027-03-10T12:31');
  expect(phone.delivered).toHaveLength(1);
});

test('a wall-clock deadline travels with the phone', async () => {
  setTimeZone('America/Toronto');
  const phone = await launchWithAssignment({ dueDate: '2027-03-11', dueTime: '12:00', reminderOffsets: [0] });
  setTimeZone('America/Winnipeg');
  await phone.restartApp();
  expect(phone.tables.assignments[0].dueTime).toBe('12:00');
  expect(phone.pending).toMatchObject([{ fireAt: '2027-03-11T18:00:00.000Z' }]);
});

test('a test reminder arrives', async () => {
  const phone = await launchPhone();
  await phone.actions.sendTestReminder();
  await phone.clock.advance(5000);
  expect(phone.delivered).toMatchObject([{ title: 'Test reminder' }]);
});
