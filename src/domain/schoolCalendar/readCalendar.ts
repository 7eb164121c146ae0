import type { Due } from '../assignments/due';
import { groupBy } from '../collections';
import { InputError } from '../inputError';
import { parseEvents, type RawEvent } from './parseEvents';
import { type Classification, createClassifier } from './platforms';

export const MAX_CALENDAR_MEGABYTES = 5;

type EventContent = Required<Classification> &
  Pick<RawEvent, 'description' | 'sequence' | 'isRecurring' | 'isCancelled' | 'error'> & {
    isDeadline: boolean;
    isUidShared?: boolean;
  };

type CalendarEvent = EventContent & (Due | { dueDate: null; dueTime: null });

function toCalendarEvent(rawEvent: RawEvent, classification: Classification): CalendarEvent {
  const { description, sequence, isRecurring, isCancelled, error, due } = rawEvent;
  const kind = error ? 'doubtful' : classification.kind;
  return {
    ...classification,
    ...(due ?? { dueDate: null, dueTime: null }),
    uid: classification.uid ?? rawEvent.uid,
    aliasUids: [...rawEvent.aliasUids, ...(classification.aliasUids ?? [])],
    kind,
    isDeadline: kind === 'deadline',
    description,
    sequence,
    isRecurring,
    isCancelled,
    error,
  };
}

/** The UID, qualified more at each step. The last form differs for any two events that are not exact repeats. */
function listUidForms({ uid, title, dueDate, dueTime, course }: CalendarEvent): string[] {
  const datedUid = `${uid}:${title}:${dueDate}`;
  return [uid, datedUid, `${datedUid}:${dueTime}:${course}`];
}

/**
 * Lists an exact repeat once, and gives each event the shortest form of its UID that no other has. The other
 * forms become aliases, because the next export may have more or fewer of those events.
 */
function separateEvents(eventsWithOneUid: CalendarEvent[]): CalendarEvent[] {
  const events = [...new Map(eventsWithOneUid.map((event) => [listUidForms(event).at(-1), event])).values()];
  const usesByForm = groupBy(events.flatMap(listUidForms), (form) => form);
  return events.map((event) => {
    const forms = listUidForms(event);
    const uid = forms.find((form) => usesByForm.get(form)?.length === 1) ?? event.uid;
    const otherForms = forms.filter((form) => form !== uid).reverse();
    return { ...event, uid, aliasUids: [...otherForms, ...event.aliasUids], isUidShared: events.length > 1 };
  });
}

/** Like `readCalendar`, but with the cancelled events too. */
export function readAllEvents(text: string, now: Date): CalendarEvent[] {
  const rawEvents = parseEvents(text, now.getTime());
  const firstError = rawEvents[0]?.error;
  if (firstError && firstError.code !== 'invalidEventDate' && rawEvents.every(({ due }) => due === null)) {
    throw new InputError(firstError.code, firstError.detail);
  }
  const classifyEvent = createClassifier(rawEvents);
  const events = rawEvents.map((rawEvent) => toCalendarEvent(rawEvent, classifyEvent(rawEvent)));
  return [...groupBy(events, ({ uid }) => uid).values()].flatMap(separateEvents);
}

/**
 * The events of an .ics file, in the local zone. A repeating event gives its dates in the year after `now`.
 * An event that cannot be read has an `error`. Throws an `InputError` that names the cause for any other text.
 */
export function readCalendar(text: string, now = new Date()): CalendarEvent[] {
  return readAllEvents(text, now).filter((event) => !event.isCancelled);
}
