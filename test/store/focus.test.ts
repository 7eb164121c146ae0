import { HOUR_MS, MINUTE_MS } from '@/domain/dates';
import { countSessionsOn, getDisplayedSeconds } from '@/domain/focus/sessions';

import { launchPhone, listFireTimes } from '../support/FakePhone';

const LENGTHS = { focusMinutes: 25, breakMinutes: 5 };

async function launchWithSession() {
  const phone = await launchPhone();
  phone.actions.startSession(LENGTHS, 'maths');
  await phone.waitUntilIdle();
  return phone;
}

async function reopenAt(phone, time) {
  phone.killApp();
  await phone.advanceTo(`2027-03-10T${time}`);
  await phone.launchApp();
}

test('a session continues after the app is killed', async () => {
  const phone = await launchWithSession();
  await reopenAt(phone, '10:10');
  expect(getDisplayedSeconds(phone.tables.sessions[0], LENGTHS, phone.state.now)).toBe(15 * 60);
});

test('a session that ended while the app was killed completes once, at its planned end', async () => {
  const phone = await launchWithSession();
  await reopenAt(phone, '10:40');
  await reopenAt(phone, '10:50');
  expect(phone.tables.sessions).toMatchObject([
    { state: 'completed', actualSeconds: 1500, endedAt: '2027-03-10T08:25:00.000Z' },
  ]);
});

test('nothing is pending while paused', async () => {
  const phone = await launchWithSession();
  phone.actions.pauseSession();
  await phone.waitUntilIdle();
  expect(phone.pending).toEqual([]);
});

test('paused time moves the end', async () => {
  const phone = await launchWithSession();
  await phone.advanceTo('2027-03-10T10:05');
  phone.actions.pauseSession();
  await phone.advanceTo('2027-03-10T10:20');
  phone.actions.resumeSession();
  await phone.advanceTo('2027-03-10T11:00');
  expect(listFireTimes(phone.delivered)).toEqual(['2027-03-10 10:40']);
});

test.each([
  [59, 'abandoned'],
  [60, 'completed'],
])('a stop after %i seconds is %s', async (actualSeconds, state) => {
  const phone = await launchWithSession();
  await phone.clock.advance(actualSeconds * 1000);
  phone.actions.stopSession();
  expect(phone.tables.sessions).toMatchObject([{ state, actualSeconds }]);
});

test('a second Start does not begin a second session', async () => {
  const phone = await launchWithSession();
  phone.actions.startSession(LENGTHS, null);
  expect(phone.tables.sessions).toHaveLength(1);
});

test('a break ends with a notification and is not a session', async () => {
  const phone = await launchWithSession();
  await phone.advanceTo('2027-03-10T10:26');
  phone.actions.startBreak();
  await phone.advanceTo('2027-03-10T11:00');
  expect(listFireTimes(phone.delivered)).toEqual(['2027-03-10 10:25', '2027-03-10 10:31']);
  expect(phone.tables.sessions).toHaveLength(1);
});

describe('a session paused for three days', () => {
  const countByDay = ({ sessions }) =>
    ['2027-03-10', '2027-03-13'].map((date) => countSessionsOn(sessions, date));

  async function launchAfterPause() {
    const phone = await launchWithSession();
    await phone.advanceTo('2027-03-10T10:10');
    phone.actions.pauseSession();
    await phone.setForeground(false);
    await phone.advanceTo('2027-03-13T10:00');
    await phone.setForeground(true);
    return phone;
  }

  test('counts on its own day when stopped', async () => {
    const phone = await launchAfterPause();
    phone.actions.stopSession();
    expect(countByDay(phone.tables)).toEqual([1, 0]);
  });

  test('counts on its own day when resumed first', async () => {
    const phone = await launchAfterPause();
    phone.actions.resumeSession();
    await phone.advanceTo('2027-03-13T10:20');
    expect(countByDay(phone.tables)).toEqual([1, 0]);
  });
});

describe('setting the clock back an hour', () => {
  const getMinutesLeft = (phone) =>
    getDisplayedSeconds(phone.tables.sessions[0], LENGTHS, phone.state.now) / 60;

  async function setClockBackAt(phone, time) {
    await phone.advanceTo(`2027-03-10T${time}`);
    await phone.setForeground(false);
    phone.clock.shift(-HOUR_MS);
    await phone.setForeground(true);
  }

  test('keeps the time left in a session', async () => {
    const phone = await launchWithSession();
    await setClockBackAt(phone, '10:20');
    expect(getMinutesLeft(phone)).toBe(5);
  });

  test('moves the end notification', async () => {
    const phone = await launchWithSession();
    await setClockBackAt(phone, '10:20');
    expect(listFireTimes(phone.pending)).toEqual(['2027-03-10 09:25']);
  });

  test('keeps the time left in a break', async () => {
    const phone = await launchWithSession();
    await phone.advanceTo('2027-03-10T10:26');
    phone.actions.startBreak();
    await setClockBackAt(phone, '10:28');
    expect(getMinutesLeft(phone)).toBe(3);
  });

  test('while the app is killed counts down from the planned length', async () => {
    const phone = await launchWithSession();
    await phone.advanceTo('2027-03-10T10:20');
    phone.killApp();
    phone.clock.shift(-HOUR_MS);
    await phone.launchApp();
    await phone.clock.advance(MINUTE_MS + 1);
    expect(getMinutesLeft(phone)).toBe(24);
  });

  test('does not shorten a session that starts afterwards', async () => {
    const phone = await launchPhone();
    phone.clock.shift(-HOUR_MS);
    phone.actions.startSession(LENGTHS, null);
    expect(getMinutesLeft(phone)).toBe(25);
  });
});

test('a sixth photo is refused', async () => {
  const phone = await launchPhone();
  for (let index = 0; index < 6; index += 1) await phone.actions.addPhoto();
  expect(phone.photoFileNames).toHaveLength(5);
});

test('removing a photo deletes only its file', async () => {
  const phone = await launchPhone();
  await phone.actions.addPhoto();
  await phone.actions.addPhoto();
  const [removed, kept] = phone.tables.backgrounds;
  phone.actions.removePhoto(removed.id, 'Photo 1');
  await phone.clock.advance(5000);
  expect(phone.photoFileNames).toEqual([kept.ref]);
});

test('completing a session does not cancel an end alarm that is late', async () => {
  const phone = await launchWithSession();
  phone.scheduler.forceStop();
  await phone.advanceTo('2027-03-10T10:26');
  expect([phone.tables.sessions[0].state, phone.pending.length]).toEqual(['completed', 1]);
});

test('stopping early cancels the end alarm', async () => {
  const phone = await launchWithSession();
  await phone.advanceTo('2027-03-10T10:10');
  phone.actions.stopSession();
  await phone.waitUntilIdle();
  expect(phone.pending).toEqual([]);
});
