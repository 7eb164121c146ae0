import { getDate, withItem } from './context';

function respondToNotification({ phone, model, input }, action) {
  const reminders = phone.delivered.filter(({ assignmentId }) => assignmentId);
  const notification = reminders.at(-1 - (input.index % 2));
  if (!notification) return;
  phone.scheduler.respond(notification, action);
  const item = model.items.find(({ id }) => id === notification.assignmentId);
  if (item && action === 'done') model.setDone(item, true);
  if (item && action === 'snooze') model.snoozeItem(item, phone.clock.timestamp);
}

export const REMINDER_COMMANDS = {
  addExtraReminder: withItem((context, item) => {
    const extra = { date: getDate(context), time: context.input.time ?? '18:00' };
    item.extras = [...(item.extras ?? []), extra];
    context.phone.actions.addExtraReminder(item.id, extra);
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
};
