import { findTimes, type TimeMatch } from '../parsing/findTimes';
import { createWordPattern, parseWeekday, WEEKDAY } from '../parsing/vocabulary';
import { isProse, isWorkHeading, namesWork } from './vocabulary';

export type ColumnRole =
  'notDue' | 'due' | 'week' | 'date' | 'course' | 'work' | 'topic' | 'title' | 'detail' | 'unknown';

export interface Column {
  role: ColumnRole;
  /** The header without words such as "due date": "Draft" for "Draft due". */
  name: string;
  /** The time in a header such as "Due (5pm)". */
  time?: TimeMatch;
  /** Set in a timetable with a column for each weekday. */
  weekday?: number;
}

const WEEKDAY_LABEL = createWordPattern(WEEKDAY);
const MAX_COLUMN_COUNT = 30;

/** The first match wins, so "Date set" is not a due date and "Homework due" is. */
const ROLE_PATTERNS: [ColumnRole, RegExp][] = [
  [
    'notDue',
    /^(?:date )?(?:set|submitted)(?: on| date)?$|\b(?:out|assigned|released?|posted|issued?|given|available|opens?|starts?|late|feedback|returned|solutions?)\b(?!.*\bdue\b)(?<!\bdue\b.*)|^(?:late|feedback|results?)\b/i,
  ],
  ['due', /\b(?:due|deadlines?|hand[- ]?in|submit by|submission dates?|closes?)\b|^in$/i],
  ['date', /\b(?:dates?|when)\b/i],
  ['week', /^(?:week|wk)\b/i],
  ['detail', /\b(?:type|category|weight(?:ing)?|points|status)$/i],
  ['course', /^(?:course|subject|class|module)(?: name| code| title)?$/i],
  ['topic', /\b(?:topics?|lectures?|lessons?|themes?|content|objectives?|agenda|events?)\b/i],
  ['topic', WEEKDAY_LABEL],
  ['work', /^(?:work|to[- ]do|am|pm)$|^(?:morning|afternoon)(?: session| \(.*)?$/i],
  ['title', /\b(?:title|name|description|details?|item|activity|what)\b/i],
  [
    'detail',
    /^(?:#|%|no\.?|number|day|time|worth|marks|grade|score|notes?|readings?|slides|materials?|room|location|venue|seat|duration|teacher)$/i,
  ],
];
const DATE_ROLES: ColumnRole[] = ['notDue', 'due', 'date'];
const DATE_WORDS = /\(.*|\b(?:due|deadlines?|dates?|number|no)\b\.?|#/gi;

export function findColumnRole(label: string): ColumnRole {
  // A number makes it an item, such as "Homework 1 due" or Canvas's "due by 5pm".
  if (isProse(label) || /^[^(]*\d(?![\d:.]* ?[ap]\.?m)/i.test(label) || /^due by \d/.test(label))
    return 'unknown';
  const role = ROLE_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0];
  return role ?? (namesWork(label) || isWorkHeading(label) ? 'work' : 'unknown');
}

export function isDateColumn({ role }: Column): boolean {
  return DATE_ROLES.includes(role);
}

export function hasTwoDateRoles(columns: Column[] | null): boolean {
  const roles = new Set(columns?.map(({ role }) => role));
  return [...DATE_ROLES, 'week' as const].filter((role) => roles.has(role)).length >= 2;
}

export function toColumn(label: string): Column {
  const weekdayName = label.split(/\W/).find((word) => WEEKDAY_LABEL.test(word));
  return {
    role: findColumnRole(label),
    name: label.replace(DATE_WORDS, '').trim(),
    time: findTimes(label, [])[0],
    weekday: weekdayName ? parseWeekday(weekdayName) : undefined,
  };
}

function hasLabel({ name, role }: Column): boolean {
  return name !== '' || role !== 'unknown';
}

/** Whether `columns` are the header of a table with dates. */
export function isHeader(columns: Column[]): boolean {
  const unknownCount = columns.filter(({ role, name }) => role === 'unknown' && name !== '').length;
  const knownCount = columns.filter(({ role }) => role !== 'unknown').length;
  const hasDates = columns.some((column) => isDateColumn(column) || column.role === 'week');
  return columns.slice(1).some(hasLabel) && hasDates && knownCount >= unknownCount;
}

/** A grid with a column for each weekday often has no label above its weeks. */
function addWeekColumn(columns: Column[]): Column[] {
  const labelled = columns.filter(hasLabel);
  const isGrid = labelled.length > 1 && labelled.every(({ weekday }) => weekday !== undefined);
  return isGrid ? [toColumn('Week'), ...labelled] : columns;
}

export function parseHeader(labels: string[]): Column[] | null {
  const columns = labels.length > MAX_COLUMN_COUNT ? [] : labels.map(toColumn);
  const header = addWeekColumn(columns);
  return isHeader(header) ? header : null;
}
