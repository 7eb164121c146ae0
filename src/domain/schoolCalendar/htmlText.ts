import { decodeHTMLStrict } from 'entities';

import { MAX_NOTES_LENGTH } from '../schema';
import { collapseWhitespace, takePrefix } from '../text';

/** More than a title and its notes can hold. Every occurrence of a series processes these lines again. */
const MAX_LINE_LENGTH = MAX_NOTES_LENGTH + 100;

// Without a closing tag or a line break, angle brackets are text: `x < 3`, `List<String>`.
const MARKUP = /<\/[a-z][a-z\d]*>|<(?:br|hr) ?\/?>|<img [^<>]*>|^<p>/i;
const LINK = /<a\s[^<>]{0,500}?href="(https?:[^"<>]*)"[^<>]*>([^<]*)<\/a>/gi;
const HIDDEN_CONTENT = /<(style|script)\b[^<>]*>[^<]*<\/\1>|<![^<>]*>/gi;
const TAG = /<\/?([a-z][a-z\d]*(?::[a-z]+)?)(?:\s[^<>]*|\/)?>/gi;
const BLOCK_NAME = /^(?:br|hr|p|div|li|ul|ol|tr|h[1-6]|blockquote)$/i;
const CELL_NAME = /^t[dh]$/i;

function replaceTag(_tag: string, name: string): string {
  if (BLOCK_NAME.test(name)) return '\n';
  return CELL_NAME.test(name) ? ' ' : '';
}

/** Turns a description that may be HTML into plain text. A link keeps its address. */
export function toPlainText(description: string): string {
  if (!MARKUP.test(description)) return decodeHTMLStrict(description);
  const text = description
    .replace(HIDDEN_CONTENT, '')
    .replace(LINK, (_link, url: string, label: string) => (label === url ? url : `${label} (${url})`))
    .replace(TAG, replaceTag);
  return decodeHTMLStrict(text).split('\n').map(collapseWhitespace).filter(Boolean).join('\n');
}

/** Decodes a title or a course name. Angle brackets in one are text. */
export function toPlainLine(text: string): string {
  return takePrefix(collapseWhitespace(decodeHTMLStrict(text)), MAX_LINE_LENGTH);
}
