import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { Repeat } from '@/domain/assignments/recurrence';
import {
  findRepeatChangeError,
  mergeRepeatChanges,
  planRepeatChange,
  type SeriesAnchor,
  toRepeat,
} from '@/domain/assignments/repeatChange';
import { isJsonEqual } from '@/domain/collections';
import { toDateString } from '@/domain/dates';
import { describeLostOverrides, describeRepeat, describeRepeatPlan } from '@/formatting/repeatDescriptions';
import { useNow } from '@/hooks/useClock';
import { useActions, useFormatter } from '@/hooks/usePlanner';
import { t } from '@/locales/i18n';

import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { FieldError } from '../../ui/Field';
import { Sheet } from '../../ui/Sheet';
import { OverrideWarning } from './OverrideWarning';
import { RepeatFields } from './RepeatFields';
import { RepeatPreview } from './RepeatPreview';

export function SeriesRepeatSheet({
  target,
  onClose,
}: {
  target: SeriesAnchor;
  onClose: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const { changeRepeat } = useActions();
  const formatter = useFormatter();
  const now = new Date(useNow());
  const { series, anchor } = target;
  const [changes, setChanges] = useState<Partial<Repeat> | null>({});
  const [isConfirming, setIsConfirming] = useState(false);
  const repeat = changes && mergeRepeatChanges(target, changes);
  const error = repeat && findRepeatChangeError(target, repeat, toDateString(now));
  const isChanged = !isJsonEqual(repeat, toRepeat(series));
  const plan = isChanged && !error ? planRepeatChange(target, repeat, now) : null;
  const removed = plan?.removed ?? [];
  const lostOverrides = describeLostOverrides(removed, series, formatter);
  const warning = <OverrideWarning heading={t('series.lost')} lines={lostOverrides} />;

  function saveRepeat(): void {
    if (!changeRepeat(anchor.id, repeat)) return;
    onClose();
    // With unsaved edits, the form asks before it closes.
    if (removed.some(({ id }) => id === anchor.id)) navigation.goBack();
  }

  return (
    <Sheet
      title={t('series.repeat')}
      footer={
        <Button
          variant={removed.length > 0 ? 'danger' : 'primary'}
          label={removed.length > 0 ? t('series.saveAndRemove', { count: removed.length }) : t('series.save')}
          disabled={!plan}
          onPress={lostOverrides.length > 0 ? () => setIsConfirming(true) : saveRepeat}
        />
      }
      onClose={onClose}
    >
      <RepeatFields value={repeat} onChange={(change) => setChanges(change && { ...changes, ...change })} />
      {error && <FieldError message={t(`validation.${error}`)} />}
      {!isChanged && (
        <RepeatPreview
          heading={describeRepeat(series, series.startDate, formatter)}
          lines={[t('series.changeHint', { date: formatter.formatDate(anchor.dueDate) })]}
        />
      )}
      {plan && (
        <RepeatPreview
          heading={repeat ? describeRepeat(plan.series, plan.series.startDate, formatter) : t('series.stops')}
          lines={describeRepeatPlan(plan, formatter)}
        >
          {warning}
        </RepeatPreview>
      )}
      {/* On a small screen, the preview's warning can be scrolled out of view. */}
      {isConfirming && (
        <Dialog
          title={t('series.removeQuestion', { count: removed.length })}
          actions={[{ label: t('series.remove'), variant: 'danger', onPress: saveRepeat }]}
          onClose={() => setIsConfirming(false)}
        >
          {warning}
        </Dialog>
      )}
    </Sheet>
  );
}
