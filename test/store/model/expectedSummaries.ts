// The expected daily summaries, written from the rules alone. It imports nothing from src/.

import { getDeadline, getLocalTimestamp, shiftDate } from './calendar';

const NOTICE_DAYS_BY_TYPE = { homework: [], assignment: [3], assessment: [3], exam: [7, 3] };
const PRIORITY_RANKS = { high: 0, normal: 1, low: 2 };

/** Each time that a summary mentions `item`, as `{ date, section, text }`. */
function listMentions(item, homeworkTime) {
  const { title, date: dueDate, type = 'homework', priority, stepDate } = item;
  const isLateOn = (date) => getLocalTimestamp(date, homeworkTime) > getDeadline(item);
  const mentions = [{ date: shiftDate(dueDate, -1), section: 'tomorrow', text: title }];
  if (!isLateOn(dueDate)) mentions.push({ date: dueDate, section: 'today', text: title });

  for (const dayCount of new Set([...NOTICE_DAYS_BY_TYPE[type], ...(priority === 'high' ? [3] : [])]))
    mentions.push({
      date: shiftDate(dueDate, -dayCount),
      section: 'notices',
      text: `${title} in ${dayCount} days`,
    });

  for (let date = stepDate; date && !isLateOn(date); date = shiftDate(date, 1))
    mentions.push({ date, section: 'steps', text: `outline for ${title}` });

  if (type === 'homework' || type === 'assignment') {
    const lateWeekEnd = getLocalTimestamp(shiftDate(dueDate, 7), item.time ?? '23:59');
    for (let date = dueDate; getLocalTimestamp(date, homeworkTime) <= lateWeekEnd; date = shiftDate(date, 1))
      if (isLateOn(date)) mentions.push({ date, section: 'late' });
  }
  return mentions;
}

function describeMentions(mentions) {
  const countSection = (name) => mentions.filter(({ section }) => section === name).length;
  function joinSection(name, separator = ', ') {
    const texts = mentions.filter(({ section }) => section === name).map(({ text }) => text);
    if (texts.length > 10) texts.splice(10, Infinity, `and ${texts.length - 10} more`);
    return texts.join(separator);
  }

  const dueDays = ['today', 'tomorrow'].filter(countSection);
  const lateText = countSection('late') && `${countSection('late')} to catch up on`;
  const lines = [
    ...dueDays.map((day) => (dueDays.length > 1 ? `Due ${day}: ` : '') + joinSection(day)),
    countSection('steps') && `Today: ${joinSection('steps')}`,
    [joinSection('notices', ' · '), lateText].filter(Boolean).join(' · '),
  ];
  return {
    title: dueDays.map((day) => `${countSection(day)} for ${day}`).join(', ') || 'Homework time',
    body: lines.filter(Boolean).join('\n'),
  };
}

function compareItems(first, second) {
  const toKey = ({ date, time, priority = 'normal' }) =>
    `${date} ${time ?? '23:59'} ${PRIORITY_RANKS[priority]}`;
  return toKey(first).localeCompare(toKey(second)) || first.title.localeCompare(second.title);
}

/** Past ones are included. */
export function listExpectedSummaries(openItems, homeworkTime) {
  if (homeworkTime === null) return [];
  const mentionsByDate = {};
  for (const item of openItems.toSorted(compareItems))
    for (const mention of listMentions(item, homeworkTime))
      (mentionsByDate[mention.date] ??= []).push(mention);

  return Object.entries(mentionsByDate).map(([date, mentions]) => ({
    assignmentId: null,
    fireAt: new Date(getLocalTimestamp(date, homeworkTime)).toISOString(),
    ...describeMentions(mentions),
  }));
}
