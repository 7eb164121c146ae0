import { buildAssignment } from '../support/builders';
import { launchPhone, listFireTimes } from '../support/FakePhone';

/** A phone at `time` that has delivered the one reminder of an item due today. */
async function launchAfterReminder({ dueTime = '17:00', offset = 60, time = '16:10' } = {}) {
  const assignments = [buildAssignment({ dueDate: '2027-03-10', dueTime, reminderOffsets: [offset] })];
  const phone = await launchPhone({ assignments }, { now: '2027-03-10T09:30' });
  await phone.advanceTo(`2027-03-10T${time}`);
  return { phone, notification: phone.delivered[0] };
}

test('a snooze near the deadline fires once, at half the time left, even after a restart', async () => {
  const { phone, notification } = await launchAfterReminder();
  phone.scheduler.respond(notification, 'snooze');
  await phone.restartApp();
  await phone.advanceTo('2027-03-10T19:00');
  expect(listFireTimes(phone.delivered)).toEqual(['2027-03-10 16:35']);
});

test('a snooze at the due moment fires an hour later and says overdue', async () => {
  const { phone, notification } = await launchAfterReminder({ dueTime: '10:00', offset: 0, time: '10:00' });
  phone.scheduler.respond(notification, 'snooze');
  await phone.advanceTo('2027-03-10T10:01');
  await phone.restartApp();
  await phone.advanceTo('2027-03-10T13:00');
  expect(phone.delivered).toMatchObject([{ fireAt: '2027-03-10T09:00:00.000Z', body: 'Maths · overdue' }]);
});

test('Done that arrives before the data has loaded is applied and saved', async () => {
  const { phone, notification } = await launchAfterReminder();
  phone.killApp();
  phone.scheduler.respond(notification, 'done');
  await phone.launchApp();
  await phone.restartApp();
  expect(phone.tables.assignments[0].status).toBe('completed');
});

test('the same Done twice completes once', async () => {
  const { phone, notification } = await launchAfterReminder();
  phone.scheduler.respond(notification, 'done');
  await phone.advanceTo('2027-03-10T16:20');
  phone.scheduler.respond(notification, 'done');
  await phone.restartApp();
  expect(phone.tables.assignments).toMatchObject([
    { status: 'completed', completedAt: '2027-03-10T14:10:00.000Z' },
  ]);
});

test('a Done that is delivered again after a restart does not undo a reopen', async () => {
  const { phone, notification } = await launchAfterReminder();
  phone.scheduler.respond(notification, 'done');
  phone.actions.toggleCompleted('algebra');
  await phone.restartApp();
  phone.scheduler.respond(notification, 'done');
  expect(phone.tables.assignments[0].status).toBe('open');
});

test('a tap from a cold start requests the assignment', async () => {
  const { phone, notification } = await launchAfterReminder();
  phone.killApp();
  phone.scheduler.respond(notification, 'open');
  await phone.launchApp();
  expect(phone.state.navigationRequest).toEqual({ target: 'assignment', assignmentId: 'algebra' });
});

test('a tap for a deleted item shows the list with a message', async () => {
  const { phone, notification } = await launchAfterReminder();
  phone.actions.deleteAssignment('algebra', 'single');
  phone.scheduler.respond(notification, 'open');
  expect(phone.state).toMatchObject({
    navigationRequest: { target: 'list' },
    notice: 'That assignment has been deleted',
  });
});

test('Undo reopens an item that Done completed', async () => {
  const { phone, notification } = await launchAfterReminder();
  phone.scheduler.respond(notification, 'done');
  phone.actions.undoLastAction();
  expect(phone.tables.assignments[0].status).toBe('open');
});
