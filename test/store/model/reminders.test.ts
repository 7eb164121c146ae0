import * as fc from 'fast-check';

import { launchPhone } from '../../support/FakePhone';
import { getLocalParts, shiftDate } from './calendar';
import { CHANGE_COMMANDS, TIME_COMMANDS } from './commands';
import { ReminderModel } from './ReminderModel';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCES ?? 150);
const COMMANDS = { ...CHANGE_COMMANDS, ...TIME_COMMANDS };

// Each start is shortly before a clock change, where the zone has one.
const startArbitrary = fc.constantFrom(
  { timeZone: 'America/New_York', now: '2027-03-11T10:00' },
  { timeZone: 'America/New_York', now: '2027-11-04T23:30' },
  { timeZone: 'Pacific/Auckland', now: '2027-09-23T07:00' },
  { timeZone: 'America/Santiago', now: '2027-04-01T10:00' },
  { timeZone: 'America/Santiago', now: '2027-09-02T16:00' },
  { timeZone: 'Asia/Kolkata', now: '2027-12-29T10:00' },
);

const inputArbitrary = fc.record({
  command: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(CHANGE_COMMANDS)) },
    { weight: 1, arbitrary: fc.constantFrom(...Object.keys(TIME_COMMANDS)) },
  ),
  failingCall: fc.oneof(
    { weight: 6, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.constantFrom('schedule', 'cancel', 'listScheduled') },
  ),
  index: fc.nat(100),
  title: fc.constantFrom('essay', 'poster', 'worksheet'),
  type: fc.constantFrom('homework', 'assignment', 'assessment', 'exam'),
  priority: fc.constantFrom('normal', 'high', 'low'),
  daysAhead: fc.integer({ min: -2, max: 8 }),
  time: fc.constantFrom(null, '00:00', '00:30', '01:30', '02:30', '08:00', '17:00', '23:30'),
  offsets: fc.subarray([0, 60, 1440, 4320]),
  minutes: fc.integer({ min: 1, max: 3 * 24 * 60 }),
});

const toKey = ({ fireAt, assignmentId, title, body }) => `${fireAt} ${title} ${assignmentId ?? body}`;
const toSortedKeys = (notifications) => notifications.map(toKey).sort();
const toMinutes = (notifications) => notifications.map(({ fireAt }) => fireAt.slice(0, 16));

function expectOverflowToMatch(pending, expected, now) {
  const pendingKeys = new Set(pending.map(toKey));
  const omitted = expected.filter((notification) => !pendingKeys.has(toKey(notification)));
  const notice = pending.find(({ title }) => title.startsWith('Open Termlark'));
  expect(omitted).toHaveLength(expected.length - (pending.length - 1));
  expect(notice.fireAt).toBe(omitted[0].fireAt);

  // Four weeks of summaries are never omitted, and nothing else is kept past the notice. Ties can go either way.
  const lastReservedDate = shiftDate(getLocalParts(now).date, 28);
  const isReserved = ({ assignmentId, fireAt }) =>
    assignmentId === null && getLocalParts(Date.parse(fireAt)).date <= lastReservedDate;
  expect(omitted.filter(isReserved)).toEqual([]);
  expect(
    pending.filter((notification) => notification.fireAt > notice.fireAt && !isReserved(notification)),
  ).toEqual([]);
}

function expectPendingToMatch(phone, model) {
  const now = phone.clock.timestamp;
  const expected = model.listNotificationsAfter(now);
  // A force-stop can leave a past entry in the list. It has no alarm, and looks the same as a late one.
  const pending = phone.pending.filter(({ fireAt }) => Date.parse(fireAt) > now);
  expect(pending).toHaveLength(Math.min(expected.length, phone.scheduler.capacity));
  expect(toMinutes(pending.filter(({ isSilent }) => !isSilent))).toEqual([...new Set(toMinutes(pending))]);
  if (expected.length > pending.length) expectOverflowToMatch(pending, expected, now);
  else expect(toSortedKeys(pending)).toEqual(toSortedKeys(expected));
}

async function runWithSchedulerFailure(phone, callName, runCommand) {
  const originalCall = phone.scheduler[callName];
  let callCount = 0;
  phone.scheduler[callName] = (...args) => {
    callCount += 1;
    return callCount % 2 === 1
      ? Promise.reject(new Error(`Injected failure: call=${callName}`))
      : originalCall(...args);
  };
  await runCommand();
  phone.scheduler[callName] = originalCall;
  // Any later change retries what failed.
  phone.actions.updateSettings({});
  await phone.waitUntilIdle();
}

async function runStep(phone, model, input) {
  const upcoming = model.isPermitted ? model.listNotificationsAfter(phone.clock.timestamp) : [];
  const earlierDeliveries = new Set(phone.delivered);
  const runCommand = async () => {
    await COMMANDS[input.command]({ phone, model, input });
    await phone.waitUntilIdle();
  };

  if (input.failingCall && input.command in CHANGE_COMMANDS)
    await runWithSchedulerFailure(phone, input.failingCall, runCommand);
  else await runCommand();

  const newDeliveries = phone.delivered.filter((notification) => !earlierDeliveries.has(notification));
  const dueReminders = upcoming.filter(({ fireAt }) => Date.parse(fireAt) <= phone.clock.timestamp);
  expect(toSortedKeys(newDeliveries)).toEqual(toSortedKeys(dueReminders));
  if (model.isPermitted) expectPendingToMatch(phone, model);
}

test(
  `no reminder or summary is missed, doubled or stale in ${SEQUENCE_COUNT} random sequences`,
  async () => {
    const inputsArbitrary = fc.array(inputArbitrary, { maxLength: 40, size: 'max' });
    await fc.assert(
      fc.asyncProperty(
        startArbitrary,
        fc.constantFrom('ios', 'android'),
        inputsArbitrary,
        async ({ timeZone, now }, platform, inputs) => {
          setTimeZone(timeZone);
          const phone = await launchPhone({ settings: { homeworkTime: '17:00' } }, { now, platform });
          const model = new ReminderModel();
          for (const input of inputs) await runStep(phone, model, input);
        },
      ),
      { numRuns: SEQUENCE_COUNT },
    );
  },
  SEQUENCE_COUNT * 1000,
);
