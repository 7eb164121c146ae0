import { readFileSync } from 'node:fs';

import { groupDeadlines } from '@/domain/deadlineImport/groups';
import { isSelectedByDefault, reviewImport } from '@/domain/deadlineImport/review';

// The fixtures are model-written files in the shapes of real exports.
export const readCalendarFixture = (name) => readFileSync(`test/fixtures/calendars/${name}.ics`, 'utf8');

/** `subjectId` sends every group to that subject. */
function reviewSource({ tables }, result, { subjectId, corrections = {} } = {}) {
  if (result.status !== 'read') throw new Error(`Source was not read: reason=${result.reason}`);
  const groups = groupDeadlines(result.content, tables, 'School');
  const targets = subjectId
    ? Object.fromEntries(groups.map(({ key }) => [key, { subjectId, newName: '' }]))
    : {};
  return reviewImport(result.content, groups, { targets, corrections }, tables);
}

export async function reviewCalendar(phone, content, edits) {
  phone.setPickedFile(content);
  return reviewSource(phone, await phone.actions.pickCalendar(), edits);
}

export function reviewList(phone, text, edits) {
  return reviewSource(phone, phone.actions.readList(text), edits);
}

export function confirmReview(phone, review, { isSelected = isSelectedByDefault, deletedIds = [] } = {}) {
  const itemIds = new Set(review.items.filter(isSelected).map(({ id }) => id));
  phone.actions.importDeadlines(review, { itemIds, deletedIds });
}

/** Imports what starts ticked. */
export async function importCalendar(phone, content, edits) {
  confirmReview(phone, await reviewCalendar(phone, content, edits));
}

export function importList(phone, text, edits) {
  confirmReview(phone, reviewList(phone, text, edits));
}
