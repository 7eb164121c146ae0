import { getDeadline, getLocalParts, shiftDate } from '../calendar';
import { getDate, withItem } from './context';

export const EDITING_COMMANDS = {
  edit: withItem((context, item) => {
    const { title, time, offsets, type, priority } = context.input;
    context.phone.actions.updateAssignment(
      item.id,
      { title, type, priority, dueDate: getDate(context), dueTime: time, reminderOffsets: offsets },
      'single',
    );
    context.model.expireUndo();
    context.model.setDue(Object.assign(item, { title, offsets, type, priority }), getDate(context), time);
  }),

  planStep: withItem(({ phone, model, input }, item) => {
    const date = shiftDate(item.date, -(input.index % 10));
    const done = input.minutes % 4 === 0;
    phone.actions.updateAssignment(
      item.id,
      { steps: [{ id: 'step', title: 'outline', done, date }] },
      'single',
    );
    model.expireUndo();
    item.stepDate = done ? null : date;
  }),

  renameWithFollowing: withItem(({ phone, model, input: { title } }, item) => {
    if (title === item.title) return;
    phone.actions.updateAssignment(item.id, { title }, 'following');
    model.expireUndo();
    const inheritedTitles = [item.title, item.templateTitle];
    for (const occurrence of model.listWithFollowing(item))
      if (inheritedTitles.includes(occurrence.title)) occurrence.title = title;
    for (const other of model.items) if (other.seriesKey === item.seriesKey) other.templateTitle = title;
  }),

  postpone: withItem(({ phone, model }, item) => {
    phone.actions.postponeAssignment(item.id);
    model.expireUndo();
    model.setDue(item, shiftDate(item.date, 1), item.time);
  }),

  moveOverdueToTomorrow({ phone, model }) {
    const now = phone.clock.timestamp;
    const overdue = model.items.filter((item) => !item.isDone && getDeadline(item) < now);
    if (overdue.length === 0) return;
    const tomorrow = shiftDate(getLocalParts(now).date, 1);
    phone.actions.moveAssignments(
      overdue.map(({ id }) => id),
      tomorrow,
    );
    model.expireUndo();
    for (const item of overdue) model.setDue(item, tomorrow, item.time);
  },

  completeOrReopen: withItem(({ phone, model }, item) => {
    phone.actions.toggleCompleted(item.id);
    model.expireUndo();
    model.setDone(item, !item.isDone);
  }),

  deleteOne: withItem(({ phone, model }, item) => {
    phone.actions.deleteAssignment(item.id, 'single');
    model.deleteItems([item], phone.clock.timestamp);
  }),

  deleteWithFollowing: withItem(({ phone, model }, item) => {
    phone.actions.deleteAssignment(item.id, 'following');
    model.deleteItems(
      model.listWithFollowing(item).filter((other) => other === item || !other.isDone),
      phone.clock.timestamp,
    );
  }),

  undoDeletions({ phone, model }) {
    if (phone.clock.timestamp < model.undoDeadline) phone.actions.undoLastAction();
    model.undoDeletions(phone.clock.timestamp);
  },

  changeThenUndo: withItem(async ({ phone, input }, item) => {
    phone.actions[input.index % 2 ? 'toggleCompleted' : 'postponeAssignment'](item.id);
    await phone.waitUntilIdle();
    phone.actions.undoLastAction();
  }),
};
