import { getFirstRepeatDate } from '../assignments/recurrence';
import { addDays, getWeekday, toDateString } from '../dates';
import { listLessonDates } from '../lessons';
import { type DateOptions, findDates } from '../parsing/findDates';
import { type Deadline, findDeadline } from '../parsing/findDeadline';
import { getMatchSpan, getSpanText, maskSpans } from '../parsing/spans';
import { createPhrasePattern, DUE_WORD, MONTH, WORK_NOUN } from '../parsing/vocabulary';
import type { Subject } from '../schema';
import { findRepeat, type RepeatMatch } from './findRepeat';

const LESSON = '(?:lesson|class|lecture|seminar|tutorial)';
const LESSON_PHRASE = createPhrasePattern(
  `(?:(?:${DUE_WORD}:?|for) )?(?:the |our )?(?:ne?xt (?:\\w+ )??${LESSON}(?!['’])|(?<isSecond>${LESSON} after next))`,
);
/** Words that speak of a deadline which the finder could not read: "due after half term". */
const UNREAD_DEADLINE = new RegExp(
  `\\b(?:due|deadline|until|till|before|after|ne?xt|tom|every|(?<!mid-)term|semester|break|easter|christmas|\\w+d(?:ay|ya)s?|days|(?:week|wk|month|hour)s?|weekend|fortnight|asap|tb[acd]|${MONTH})(?![a-z])|\\d[ap]m| (?:mo|tu|th|fr)$`,
  'i',
);
/** Numbers that may be such a deadline: "by 20.10", "test 20th bring a ruler", "2wks". */
const UNREAD_NUMBER =
  /\b(?:by|for|on) (?:the )?\d\d?(?!\w| [a-z])|\b\d\d(?:st|nd|rd|th)\b(?![ -]century)|\dw(?:ee)?ks?\b|\bin \d+ ?(?:[hd]|hr|min)s?\b/i;
/**
 * Dates that name the material rather than a deadline: "4 july 1776", "nov 2022 paper", "week 8 worksheet".
 * A round number such as 1500 may be a time or a word count instead of a year.
 */
const DATED_MATERIAL = createPhrasePattern(
  `(?:\\d\\w{0,3} )?${MONTH}(?: \\d\\w{0,3},?)? (?<year>[12]\\d{3})(?<![03]0)|(?:week|wk) ?\\d+(?= ${WORK_NOUN})`,
);

interface QuickRepeat extends Pick<RepeatMatch, 'frequency' | 'weekdays'> {
  /** Null for the default length. */
  endDate: string | null;
}

export interface Schedule extends Deadline {
  repeat: QuickRepeat | null;
  /** Which of the subject's lessons gave `dueDate`. */
  lesson: 'nextLesson' | 'lessonAfter' | null;
}

/** Null if the line has no repeat, or another date that does not fit it. */
function findRepeatingSchedule(line: string, options: DateOptions): Schedule | null {
  const match = findRepeat(line);
  if (!match) return null;
  const dates = findDates(line, options);
  const end = dates.find((date) => date.isCertain && /^(?:until|till?) /i.test(getSpanText(line, date)));
  const repeatSpans = end ? [match, end] : [match];
  const deadline = findDeadline(maskSpans(line, repeatSpans), options, repeatSpans);
  const startDate = deadline.dueDate ?? deadline.dateSuggestion?.value;
  const weekdays =
    match.weekdays.length === 0 && deadline.dueDate ? [getWeekday(deadline.dueDate)] : match.weekdays;
  if (weekdays.length === 0 || (startDate && !weekdays.includes(getWeekday(startDate)))) return null;

  const repeat = { frequency: match.frequency, weekdays, endDate: end?.date ?? null };
  const today = toDateString(options.now);
  const includesToday = dates.some(({ date }) => date === today) && deadline.dueTime === null;
  return {
    ...deadline,
    dueDate: startDate ?? getFirstRepeatDate(repeat, includesToday ? today : addDays(today, 1)),
    dateSpans: [...repeatSpans, ...deadline.dateSpans],
    dateSuggestion: null,
    repeat,
    lesson: null,
  };
}

/** When the line says that the work is due, once or repeatedly. */
export function findSchedule(line: string, options: DateOptions): Schedule {
  return (
    findRepeatingSchedule(line, options) ?? { ...findDeadline(line, options), repeat: null, lesson: null }
  );
}

/** Whether anything in the line may state a deadline, even one that cannot be read. */
function mentionsDeadline(line: string, options: DateOptions): boolean {
  // Last year's number may be a mistyped deadline.
  const lastYear = options.now.getFullYear() - 1;
  const materialSpans = [...line.matchAll(DATED_MATERIAL)]
    .filter(({ groups }) => !groups?.year || Number(groups.year) < lastYear)
    .map(getMatchSpan);
  const text = maskSpans(line, materialSpans);
  return UNREAD_DEADLINE.test(text) || UNREAD_NUMBER.test(text) || findDates(text, options).length > 0;
}

/** Dates a line that says "next lesson", or that has nothing like a date or time, from the subject's lesson days. */
export function applyLessonDays(
  schedule: Schedule,
  line: string,
  subject: Subject | undefined,
  options: DateOptions,
): Schedule {
  const [match] = line.matchAll(LESSON_PHRASE);
  const hasReading = (schedule.dueDate ?? schedule.dueTime ?? schedule.dateSuggestion) !== null;
  if (schedule.repeat || (!match && (hasReading || mentionsDeadline(line, options)))) return schedule;

  const lesson = match?.groups?.isSecond ? 'lessonAfter' : 'nextLesson';
  const dueDate = listLessonDates(subject, toDateString(options.now), lesson === 'nextLesson' ? 1 : 2).at(-1);
  if (!dueDate) return schedule;
  const lessonSpans = match ? [getMatchSpan(match)] : [];
  if (dueDate === schedule.dueDate)
    return { ...schedule, dateSpans: [...schedule.dateSpans, ...lessonSpans] };

  // A written date overrides the timetable, unless it is the start: "begin tonight, due next lesson".
  const endsWithLesson =
    match && /^due/i.test(match[0]) && schedule.dateSpans.every(({ end }) => end <= match.index);
  if (schedule.dueDate !== null && !endsWithLesson) return schedule;
  return {
    ...schedule,
    dueDate,
    lesson,
    dateSpans: lessonSpans,
    dateSuggestion: null,
    alternativeDate: null,
  };
}
