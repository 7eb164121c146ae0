import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeValidationError } from '@/formatting/descriptions';

import { ChipGroup } from '../ui/Chip';
import { Field } from '../ui/Field';
import { SubjectChips } from './SubjectChips';

/** The `subjectId` field of the surrounding form. */
export function SubjectField(): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController<{ subjectId: string }>({ name: 'subjectId' });
  return (
    <Field label={t('common.subject')} error={describeValidationError(fieldState.error?.message)}>
      <ChipGroup role="radiogroup" aria-label={t('common.subject')}>
        <SubjectChips value={field.value} onChange={field.onChange} />
      </ChipGroup>
    </Field>
  );
}
