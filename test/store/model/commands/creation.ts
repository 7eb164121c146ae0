import { createDraft } from '@/domain/assignments/draft';
import { createEntry } from '@/domain/quickAdd/entry';

import { buildCalendar } from '../../../support/builders';
import { confirmReview, reviewCalendar } from '../../../support/imports';
import { getLocalParts, shiftDate } from '../calendar';
import { getDate } from './context';

function getNewestIds(phone, count) {
  return phone.tables.assignments.slice(-count).map(({ id }) => id);
}

/** Inferring the type from a title is not part of the model. */
function getNewestIdAndType(phone) {
  const { id, type } = phone.tables.assignments.at(-1);
  return { id, type };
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

export const CREATION_COMMANDS = {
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
};
