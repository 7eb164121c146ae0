import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/dates';
import { getReminderProblem } from '@/store/reminders/reminderProblem';

import { launchWithAssignment, listFireTimes } from '../support/FakePhone';

const THIS_EVENING = { date: '2027-03-10', time: '18:00' };

const rejectCalls = (phone, name) =>
  jest.spyOn(phone.scheduler, name).mockRejectedValue(new Error('Injected failure'));

async function remindThisEvening(phone) {
  phone.actions.addExtraReminder('algebra', THIS_EVENING);
  await phone.waitUntilIdle();
}

describe.each([
  ['an extra reminder', (actions) => actions.addExtraReminder('algebra', THIS_EVENING), /reminder at 18:00$/],
  ['a snooze', (actions) => actions.snoozeAssignment('algebra'), /reminder at 11:00$/],
  ['a test reminder', (actions) => actions.sendTestReminder(), /will arrive in 5 seconds$/],
])('%s', (_description, setReminder, confirmationPattern) => {
  let phone;

  async function getStateAfterAction() {
    await setReminder(phone.actions);
    await phone.waitUntilIdle();
    return phone.state;
  }

  beforeEach(async () => {
    phone = await launchWithAssignment({ reminderOffsets: [] });
  });

  test('is confirmed once the first prompt is accepted', async () => {
    expect((await getStateAfterAction()).notice).toMatch(confirmationPattern);
  });

  test.each(['denied', 'undetermined'])(
    'links to settings when the first prompt ends as %s',
    async (promptAnswer) => {
      phone.scheduler.state.setState({ promptAnswer });
      expect(await getStateAfterAction()).toMatchObject({
        notice: 'Notifications are off, so reminders can’t reach you.',
        noticeLink: 'systemSettings',
      });
    },
  );

  test('is not confirmed when the device refuses it', async () => {
    rejectCalls(phone, 'schedule');
    expect((await getStateAfterAction()).notice).toMatch(/^That reminder couldn’t be set/);
  });
});

test('a pending reminder is not confirmed again after notifications are turned off', async () => {
  const phone = await launchWithAssignment({ extraReminders: [THIS_EVENING] });
  await phone.changePermission('denied');
  await remindThisEvening(phone);
  expect(phone.state.noticeLink).toBe('systemSettings');
});

test('an extra reminder keeps the others', async () => {
  const phone = await launchWithAssignment({ extraReminders: [{ date: '2027-03-11', time: '16:00' }] });
  await remindThisEvening(phone);
  expect(listFireTimes(phone.pending)).toEqual(['2027-03-10 18:00', '2027-03-11 08:00', '2027-03-11 16:00']);
});

test('the same extra reminder is stored once', async () => {
  const phone = await launchWithAssignment({ extraReminders: [THIS_EVENING] });
  await remindThisEvening(phone);
  expect(phone.tables.assignments[0].extraReminders).toEqual([THIS_EVENING]);
});

describe('an extra reminder after the deadline', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWithAssignment({ dueDate: '2027-03-10', dueTime: '15:00' });
    await remindThisEvening(phone);
  });

  test('says so when it is set', () => {
    expect(phone.state.notice).toBe('You’ll get a reminder at 18:00. That’s after the deadline.');
  });

  test('is titled "Still to do"', () => {
    expect(phone.pending).toMatchObject([{ title: 'Still to do: Algebra sheet' }]);
  });
});

test('Undo restores a removed snooze', async () => {
  const phone = await launchWithAssignment({ reminderOffsets: [] });
  phone.actions.snoozeAssignment('algebra');
  phone.actions.removeSnooze('algebra');
  await phone.waitUntilIdle();
  phone.actions.undoLastAction();
  await phone.waitUntilIdle();
  expect(listFireTimes(phone.pending)).toEqual(['2027-03-10 11:00']);
});

describe('the reminder problem', () => {
  const getProblem = (phone, channel = 'reminders') => getReminderProblem(phone.state, channel);

  test.each([
    ['schedule', 'failing'],
    ['permissionStatus', 'failing'],
    ['listScheduled', null],
  ])('when %s rejects for an hour is %s', async (callName, expectedProblem) => {
    const phone = await launchWithAssignment();
    rejectCalls(phone, callName);
    await phone.restartApp();
    await phone.clock.advance(HOUR_MS);
    expect(getProblem(phone)).toBe(expectedProblem);
  });

  test('is reported only once the first retry has failed', async () => {
    const phone = await launchWithAssignment();
    rejectCalls(phone, 'schedule');
    await remindThisEvening(phone);
    const problemAfterFirstFailure = getProblem(phone);
    await phone.clock.advance(5 * SECOND_MS);
    expect([problemAfterFirstFailure, getProblem(phone)]).toEqual([null, 'failing']);
  });

  test('ends within a minute of scheduling working again', async () => {
    const phone = await launchWithAssignment();
    const scheduleSpy = rejectCalls(phone, 'schedule');
    await remindThisEvening(phone);
    await phone.clock.advance(HOUR_MS);
    scheduleSpy.mockRestore();
    await phone.clock.advance(MINUTE_MS);
    expect(getProblem(phone)).toBeNull();
  });

  test.each([
    ['reminders', ['off', null]],
    ['focus', [null, 'off']],
  ])('is limited to the disabled channel %s', async (channel, expectedProblems) => {
    const phone = await launchWithAssignment({}, { platform: 'android' });
    phone.scheduler.state.setState({ disabledChannels: [channel] });
    await phone.restartApp();
    expect([getProblem(phone), getProblem(phone, 'focus')]).toEqual(expectedProblems);
  });
});
