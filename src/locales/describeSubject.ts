import type { Subject } from '@/domain/schema';

import { t } from './i18n';

/** The name to show or speak. An archived subject can share its name with others, so it carries a label. */
export function describeSubject({
  name,
  archived,
  termLabel,
}: Pick<Subject, 'name' | 'archived' | 'termLabel'>): string {
  return archived
    ? t('subjects.labelledName', { name, label: termLabel ?? t('subjects.archivedLabel') })
    : name;
}
