import { collapseWhitespace } from '../text';

/** Rules see this much text on each side of a span, which keeps a scan linear in the text's length. */
const CONTEXT_LENGTH = 48;

/** A Unicode noncharacter, so no pattern matches it. */
const MASK = '\uffff';
const SEPARATORS = '(?:[\\s,;:|@=~>→•·–—-]){0,8}';
const MASKED_RUN = new RegExp(`${MASK}+(?:${SEPARATORS}${MASK}+)*`, 'g');
const BRACKETED_MASK = new RegExp(`[([] ?${MASK}[.?]? ?[)\\]]`, 'g');
const LEADING_MASK = new RegExp(`(^|[([])${SEPARATORS}${MASK}\\.?${SEPARATORS}`, 'g');
const TRAILING_MASK = new RegExp(
  `\\.?${SEPARATORS}${MASK}(?:[.?]?${SEPARATORS}$|(?=[)\\].,;:]| [–—|-] ))`,
  'g',
);

/** A half-open range of UTF-16 indexes. */
export interface Span {
  start: number;
  end: number;
}

export interface SpanContext {
  before: string;
  after: string;
}

export function getMatchSpan(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length };
}

export function getSpanText(text: string, { start, end }: Span): string {
  return text.slice(start, end);
}

export function getSpanContext(text: string, { start, end }: Span): SpanContext {
  return {
    before: text.slice(Math.max(0, start - CONTEXT_LENGTH), start),
    after: text.slice(end, end + CONTEXT_LENGTH),
  };
}

function sortSpans<Item extends Span>(spans: Item[]): Item[] {
  return [...spans].sort((first, second) => first.start - second.start);
}

/** Hides the spans from later patterns. Every index stays valid. */
export function maskSpans(text: string, spans: Span[]): string {
  let masked = '';
  for (const { start, end } of sortSpans(spans)) {
    masked += text.slice(masked.length, start);
    masked += MASK.repeat(Math.max(0, end - masked.length));
  }
  return masked + text.slice(masked.length);
}

/** The matches that `parseMatch` accepts, in written order. Where two overlap, the earlier rule wins. */
export function scanText<Rule extends { pattern: RegExp }, Match extends Span>(
  text: string,
  rules: Rule[],
  parseMatch: (match: RegExpExecArray, rule: Rule) => Match | null,
): Match[] {
  let remainingText = text;
  const matches = rules.flatMap((rule) => {
    // Most rules match nothing, and `matchAll` copies its pattern on every call.
    if (remainingText.search(rule.pattern) === -1) return [];
    const accepted = [...remainingText.matchAll(rule.pattern)].flatMap(
      (match) => parseMatch(match, rule) ?? [],
    );
    remainingText = maskSpans(remainingText, accepted);
    return accepted;
  });
  return sortSpans(matches);
}

/** `text` without the spans, and without the separators and brackets that only set them apart. */
export function removeSpans(text: string, spans: Span[]): string {
  if (spans.length === 0) return collapseWhitespace(text);
  const remainingText = maskSpans(text, spans)
    .replace(MASKED_RUN, MASK)
    .replace(BRACKETED_MASK, MASK)
    .replace(MASKED_RUN, MASK)
    .replace(LEADING_MASK, '$1')
    .replace(TRAILING_MASK, '');
  return collapseWhitespace(remainingText.replaceAll(MASK, ' '));
}
