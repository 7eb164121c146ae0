import { type Due, getDueTimestamp } from '../assignments/due';
import { DAY_MS, getEarliestDate, toDateString } from '../dates';
import type { Assignment, Tables } from '../schema';
import { getSourceDue, getSourceTitle, isListLink } from './links';
import { type Candidate, type Match, Matcher, type MatchRule } from './Matcher';
import { NO_COURSE, serializeDue } from './source';
import { normalizeTitle, removeSubtitle } from './titles';

/** No course's name has a line break. */
const ANY_COURSE = '\n';
const MIN_KEYWORD_LENGTH = 3;
/** Work with one title a week apart is usually weekly work. */
const MAX_AMBIGUOUS_MOVE_MS = 6 * DAY_MS;
/** Students write a deadline at midnight or early in the morning under the evening before. */
const MAX_TYPED_DISTANCE_MS = DAY_MS / 2;

type Side = 'candidate' | 'assignment';

function listUids({ link, deadline }: Candidate): string[] {
  return [...deadline.aliasUids, link.uid];
}

/** Exporters reuse UIDs, so a UID is certain only together with the title or the due value. */
const UID_RULES: MatchRule[] = [
  {
    isCertain: true,
    listCandidateKeys: (candidate) =>
      listUids(candidate).map((uid) => [uid, candidate.link.title, candidate.link.due].join('\n')),
    listAssignmentKeys: (row) => [
      [row.calendarSource?.uid, getSourceTitle(row), row.calendarSource?.due].join('\n'),
    ],
  },
  {
    isCertain: true,
    listCandidateKeys: (candidate) => listUids(candidate).map((uid) => `${uid}\n${candidate.link.title}`),
    listAssignmentKeys: (row) => [`${row.calendarSource?.uid}\n${getSourceTitle(row)}`],
  },
  {
    isCertain: true,
    listCandidateKeys: (candidate) => listUids(candidate).map((uid) => `${uid}\n${candidate.link.due}`),
    listAssignmentKeys: (row) => [`${row.calendarSource?.uid}\n${row.calendarSource?.due}`],
  },
];

function listWordKeys(uid: string, title: string): string[] {
  const words = normalizeTitle(title).split(' ');
  return words.filter((word) => word.length >= MIN_KEYWORD_LENGTH).map((word) => `${uid}\n${word}`);
}

/** A deadline that was both renamed and moved keeps a word of its title. A link may not have recorded one. */
const RENAMED_RULE: MatchRule = {
  isCertain: false,
  listCandidateKeys(candidate) {
    const { isDeclined, deadline } = candidate;
    if (isDeclined || deadline.isUidShared) return [];
    return listUids(candidate).flatMap((uid) => [uid, ...listWordKeys(uid, deadline.title)]);
  },
  listAssignmentKeys({ calendarSource: link }) {
    if (!link) return [];
    return link.title === undefined ? [link.uid] : listWordKeys(link.uid, link.title);
  },
};

/**
 * Compares both sides as the source has them and as the student has edited them.
 * Their courses must be equal, unless one side has none. The subtitle is ignored on `subtitleSide` only,
 * because "Essay: plan" and "Essay: draft" are different work.
 */
function createContentRule(
  matcher: Matcher,
  getDueKey: (due: Due) => string,
  subtitleSide?: Side,
): MatchRule {
  function listTitles(side: Side, titles: string[]): string[] {
    return side === subtitleSide ? titles.map(removeSubtitle) : titles;
  }

  function listKeys(subjectId: string, titles: string[], dues: Due[], courses: string[]): string[] {
    const titleKeys = [...new Set(titles)].map((title) => matcher.getTitleKey(subjectId, title));
    return [...new Set(dues.map(getDueKey))].flatMap((dueKey) =>
      titleKeys.flatMap((titleKey) => courses.map((course) => [titleKey, dueKey, course].join('\n'))),
    );
  }

  return {
    isCertain: false,
    listCandidateKeys({ subjectId, title, due, deadline, link }) {
      const courses = link.course ? [link.course, NO_COURSE] : [ANY_COURSE];
      const titles = listTitles('candidate', [title, deadline.title]);
      return subjectId ? listKeys(subjectId, titles, [due, deadline.due], courses) : [];
    },
    listAssignmentKeys(row) {
      const courses = [row.calendarSource?.course ?? NO_COURSE, ANY_COURSE];
      const titles = listTitles('assignment', [row.title, getSourceTitle(row)]);
      return listKeys(row.subjectId, titles, [row, getSourceDue(row)], courses);
    },
  };
}

