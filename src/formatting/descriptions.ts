import type { AchievementKey, AchievementText } from '@/domain/achievements';
import { type Due, getTimeLeft } from '@/domain/assignments/due';
import { InputError } from '@/domain/inputError';
import type { Tables } from '@/domain/schema';
import { en } from '@/locales/en';
import { t } from '@/locales/i18n';

export function describeCountdown(due: Due, now: number): string {
  const { isOverdue, unit, count } = getTimeLeft(due, now);
  if (count === 0) return t(unit === 'day' && !isOverdue ? 'common.today' : 'countdown.now');
  if (isOverdue) return t(`countdown.late.${unit}`, { count });
  return unit === 'day' && count === 1 ? t('common.tomorrow') : t(`countdown.left.${unit}`, { count });
}

export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function describeTables({ subjects, assignments, marks, sessions }: Tables): string {
  const counts: string[] = [
    t('count.subjects', { count: subjects.length }),
    t('count.assignments', { count: assignments.length }),
    t('count.marks', { count: marks.length }),
  ];
  if (sessions.length > 0) counts.push(t('count.sessions', { count: sessions.length }));
  return counts.join(', ');
}

export function describeAchievement(key: AchievementKey): AchievementText {
  return { title: t(`achievements.${key}.title`), description: t(`achievements.${key}.description`) };
}

export function describeFileError(error: unknown): string {
  return error instanceof InputError
    ? t(`fileError.${error.code}`, { detail: error.detail, context: error.variant })
    : t('fileError.unreadable');
}

function isValidationKey(message: string): message is keyof typeof en.validation {
  return message in en.validation;
}

/** Translates a message from a zod schema. */
export function describeValidationError(message: string | undefined): string | undefined {
  if (message === undefined) return undefined;
  return t(`validation.${isValidationKey(message) ? message : 'invalid'}`);
}

export function describeRefusedChange(error: unknown): string {
  if (!(error instanceof InputError)) return t('notice.refused');
  // An undo can remove the subject that an open form refers to.
  const lacksSubject = error.code === 'missingReference' && error.variant === 'subjects';
  const messageKey = lacksSubject ? 'subjectRequired' : error.variant;
  const reason = messageKey && isValidationKey(messageKey) ? t(`validation.${messageKey}`) : '';
  return `${t('notice.refused')} ${reason}`.trim();
}
