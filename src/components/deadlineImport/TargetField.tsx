import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { GroupTarget } from '@/domain/deadlineImport/groups';
import { useActiveSubjects } from '@/hooks/useSubjects';

import { SubjectRadioChips } from '../subjects/SubjectRadioChips';
import { Chip, ChipGroup } from '../ui/Chip';
import { Field } from '../ui/Field';
import { FormTextField } from '../ui/FormTextField';

/**
 * The `target` field of the surrounding form. A new subject is only named here, and the import creates it.
 * `newSubjectNames` are those that the review already has.
 */
export function TargetField({ newSubjectNames }: { newSubjectNames: string[] }): ReactNode {
  const { t } = useTranslation();
  const subjects = useActiveSubjects();
  const { value: target, onChange } = useController<{ target: GroupTarget }, 'target'>({
    name: 'target',
  }).field;
  const [isNaming, setIsNaming] = useState(target.subjectId === null && target.newName.trim() === '');

  function selectTarget(subjectId: string | null, newName = ''): void {
    setIsNaming(subjectId === null && newName === '');
    onChange({ subjectId, newName });
  }

  return (
    <>
      <Field label={t('common.subject')}>
        <ChipGroup role="radiogroup" aria-label={t('common.subject')}>
          <SubjectRadioChips subjects={subjects} value={target.subjectId} onChange={selectTarget} />
          {newSubjectNames.map((name) => (
            <Chip
              key={name}
              role="radio"
              text={name}
              isSelected={!isNaming && target.subjectId === null && target.newName === name}
              onPress={() => selectTarget(null, name)}
            />
          ))}
          <Chip
            role="radio"
            icon="add"
            text={t('subjects.new')}
            isSelected={isNaming}
            onPress={() => selectTarget(null)}
          />
        </ChipGroup>
      </Field>
      {isNaming && <FormTextField autoFocus name="target.newName" label={t('subjects.name')} />}
    </>
  );
}