/** Pasted work of the coming week with an unnumbered title, such as "Spelling test". */
function mayRepeatWeekly(row: Assignment, now: number): boolean {
  if (!row.calendarSource || !isListLink(row.calendarSource)) return false;
  return !/\d/.test(getSourceTitle(row)) && getDueTimestamp(getSourceDue(row)) <= now + 7 * DAY_MS;
}

/**
 * The one rule for whether an incoming deadline is work that is already stored. The strongest evidence goes
 * first: the UID, then the subject, title and day, then the subject and title alone.
 * `candidates` are in date order.
 */
export function matchCandidates(candidates: Candidate[], tables: Tables, now: number): Map<Candidate, Match> {
  const isDeadline = ({ deadline }: Candidate): boolean => deadline.kind === 'deadline';
  const matcher = new Matcher(
    [...candidates.filter(isDeadline), ...candidates.filter((candidate) => !isDeadline(candidate))],
    tables.subjects,
  );
  const linked = tables.assignments.filter((row) => row.calendarSource);
  for (const rule of UID_RULES) matcher.matchByKey(linked, rule);

  const yesterday = toDateString(now - DAY_MS);
  const firstDate = candidates.reduce((date, { due }) => getEarliestDate(date, due.dueDate), yesterday);
  const subjectIds = new Set(candidates.map(({ subjectId }) => subjectId));
  const recent = tables.assignments.filter(
    (row) =>
      subjectIds.has(row.subjectId) && (row.dueDate >= firstDate || getSourceDue(row).dueDate >= firstDate),
  );
  matcher.matchByKey(
    recent,
    createContentRule(matcher, ({ dueDate, dueTime }) => serializeDue({ dueDate, dueTime })),
  );
  const getDayKey = ({ dueDate }: Due): string => dueDate;
  matcher.matchByKey(recent, createContentRule(matcher, getDayKey));
  matcher.matchByKey(recent, createContentRule(matcher, getDayKey, 'candidate'));
  matcher.matchByKey(recent, createContentRule(matcher, getDayKey, 'assignment'));

  // Past work drops out of exports and series, so its absence shows a move only if the source reaches back to it.
  const [first] = candidates;
  const hasSeries = candidates.some(({ deadline }) => deadline.isRecurring);
  const coveredFrom = first && !hasSeries ? Math.min(now, getDueTimestamp(first.deadline.due)) : now;
  const movable = recent.filter(
    (row) =>
      row.calendarSource && getDueTimestamp(getSourceDue(row)) >= (row.status === 'open' ? coveredFrom : now),
  );
  // A list with no stored row is not a revision of an earlier one, and can be next week's homework.
  const isNewList = first !== undefined && isListLink(first.link) && matcher.matches.size === 0;
  const nonRepeating = isNewList ? movable.filter((row) => !mayRepeatWeekly(row, now)) : movable;
  matcher.matchByProximity(nonRepeating, now, (isOnlyPair) =>
    isOnlyPair ? Infinity : MAX_AMBIGUOUS_MOVE_MS,
  );
  if (isNewList) matcher.matchByProximity(movable, now, () => MAX_AMBIGUOUS_MOVE_MS);
  matcher.matchByKey(linked, RENAMED_RULE);

  const typed = recent.filter((row) => !row.calendarSource && row.status === 'open');
  matcher.matchByProximity(typed, now, () => MAX_TYPED_DISTANCE_MS);
  return matcher.matches;
}
