import type { Tables } from './schema';
import { truncateText } from './text';

const MAX_MESSAGE_LENGTH = 300;
const MAX_FRAME_COUNT = 4;
const MAX_CAUSE_DEPTH = 4;
/** Shorter text also occurs inside ordinary words. */
const MIN_REDACTED_LENGTH = 3;
const USER_TEXT_FIELDS = new Set(['title', 'notes', 'name', 'note', 'termLabel', 'course']);
/** To the end of the message, because a quoted excerpt can be cut short. */
const QUOTED_TEXT = /["“].*/s;
const STACK_FRAME = /^\s+at .*(?::\d+|native)\)?$/;
const REDACTED = '<text>';

function listUserTexts(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([field, child]) =>
    typeof child === 'string' && USER_TEXT_FIELDS.has(field) ? [child] : listUserTexts(child),
  );
}

/** Parsers quote their input, and native modules can echo their arguments. */
function redactMessage(message: string, tables: Tables): string {
  return listUserTexts(tables)
    .filter((text) => text.length >= MIN_REDACTED_LENGTH && message.includes(text))
    .sort((first, second) => second.length - first.length)
    .reduce((redacted, text) => redacted.replaceAll(text, REDACTED), message)
    .replace(QUOTED_TEXT, REDACTED);
}

/** The name, message and top stack frames of `error` and of its causes, without the student's text. */
export function createErrorReport(error: unknown, tables: Tables, depth = 1): string {
  if (!(error instanceof Error)) return `Thrown value: type=${typeof error}`;
  const { name, message, stack = '', cause } = error;
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
  const lines = [
    `${name}: ${truncateText(redactMessage(message, tables), MAX_MESSAGE_LENGTH)}`,
    ...frames.slice(0, MAX_FRAME_COUNT),
  ];
  if (cause !== undefined && depth < MAX_CAUSE_DEPTH)
    lines.push(`Caused by ${createErrorReport(cause, tables, depth + 1)}`);
  return lines.join('\n');
}
