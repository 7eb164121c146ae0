import type { Subject } from '@/domain/schema';
import { t } from '@/locales/i18n';

export function describeArchiveLabel({ termLabel }: Pick<Subject, 'termLabel'>): string {
  return termLabel ?? t('subjects.archivedLabel');
}

/** The name to show or speak. An archived subject can share its name with others, so it carries a label. */
export function describeSubject(subject: Pick<Subject, 'name' | 'archived' | 'termLabel'>): string {
  const { name, archived } = subject;
  return archived ? t('subjects.labelledName', { name, label: describeArchiveLabel(subject) }) : name;
}
