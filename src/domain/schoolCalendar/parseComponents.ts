import ICAL from 'ical.js';

import { InputError, requireText } from '../inputError';
import { takePrefix } from '../text';

/** A property in jCal form (RFC 7265). */
export type Property = [name: string, parameters: { tzid?: string }, type: string, ...values: unknown[]];

export interface Component {
  name: string;
  properties: Property[];
  children: Component[];
  /** Lines that are not valid properties, such as the text after a raw line break. */
  damagedLines: string[];
}

const CALENDAR_CHILDREN = ['vevent', 'vtodo', 'vtimezone'];
/** A hundred times what notes can hold. The rest of a line is not parsed. */
const MAX_CONTENT_LINE_LENGTH = 200_000;
const BOUNDARY = /^(BEGIN|END):([a-z-]+)$/i;
// The parameters are bounded because ical.js takes quadratic time over them.
const PROPERTY_START = /^([a-z][\w-]*)(?:;(?:"[^"]*"|[^";:]){0,5000}){0,50}:/i;
// The colon in an unquoted `TZID=GMT+02:00` would end the parameters.
const UNQUOTED_OFFSET_ZONE = /^([^:]{1,60};TZID=)([^";:]{0,10}[+-]\d\d?:\d\d[^";:]{0,100})(?=[;:])/i;

/** Returns the trimmed text. Throws an `InputError` that says what the file is if it is not a calendar. */
export function requireCalendarStart(fileText: string): string {
  const text = requireText(fileText);
  if (text.startsWith('<')) throw new InputError('webPage');
  if (!/^BEGIN:VCALENDAR/i.test(text)) throw new InputError('notCalendar');
  return text;
}

function listContentLines(text: string): string[] {
  return text
    .replace(/[\r\n]+/g, '\n')
    .replace(/\n[ \t]/g, '')
    .split('\n')
    .map((line) => takePrefix(line, MAX_CONTENT_LINE_LENGTH).trimEnd());
}

/** Tells a property from prose such as "Note: bring a ruler". */
function isPropertyName(name: string): boolean {
  return (
    name === name.toUpperCase() || /^x-/i.test(name) || name.toLowerCase() in ICAL.design.icalendar.property
  );
}

function parseProperty(line: string): Property | null {
  const name = PROPERTY_START.exec(line)?.[1];
  if (!name || !isPropertyName(name)) return null;
  try {
    return ICAL.parse.property(line.replace(UNQUOTED_OFFSET_ZONE, '$1"$2"')) as Property;
  } catch {
    return null;
  }
}

/** A calendar or an event starts at its own depth, even if the previous one has no END line. */
function getDepth(name: string, openCount: number): number {
  if (name === 'vcalendar') return 0;
  return CALENDAR_CHILDREN.includes(name) ? 1 : openCount;
}

/** The file's VCALENDAR components. Lines are parsed singly, because `ICAL.parse` stops at the first bad one. */
export function parseComponents(fileText: string): Component[] {
  const text = requireCalendarStart(fileText);
  if (!/END:VCALENDAR$/i.test(text)) throw new InputError('truncatedCalendar');
  const calendars: Component[] = [];
  const stack: Component[] = [];

  for (const line of listContentLines(text)) {
    const [, keyword, name = ''] = BOUNDARY.exec(line)?.map((part) => part.toLowerCase()) ?? [];
    if (keyword === 'begin') {
      const component: Component = { name, properties: [], children: [], damagedLines: [] };
      stack.splice(getDepth(name, stack.length));
      (stack.at(-1)?.children ?? calendars).push(component);
      stack.push(component);
    } else if (keyword === 'end') {
      if (stack.at(-1)?.name === name) stack.pop();
    } else {
      const property = parseProperty(line);
      if (property) stack.at(-1)?.properties.push(property);
      else stack.at(-1)?.damagedLines.push(line);
    }
  }
  return calendars;
}

export function listProperties({ properties }: Component, name: string): Property[] {
  return properties.filter((property) => property[0] === name);
}

/** The first value of the named property, or an empty string. */
export function readText(component: Component, name: string): string {
  return String(listProperties(component, name)[0]?.[3] ?? '').trim();
}
