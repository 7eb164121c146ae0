import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import type { AssignmentDraft } from '@/domain/assignments/draft';
import { describeSubject } from '@/formatting/describeSubject';
import { describeValidationError } from '@/formatting/descriptions';
import { useSubject } from '@/hooks/useSubjects';
import { t } from '@/locales/i18n';

import { SubjectChips } from '../subjects/SubjectChips';
import { ChipGroup } from '../ui/Chip';
import { FieldError } from '../ui/Field';
import { SelectButton } from '../ui/SelectButton';
import { Sheet } from '../ui/Sheet';

/** One line however many subjects there are. The choices open in a sheet. */
export function SubjectSelect(): ReactNode {
  const { field, fieldState } = useController<AssignmentDraft, 'subjectId'>({ name: 'subjectId' });
  const subject = useSubject(field.value);
  const [isOpen, setIsOpen] = useState(false);
  const label = t('common.subject');
  const valueText = subject ? describeSubject(subject) : t('assignmentForm.chooseSubject');
  const error = describeValidationError(fieldState.error?.message);

  function selectSubject(subjectId: string): void {
    setIsOpen(false);
    field.onChange(subjectId);
  }

  return (
    <>
      <SelectButton
        isBorderless
        icon="book-outline"
        dotColor={subject?.color}
        label={label}
        valueText={valueText}
        onPress={() => setIsOpen(true)}
      />
      {error !== undefined && <FieldError message={error} />}
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <ChipGroup role="radiogroup" aria-label={label}>
            <SubjectChips value={field.value} onChange={selectSubject} />
          </ChipGroup>
        </Sheet>
      )}
    </>
  );
}
