import type { Due } from '../assignments/due';
import { parseEvents } from './parseEvents';
import { type Classification, createClassifier } from './platforms';

export const MAX_CALENDAR_MEGABYTES = 5;

interface EventContent extends Classification {
  description: string;
  isRecurring: boolean;
}

export type DatedEvent = EventContent & Due;
type UndatedEvent = EventContent & { dueDate: null; dueTime: null };
export type CalendarEvent = DatedEvent | UndatedEvent;

/** The events of an .ics file, in the local zone. Throws an `InputError` that names the cause for any other text. */
export function readCalendar(text: string): CalendarEvent[] {
  const rawEvents = parseEvents(text);
  const classifyEvent = createClassifier(rawEvents);
  const eventsByUid = new Map<string, CalendarEvent>();

  for (const rawEvent of rawEvents) {
    const { due, description, isRecurring } = rawEvent;
    const content = { ...classifyEvent(rawEvent), description, isRecurring };
    const event = due
      ? { ...content, ...due }
      : { ...content, isDeadline: false, dueDate: null, dueTime: null };

    // An exact repeat is listed once. Different events that share a UID are all kept.
    const earlier = eventsByUid.get(event.uid);
    const isDistinct = earlier && (earlier.title !== event.title || earlier.dueDate !== event.dueDate);
    const uid = isDistinct ? `${event.uid}:${event.title}:${event.dueDate}` : event.uid;
    eventsByUid.set(uid, { ...event, uid });
  }
  return [...eventsByUid.values()];
}
