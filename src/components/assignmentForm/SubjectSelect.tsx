import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AssignmentDraft } from '@/domain/assignments/draft';
import { useSubject } from '@/hooks/useSubjects';
import { describeSubject } from '@/locales/describeSubject';
import { describeValidationError } from '@/locales/descriptions';

import { SubjectChips } from '../subjects/SubjectChips';
import { ChipGroup } from '../ui/Chip';
import { ColorDot } from '../ui/ColorDot';
import { FieldError } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** One line however many subjects there are. The choices open in a sheet. */
export function SubjectSelect(): ReactNode {
  const { t } = useTranslation();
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
      <Touchable
        label={`${label}: ${valueText}`}
        onPress={() => setIsOpen(true)}
        className={`flex-row items-center gap-2 rounded-field border p-3 ${error ? 'border-danger' : 'border-controlOutline'}`}
      >
        {subject ? (
          <ColorDot color={subject.color} size={18} />
        ) : (
          <Icon name="book-outline" size={20} tone="accentInk" />
        )}
        <Text numberOfLines={2} tone={subject ? 'ink' : 'muted'} className="flex-1">
          {valueText}
        </Text>
        <Icon name="chevron-down" size={18} tone="muted" />
      </Touchable>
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
