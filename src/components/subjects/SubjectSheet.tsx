import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveSubjects } from '@/hooks/useSubjects';

import { ActionSheet, type SheetAction } from '../ui/ActionSheet';

interface SubjectSheetProps {
  /** The first choice, which selects null. */
  nullChoice: Pick<SheetAction, 'label' | 'icon'>;
  onSelect: (subjectId: string | null) => void;
  onClose: () => void;
}

export function SubjectSheet({ nullChoice, onSelect, onClose }: SubjectSheetProps): ReactNode {
  const { t } = useTranslation();
  const subjectChoices = useActiveSubjects().map(({ id, name, color }): SheetAction => ({
    label: name,
    dotColor: color,
    onPress: () => onSelect(id),
  }));
  const choices: SheetAction[] = [{ ...nullChoice, onPress: () => onSelect(null) }, ...subjectChoices];
  return <ActionSheet title={t('common.subject')} actions={choices} onClose={onClose} />;
}
