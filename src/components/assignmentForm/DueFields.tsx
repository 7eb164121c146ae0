import type { ReactNode } from 'react';

import { alignRepeat } from '@/domain/assignments/recurrence';
import { t } from '@/locales/i18n';

import { ChipGroup } from '../ui/Chip';
import { DateShortcutChips } from './DateShortcutChips';
import { DueButtons } from './DueButtons';
import { useDraftField } from './useDraftField';

export function DueFields(): ReactNode {
  const [subjectId] = useDraftField('subjectId');
  const [dueDate, setDueDate] = useDraftField('dueDate');
  const [dueTime, setDueTime] = useDraftField('dueTime');
  const [repeat, setRepeat] = useDraftField('repeat');

  function changeDueDate(date: string): void {
    setDueDate(date);
    if (repeat) setRepeat(alignRepeat(repeat, date));
  }

  return (
    <>
      <DueButtons
        isBorderless
        dueDate={dueDate}
        dueTime={dueTime}
        onChangeDate={changeDueDate}
        onChangeTime={setDueTime}
      />
      <ChipGroup role="radiogroup" aria-label={t('assignmentForm.due')}>
        <DateShortcutChips subjectId={subjectId} value={dueDate} onChange={changeDueDate} />
      </ChipGroup>
    </>
  );
}
