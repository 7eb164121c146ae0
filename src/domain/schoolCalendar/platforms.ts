import { groupBy } from '../collections';
import type { RawEvent } from './parseEvents';

export interface Classification {
  platform: 'canvas' | 'moodle' | 'blackboard' | 'brightspace' | 'unknown';
  title: string;
  course: string | null;
  isDeadline: boolean;
  /** Identifies the event across exports. */
  uid: string;
  /** Other UIDs that an earlier export may have used for the same deadline. */
  aliasUids?: string[];
}

const CANVAS_SUMMARY = /^(.*) \[([^[\]]+)\]$/;
const BRIGHTSPACE_SUMMARY = /^(.*) [-–] (Due|Availability Ends|Available)$/;

function classifyCanvas({ uid, summary, url }: RawEvent): Classification {
  const [, title = summary, course = null] = CANVAS_SUMMARY.exec(summary) ?? [];
  // A personal extension changes the UID to an override's, but the URL still names the assignment.
  const assignmentId = uid.startsWith('event-assignment-override-') && /#assignment_(\d+)$/.exec(url)?.[1];
  return {
    platform: 'canvas',
    title,
    course,
    isDeadline: !uid.startsWith('event-calendar-event-'),
    uid: assignmentId ? `event-assignment-${assignmentId}` : uid,
  };
}

function classifyMoodle({ uid, summary, category, hasDuration }: RawEvent): Classification {
  const title = summary.replace(/ (?:is due|closes)$/, '');
  // Markers come in the course's language, and one deadline too many is safer than one missed.
  const isDeadline = title !== summary || (!hasDuration && !summary.endsWith(' opens'));
  return { platform: 'moodle', title, course: category || null, isDeadline, uid };
}

function splitBrightspaceSummary(summary: string): { title: string; marker?: string } {
  const [, title = summary, marker] = BRIGHTSPACE_SUMMARY.exec(summary) ?? [];
  return { title, marker };
}

function getBrightspaceItemKey({ location, summary }: RawEvent): string {
  return `${location}\n${splitBrightspaceSummary(summary).title}`;
}

/** One item has up to three events. "Due" is its deadline, or else "Availability Ends". */
function classifyBrightspace({ uid, summary, location }: RawEvent, itemEvents: RawEvent[]): Classification {
  const { title, marker } = splitBrightspaceSummary(summary);
  const base = { platform: 'brightspace', course: location || null, uid } as const;
  if (!marker || marker === 'Available') return { ...base, title: summary, isDeadline: false };

  const listUids = (expectedMarker: string): string[] =>
    itemEvents.filter((event) => event.summary.endsWith(expectedMarker)).map((event) => event.uid);
  const dueCount = listUids('Due').length;
  if (marker !== 'Due' && dueCount > 0) return { ...base, title: summary, isDeadline: false };
  return { ...base, title, isDeadline: true, aliasUids: dueCount === 1 ? listUids('Availability Ends') : [] };
}

/** Returns a function that applies the conventions of the platform that wrote an event. */
export function createClassifier(events: RawEvent[]): (event: RawEvent) => Classification {
  const isBrightspace = (event: RawEvent): boolean => /D2L|Brightspace/i.test(event.productId);
  const brightspaceItems = groupBy(events.filter(isBrightspace), getBrightspaceItemKey);

  return (event) => {
    const { uid, summary, productId } = event;
    if (/^event-(?:(?:sub[-_])?assignment|calendar-event)-/.test(uid)) return classifyCanvas(event);
    if (/Moodle/i.test(productId)) return classifyMoodle(event);
    if (isBrightspace(event))
      return classifyBrightspace(event, brightspaceItems.get(getBrightspaceItemKey(event)) ?? []);
    const platform = /Blackboard/i.test(productId + uid) ? 'blackboard' : 'unknown';
    return { platform, title: summary, course: null, isDeadline: uid.includes('GradableItem'), uid };
  };
}
