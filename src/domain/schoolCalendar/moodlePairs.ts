import { getDueTimestamp } from '../assignments/due';
import { groupBy } from '../collections';
import type { RawEvent } from './parseEvents';

const MAX_MARKER_WORD_COUNT = 4;
/** Chinese and Japanese have no spaces, so each character counts as a word. */
const WORD = /[\u3040-\u9fff]|[^\s\u3040-\u9fff]+/g;
const NUMBERED_NAME = /\p{L} ?\d/u;
const OPENING_WORD = new RegExp(
  '(?:^|[^\\p{L}])(?:abre|abertura|apre|apertura|obre|in[ií]ci|inizi|comien|ouvr|ouvert|début|beginn|start|' +
    'open|geopend|(?:ge)?öffn|öppn|å[pb]n|avau|alkaa|otw|ote?v|rozpocz|megny|deschi|açıl|başl|dibuka|' +
    'откр|начал|відкр|ανοίγ|έναρξ)|[開开]|시작|فتح|נפתח|פתיח',
  'iu',
);
/** "Is due" in common languages. Titles that share it belong to separate assignments. */
const DUE_MARKER = /fällig|\bvenc|entrega|marcad|rendu|remis|scade|inlever|termin\b|срок|期限|到期|마감/iu;

interface SplitTitle {
  event: RawEvent;
  /** The words at one end of the title. */
  marker: string;
  /** The rest of the title. */
  name: string;
  side: 'start' | 'end';
}

function listSplits(event: RawEvent): SplitTitle[] {
  const words = event.summary.match(WORD) ?? [];
  const joinWords = (start: number, end?: number): string => words.slice(start, end).join(' ');
  const splits: SplitTitle[] = [];
  for (let count = 1; count <= MAX_MARKER_WORD_COUNT && count < words.length; count += 1) {
    splits.push(
      { event, side: 'start', marker: joinWords(0, count), name: joinWords(count) },
      { event, side: 'end', marker: joinWords(-count), name: joinWords(0, -count) },
    );
  }
  // A number or a single letter tells two activities apart.
  return splits.filter(({ marker }) => !/\d|(?:^| )\(?(?:[a-z]|[ivx]+)\)?$/i.test(marker));
}

function getTimestamp({ event: { due } }: SplitTitle): number {
  return due ? getDueTimestamp(due) : 0;
}

/** Moodle saves an activity's two events together: consecutive UIDs, one description and one LAST-MODIFIED. */
function mayBeOneActivity(first: RawEvent, second: RawEvent, name: string): boolean {
  if (Math.abs(parseInt(first.uid, 10) - parseInt(second.uid, 10)) > 1) return false;
  if (first.description !== second.description || DUE_MARKER.test(first.summary)) return false;
  const isSavedTogether = first.lastModified !== '' && first.lastModified === second.lastModified;
  return isSavedTogether || first.description !== '' || NUMBERED_NAME.test(name);
}

/**
 * Moodle exports an activity's opening and closing as two events, whose titles differ by a marker in the
 * course's language. Returns the earlier event of each pair. Two activities with one marker have the same
 * form ("Aufsatz ist fällig", "Referat ist fällig"), so the event is `doubtful` unless its marker is known.
 */
export function findOpeningEvents(events: RawEvent[]): Map<RawEvent, 'other' | 'doubtful'> {
  const openings = new Map<RawEvent, 'other' | 'doubtful'>();
  const groups = groupBy(
    events.flatMap(listSplits),
    ({ event, side, name }) => `${event.category}\n${side}\n${name}`,
  );

  for (const splits of groups.values()) {
    if (splits.length !== 2) continue;
    const [earlier, later] = splits.sort((first, second) => getTimestamp(first) - getTimestamp(second));
    if (!earlier || !later || earlier.marker === later.marker || OPENING_WORD.test(later.marker)) continue;
    if (OPENING_WORD.test(earlier.marker) && !DUE_MARKER.test(earlier.name)) {
      openings.set(earlier.event, 'other');
    } else if (!openings.has(earlier.event) && mayBeOneActivity(earlier.event, later.event, earlier.name)) {
      openings.set(earlier.event, 'doubtful');
    }
  }
  return openings;
}
