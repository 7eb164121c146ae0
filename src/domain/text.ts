const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const NON_ASCII = /[\u0080-\uffff]/;

// Characters that Unicode normalisation does not reduce to what people type for them.
const EQUIVALENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
};
const EQUIVALENTS_PATTERN = new RegExp(`[${Object.keys(EQUIVALENTS).join('')}]`, 'g');

/** Removes case and accents for matching. */
export function foldText(text: string): string {
  const lowerCase = text.toLowerCase();
  if (!NON_ASCII.test(lowerCase)) return lowerCase;
  return lowerCase
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .replace(EQUIVALENTS_PATTERN, (character) => EQUIVALENTS[character] ?? character);
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns at most `maxLength` UTF-16 code units, never ending inside a surrogate pair. */
export function takePrefix(text: string, maxLength: number): string {
  const splitsSurrogatePair = (text.codePointAt(maxLength - 1) ?? 0) > 0xffff;
  return text.slice(0, splitsSurrogatePair ? maxLength - 1 : maxLength);
}

export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : `${takePrefix(text, maxLength - 1).trimEnd()}…`;
}

/** Code-unit order, which is chronological for date and time strings. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
