import { type ReactNode, useState } from 'react';

import {
  createRepeat,
  findNewRepeatError,
  getFirstRepeatDate,
  listRepeatDates,
  type Repeat,
} from '@/domain/assignments/recurrence';
import { describeNewDates, describeRepeat } from '@/formatting/repeatDescriptions';
import { useFormatter } from '@/hooks/usePlanner';
import { t } from '@/locales/i18n';

import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/Field';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useDraftField } from '../useDraftField';
import { ValueRow } from '../ValueRow';
import { RepeatFields } from './RepeatFields';
import { RepeatPreview } from './RepeatPreview';

interface DraftRepeatSheetProps {
  initialRepeat: Repeat | null;
  dueDate: string;
  onSubmit: (repeat: Repeat | null) => void;
  onClose: () => void;
}

function DraftRepeatSheet({ initialRepeat, dueDate, onSubmit, onClose }: DraftRepeatSheetProps): ReactNode {
  const formatter = useFormatter();
  const [repeat, setRepeat] = useState(initialRepeat);
  const error = repeat && findNewRepeatError(repeat, dueDate);

  function updateRepeat(changes: Partial<Repeat> | null): void {
    setRepeat(changes && { ...(repeat ?? createRepeat('weekly', dueDate)), ...changes });
  }

  return (
    <Sheet
      title={t('series.repeat')}
      footer={<Button label={t('series.apply')} disabled={error !== null} onPress={() => onSubmit(repeat)} />}
      onClose={onClose}
    >
      <RepeatFields value={repeat} onChange={updateRepeat} />
      {error && <FieldError message={t(`validation.${error}`)} />}
      {repeat && !error && (
        <RepeatPreview
          heading={describeRepeat(repeat, dueDate, formatter)}
          lines={[describeNewDates(listRepeatDates(repeat, dueDate), formatter)]}
        />
      )}
    </Sheet>
  );
}

/** The repeat of work that is not in a series yet. It is saved with the form. */
export function DraftRepeatRow(): ReactNode {
  const formatter = useFormatter();
  const [repeat, setRepeat] = useDraftField('repeat');
  const [dueDate, setDueDate] = useDraftField('dueDate');
  const [isOpen, setIsOpen] = useState(false);
  const error = repeat && findNewRepeatError(repeat, dueDate);
  const firstDate = repeat ? getFirstRepeatDate(repeat, dueDate) : dueDate;

  function applyRepeat(newRepeat: Repeat | null): void {
    setIsOpen(false);
    setRepeat(newRepeat);
    if (newRepeat) setDueDate(getFirstRepeatDate(newRepeat, dueDate));
  }

  return (
    <>
      <ValueRow
        icon="repeat"
        label={t('series.repeat')}
        valueText={repeat ? describeRepeat(repeat, dueDate, formatter) : t('frequency.never')}
        onPress={() => setIsOpen(true)}
      />
      {error && <FieldError message={t(`validation.${error}`)} />}
      {firstDate !== dueDate && (
        <Text variant="detail" tone="warning">
          {t('series.firstDate', { date: formatter.formatDate(firstDate) })}
        </Text>
      )}
      {isOpen && (
        <DraftRepeatSheet
          initialRepeat={repeat}
          dueDate={dueDate}
          onSubmit={applyRepeat}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
