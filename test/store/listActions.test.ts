import { getExitingIds, getListedAssignments } from '@/store/tickHold';
import { TICK_HOLD_MS, TRANSITION } from '@/theme/motion';

import { buildAssignments } from '../support/builders';
import { launchPhone } from '../support/FakePhone';

const IDS = ['item-0', 'item-1'];
const listStatuses = (assignments) => assignments.map(({ status }) => status);

let phone;
const getState = () => phone.planner.store.getState();

beforeEach(async () => {
  phone = await launchPhone({
    assignments: buildAssignments(2, () => ({ dueDate: '2027-03-08', dueTime: '09:00' })),
  });
});

describe('a tick', () => {
  const listShownStatuses = () => listStatuses(getListedAssignments(getState()));
  beforeEach(() => phone.actions.tickAssignment('item-0'));

  test('is saved before its row leaves', async () => {
    await phone.restartApp();
    expect(listStatuses(phone.tables.assignments)).toEqual(['completed', 'open']);
  });

  test('is written without a timer when the app leaves the foreground', () => {
    phone.appProcess.notifyForeground(false);
    expect(listStatuses(phone.tables.assignments)).toEqual(['completed', 'open']);
  });

  test('keeps its row listed until the exit animation ends', async () => {
    await phone.clock.advance(TICK_HOLD_MS);
    expect(getExitingIds(getState())).toEqual(['item-0']);
    expect(listShownStatuses()).toEqual(['open', 'open']);
    await phone.clock.advance(TRANSITION.duration);
    expect(listShownStatuses()).toEqual(['completed', 'open']);
  });

  test('restarts the hold of an earlier tick', async () => {
    await phone.clock.advance(TICK_HOLD_MS - 1);
    phone.actions.tickAssignment('item-1');
    await phone.clock.advance(TICK_HOLD_MS);
    expect(getExitingIds(getState())).toEqual(IDS);
  });

  test.each([
    ['undone', ({ actions }) => actions.undoLastAction()],
    ['repeated', ({ actions }) => actions.tickAssignment('item-0')],
  ])('that is %s during the hold leaves an open row that does not exit', async (_name, revertTick) => {
    revertTick(phone);
    await phone.clock.advance(TICK_HOLD_MS);
    expect(getExitingIds(getState()) ?? []).toEqual([]);
    expect(listStatuses(phone.tables.assignments)).toEqual(['open', 'open']);
  });

  test('does not hold back another change', async () => {
    phone.actions.deleteAssignments(['item-1']);
    await phone.clock.advance(0);
    expect(listShownStatuses()).toEqual(['completed']);
  });
});

describe.each([
  ['Finished 2 assignments', ({ actions }) => actions.completeAssignments(IDS)],
  ['Moved 2 assignments to Fri 12 Mar', ({ actions }) => actions.moveAssignments(IDS, '2027-03-12')],
  ['Moved Item 1 to Fri 12 Mar', ({ actions }) => actions.moveAssignments(['item-1'], '2027-03-12')],
  ['Deleted 2 assignments', ({ actions }) => actions.deleteAssignments(IDS)],
])('%s', (message, runAction) => {
  test('is one undo entry, also when run twice', () => {
    runAction(phone);
    runAction(phone);
    expect(getState().undoStack).toMatchObject([{ label: { message } }]);
  });

  test('is undone exactly', () => {
    const { assignments } = phone.tables;
    runAction(phone);
    expect(phone.tables.assignments).not.toEqual(assignments);
    phone.actions.undoLastAction();
    expect(phone.tables.assignments).toEqual(assignments);
  });
});

test('a moved assignment keeps its time', () => {
  phone.actions.moveAssignments(['item-0'], '2027-03-12');
  expect(phone.tables.assignments[0]).toMatchObject({ dueDate: '2027-03-12', dueTime: '09:00' });
});
