import { createDraft } from '@/domain/assignments/draft';
import { createEntry } from '@/domain/quickAdd/entry';

import { buildCalendar } from '../../support/builders';
import { confirmReview, reviewCalendar } from '../../support/imports';
import { getLocalParts, shiftDate } from './calendar';

// Each command applies one event to both the app and the model. `input` holds random values to draw on.

const MINUTE_MS = 60_000;

function getDate({ phone, input }) {
  return shiftDate(getLocalParts(phone.clock.timestamp).date, input.daysAhead);
}

function getNewestIds(phone, count) {
  return phone.tables.assignments.slice(-count).map(({ id }) => id);
}

/** Inferring the type from a title is not part of the model. */
function getNewestIdAndType(phone) {
  const { id, type } = phone.tables.assignments.at(-1);
  return { id, type };
}

/** Wraps a command that needs an existing item. It does nothing when there is none. */
function withItem(runCommand) {
  return (context) => {
    const item = context.model.items[context.input.index % context.model.items.length];
    return item && runCommand(context, item);
  };
}

function createItems(context, weekCount) {
  const {
    phone,
    model,
    input: { title, time, offsets, type, priority },
  } = context;
  const dueDate = getDate(context);
  const repeat =
    weekCount > 1
      ? {
          frequency: 'weekly',
          weekdays: [new Date(dueDate).getUTCDay()],
          endDate: shiftDate(dueDate, (weekCount - 1) * 7),
        }
      : null;
  phone.actions.addAssignment(
    createDraft({
      subjectId: 'maths',
      title,
      type,
      priority,
      dueDate,
      dueTime: time,
      reminderOffsets: offsets,
      repeat,
    }),
  );
  const ids = getNewestIds(phone, weekCount);
  model.items.push(
    ...ids.map((id, week) => ({
      id,
      title,
      time,
      offsets,
      type,
      priority,
      date: shiftDate(dueDate, week * 7),
      seriesKey: repeat && ids[0],
      week,
      templateTitle: title,
    })),
  );
}

function respondToNotification({ phone, model, input }, action) {
  const reminders = phone.delivered.filter(({ assignmentId }) => assignmentId);
  const notification = reminders.at(-1 - (input.index % 2));
  if (!notification) return;
  phone.scheduler.respond(notification, action);
  const item = model.items.find(({ id }) => id === notification.assignmentId);
  if (item && action === 'done') model.setDone(item, true);
  if (item && action === 'snooze') model.snoozeItem(item, phone.clock.timestamp);
}

export const CHANGE_COMMANDS = {
  create: (context) => createItems(context, 1),

  createSeries: (context) => createItems(context, 2 + (context.input.index % 20)),

  quickAdd({ phone, model, input }) {
    const line = `Maths ${input.title} tomorrow 5pm`;
    phone.actions.submitQuickAdd(createEntry(line, phone.clock.now()));
    model.expireUndo();
    const date = shiftDate(getLocalParts(phone.clock.timestamp).date, 1);
    model.items.push({
      ...getNewestIdAndType(phone),
      title: `Maths ${input.title}`,
      date,
      time: '17:00',
      offsets: [60, 1440],
    });
  },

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

  addExtraReminder: withItem((context, item) => {
    const extra = { date: getDate(context), time: context.input.time ?? '18:00' };
    item.extras = [...(item.extras ?? []), extra];
    context.phone.actions.addExtraReminder(item.id, extra);
  }),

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

  tapDone: (context) => respondToNotification(context, 'done'),

  tapSnooze: (context) => respondToNotification(context, 'snooze'),

  removeSnooze: withItem(({ phone, model }, item) => {
    phone.actions.removeSnooze(item.id);
    model.expireUndo();
    item.snoozedUntil = null;
  }),

  setDefaultTime({ phone, model, input }) {
    model.defaultTime = input.time ?? '08:00';
    phone.actions.updateSettings({ defaultReminderTime: model.defaultTime });
  },

  setHomeworkTime({ phone, model, input }) {
    model.homeworkTime = input.time;
    phone.actions.updateSettings({ homeworkTime: input.time });
  },

  async exportBackup({ phone, model }) {
    await phone.actions.exportBackup('directory');
    model.backup = JSON.stringify({
      items: model.items,
      defaultTime: model.defaultTime,
      homeworkTime: model.homeworkTime,
      undoDeadline: 0,
    });
  },

  async importBackup({ phone, model }) {
    if (!model.backup) return;
    await phone.importBackup(phone.exportedText);
    Object.assign(model, JSON.parse(model.backup));
  },

  async importCalendar(context) {
    const { phone, model, input } = context;
    const uid = `event-assignment-${input.index % 3}`;
    const instant = Date.parse(`${getDate(context)}T14:00:00Z`);
    const review = await reviewCalendar(
      phone,
      buildCalendar('Canvas', [
        [`UID:${uid}`, `SUMMARY:${uid} [Maths]`, `DTSTART:${getDate(context).replaceAll('-', '')}T140000Z`],
      ]),
    );
    confirmReview(phone, review, { isSelected: ({ status }) => status !== 'stored' });
    model.expireUndo();

    const { date, time } = getLocalParts(instant);
    const item = model.items.find((other) => other.uid === uid);
    if (!item) {
      model.items.push({
        ...getNewestIdAndType(phone),
        uid,
        title: uid,
        date,
        time,
        instant,
        importedInstant: instant,
        offsets: [60, 1440],
      });
    } else if (item.importedInstant !== instant && (item.date !== date || item.time !== time)) {
      model.setDue(item, date, time);
      Object.assign(item, { instant, importedInstant: instant });
    } else {
      item.importedInstant = instant;
    }
  },

  togglePermission({ phone, model }) {
    model.isPermitted = !model.isPermitted;
    return phone.changePermission(model.isPermitted ? 'granted' : 'denied');
  },

  grantPermission({ phone, model }) {
    model.isPermitted = true;
    return phone.changePermission('granted');
  },

  restart({ phone, model }) {
    model.expireUndo();
    return phone.restartApp();
  },

  forceStop({ phone, model }) {
    model.expireUndo();
    phone.scheduler.forceStop();
    return phone.restartApp();
  },
};

export const TIME_COMMANDS = {
  waitInForeground: ({ phone, input }) => phone.clock.advance((input.minutes % 90) * MINUTE_MS),

  async waitInBackground({ phone, input }) {
    await phone.setForeground(false);
    await phone.clock.advance(input.minutes * MINUTE_MS);
    await phone.setForeground(true);
  },

  async waitForNextReminder({ phone, model }) {
    model.expireUndo();
    phone.killApp();
    const next = phone.pending.find(({ fireAt }) => Date.parse(fireAt) > phone.clock.timestamp);
    // Whole minutes, so that no reminder is ever under the scheduler's two-second minimum.
    if (next)
      await phone.clock.advance(
        Math.ceil((Date.parse(next.fireAt) - phone.clock.timestamp) / MINUTE_MS) * MINUTE_MS,
      );
    await phone.launchApp();
  },
};
