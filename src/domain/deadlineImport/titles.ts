import { collapseWhitespace, foldText } from '../text';

const PUNCTUATION = /[\p{Pd}\p{Ps}\p{Pe}\p{Pi}\p{Pf}.,:;!?'"#/_]/gu;
/** The topic in "Homework 1: Moles", "Homework 1 - Moles" or "Homework 1 (moles)". */
const SUBTITLE = /(?:: | \p{Pd} | \().*/u;

export function normalizeTitle(text: string): string {
  return collapseWhitespace(foldText(text).replace(PUNCTUATION, ' '));
}

export function removeSubtitle(title: string): string {
  return title.replace(SUBTITLE, '');
}
