import { groupBy } from '../collections';
import { findOpeningEvents } from './moodlePairs';
import type { RawEvent } from './parseEvents';

/** A `doubtful` event may or may not be a deadline. An `other` one is known not to be. */
export type EventKind = 'deadline' | 'doubtful' | 'other';

export interface Classification {
  title: string;
  course: string | null;
  kind: EventKind;
  /** Set where the platform identifies the event by something other than its own UID. */
  uid?: string;
  aliasUids?: string[];
}

const CANVAS_UID = /^event-(?:(?:sub[-_])?assignment|calendar-event)-/;
const MOODLE_DEADLINE_MARKER = / (?:is due|closes)$/;
const BRIGHTSPACE_SUMMARY = /^(.*) [-–] (Due|Availability Ends|Available)$/;
// "Closed due to snow" is not a deadline.
const DUE_WORD = /\b(?:due(?! to\b)|deadline)\b/i;

/** Canvas ends a title with the course in brackets, and the course's name can have brackets of its own. */
function splitCanvasSummary(summary: string): Pick<Classification, 'title' | 'course'> {
  let depth = 0;
  let index = summary.length;
  do {
    index -= 1;
    if (summary[index] === ']') depth += 1;
    if (summary[index] === '[') depth -= 1;
  } while (depth > 0 && index > 0);
  if (depth !== 0 || !summary.startsWith(' [', index - 1)) return { title: summary, course: null };
  return { title: summary.slice(0, index - 1), course: summary.slice(index + 1, -1).trim() || null };
}

function classifyCanvas({ uid, summary, url }: RawEvent): Classification {
  const { title, course } = splitCanvasSummary(summary);
  // A personal extension changes the UID to an override's, but the URL still names the assignment.
  const assignmentId = uid.startsWith('event-assignment-override-') && /#assignment_(\d+)$/.exec(url)?.[1];
  const isDeadline = !uid.startsWith('event-calendar-event-') || DUE_WORD.test(title);
  return {
    title,
    course,
    kind: isDeadline ? 'deadline' : 'other',
    uid: assignmentId ? `event-assignment-${assignmentId}` : uid,
  };
}

/** Null if only the event's position in a pair can tell. */
function getMoodleKind({ summary, extent }: RawEvent): EventKind | null {
  if (MOODLE_DEADLINE_MARKER.test(summary) || extent === 'window') return 'deadline';
  if (summary.endsWith(' opens')) return 'other';
  if (DUE_WORD.test(summary)) return 'deadline';
  return extent === 'session' ? 'other' : null;
}

function createMoodleClassifier(events: RawEvent[]): (event: RawEvent) => Classification {
  const openings = findOpeningEvents(
    events.filter((event) => !event.isCancelled && getMoodleKind(event) === null),
  );
  return (event) => ({
    title: event.summary.replace(MOODLE_DEADLINE_MARKER, ''),
    course: event.category || null,
    // Markers come in the course's language, and one deadline too many is safer than one missed.
    kind: getMoodleKind(event) ?? openings.get(event) ?? 'deadline',
  });
}

function splitBrightspaceSummary(summary: string): { title: string; marker?: string } {
  const [, title = summary, marker] = BRIGHTSPACE_SUMMARY.exec(summary) ?? [];
  return { title, marker };
}

/** One item has up to three events. "Due" is its deadline, or else "Availability Ends". */
function createBrightspaceClassifier(events: RawEvent[]): (event: RawEvent) => Classification {
  const eventsByKey = groupBy(
    events.filter((event) => !event.isCancelled),
    ({ location, summary }) => {
      const { title, marker } = splitBrightspaceSummary(summary);
      return [location, title, marker].join('\n');
    },
  );

  return ({ summary, location }) => {
    const { title, marker } = splitBrightspaceSummary(summary);
    const course = location || null;
    const listItemEvents = (itemMarker: string): RawEvent[] =>
      eventsByKey.get([location, title, itemMarker].join('\n')) ?? [];
    const dueCount = listItemEvents('Due').length;
    const isDeadline = marker
      ? marker === (dueCount > 0 ? 'Due' : 'Availability Ends')
      : DUE_WORD.test(summary);
    if (!isDeadline) return { title: summary, course, kind: 'other' };
    const [endEvent] = listItemEvents('Availability Ends');
    return { title, course, kind: 'deadline', aliasUids: dueCount === 1 && endEvent ? [endEvent.uid] : [] };
  };
}

/** Blackboard's UID names the class of the item. Everything but a calendar entry is exported at its due date. */
function classifyBlackboard({ uid, summary, extent }: RawEvent): Classification {
  const isCourseItem = uid.startsWith('_blackboard.') && !/calendar/i.test(uid) && extent !== 'session';
  const isDeadline = isCourseItem || /GradableItem|discussionboard/.test(uid) || DUE_WORD.test(summary);
  return { title: summary, course: null, kind: isDeadline ? 'deadline' : 'other' };
}

/** Returns a function that applies the conventions of the platform that wrote an event. */
export function createClassifier(events: RawEvent[]): (event: RawEvent) => Classification {
  const isMoodle = (event: RawEvent): boolean => /Moodle/i.test(event.productId);
  const isBrightspace = (event: RawEvent): boolean => /D2L|Brightspace/i.test(event.productId);
  const classifyMoodle = createMoodleClassifier(events.filter(isMoodle));
  const classifyBrightspace = createBrightspaceClassifier(events.filter(isBrightspace));

  return (event) => {
    const { uid, summary, productId } = event;
    if (CANVAS_UID.test(uid)) return classifyCanvas(event);
    if (isMoodle(event)) return classifyMoodle(event);
    if (isBrightspace(event)) return classifyBrightspace(event);
    if (/Blackboard/i.test(productId + uid)) return classifyBlackboard(event);
    return { title: summary, course: null, kind: DUE_WORD.test(summary) ? 'deadline' : 'doubtful' };
  };
}
