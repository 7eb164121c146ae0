import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WORK_OUTCOMES, type WorkGroup, type WorkOutcome } from '@/domain/newTerm';

import { Chip, ChipGroup } from '../ui/Chip';
import { Field } from '../ui/Field';

interface WorkOutcomeFieldProps {
  group: WorkGroup;
  count: number;
  /** How many of the assignments belong to a subject that starts afresh. */
  movableCount: number;
  value: WorkOutcome;
  onChange: (outcome: WorkOutcome) => void;
}

export function WorkOutcomeField({
  group,
  count,
  movableCount,
  value,
  onChange,
}: WorkOutcomeFieldProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`newTerm.workGroup.${group}`, { count });
  const hint =
    value === 'move' && movableCount < count
      ? t('newTerm.partialMoveHint', { count: count - movableCount })
      : t(`newTerm.workOutcome.${value}.hint`);

  return (
    <Field label={label} hint={hint}>
      <ChipGroup role="radiogroup" aria-label={label}>
        {WORK_OUTCOMES.filter((outcome) => outcome !== 'move' || movableCount > 0).map((outcome) => (
          <Chip
            key={outcome}
            role="radio"
            text={t(`newTerm.workOutcome.${outcome}.label`)}
            isSelected={outcome === value}
            onPress={() => onChange(outcome)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
