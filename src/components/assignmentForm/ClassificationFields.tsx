import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ASSIGNMENT_TYPES, PRIORITIES } from '@/domain/schema';

import { Chip, ChipGroup } from '../ui/Chip';
import { Field } from '../ui/Field';
import { SegmentedControl } from '../ui/SegmentedControl';
import { useDraftField } from './useDraftField';

export function ClassificationFields(): ReactNode {
  const { t } = useTranslation();
  const [type, setType] = useDraftField('type');
  const [priority, setPriority] = useDraftField('priority');

  return (
    <>
      <Field label={t('assignmentForm.type')}>
        <ChipGroup role="radiogroup" aria-label={t('assignmentForm.type')}>
          {ASSIGNMENT_TYPES.map((option) => (
            <Chip
              key={option}
              role="radio"
              text={t(`type.${option}`)}
              isSelected={option === type}
              onPress={() => setType(option)}
            />
          ))}
        </ChipGroup>
      </Field>
      <Field label={t('assignmentForm.priority')}>
        <SegmentedControl
          label={t('assignmentForm.priority')}
          options={PRIORITIES}
          value={priority}
          getOptionLabel={(option) => t(`priority.${option}`)}
          onChange={setPriority}
        />
      </Field>
    </>
  );
}
