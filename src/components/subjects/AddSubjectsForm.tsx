import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toggleItem } from '@/domain/collections';
import { type SubjectDraft } from '@/domain/subjects';
import { useFormExit } from '@/hooks/useFormExit';
import { usePlanner } from '@/hooks/usePlanner';
import { useActiveSubjects } from '@/hooks/useSubjects';

import { FormScreen } from '../ui/FormScreen';
import { SubmitButton } from '../ui/SubmitButton';
import { Text } from '../ui/Text';
import { CommonSubjectChips } from './CommonSubjectChips';
import { SubjectDraftFields } from './SubjectDraftFields';
import { toFormValues, useSubjectForm } from './useSubjectForm';

/** Adds typed subjects one after another. A student who has none can also tick common ones. */
export function AddSubjectsForm(): ReactNode {
  const { t } = useTranslation();
  const { actions, store } = usePlanner();
  const activeSubjects = useActiveSubjects();
  const [initialSubjects] = useState(activeSubjects);
  const [tickedNames, setTickedNames] = useState<string[]>([]);
  const addedSubjects = activeSubjects.filter((subject) => !initialSubjects.includes(subject));
  const isFirstSetup = initialSubjects.length === 0;
  const form = useSubjectForm({ isNameOptional: tickedNames.length + addedSubjects.length > 0 });
  const exit = useFormExit(form.formState.isDirty || tickedNames.length > 0);

  function saveAndReset(draft: SubjectDraft): void {
    if (!actions.addSubjects(tickedNames, draft)) return;
    setTickedNames([]);
    form.setFocus('name');
    form.reset(toFormValues(store.getState().tables.subjects), { keepFieldsRef: true });
  }

  return (
    <FormScreen
      title={t(isFirstSetup ? 'subjects.firstTitle' : 'subjects.new')}
      form={form}
      exit={exit}
      onSave={(draft) => exit.commitAndClose(() => actions.addSubjects(tickedNames, draft))}
      secondaryButton={
        <SubmitButton
          variant="secondary"
          label={t('subjects.saveAndAdd')}
          className="shrink !px-3"
          onSubmit={saveAndReset}
        />
      }
    >
      {isFirstSetup && (
        <>
          <CommonSubjectChips
            tickedNames={tickedNames}
            onToggle={(name) => setTickedNames((names) => toggleItem(names, name))}
          />
          <Text role="heading" variant="heading" className="-mb-2">
            {t('subjects.addOwn')}
          </Text>
        </>
      )}
      {addedSubjects.length > 0 && (
        <Text variant="detail" tone="success">
          {t('subjects.addedSoFar', { names: addedSubjects.map(({ name }) => name).join(', ') })}
        </Text>
      )}
      <SubjectDraftFields autoFocus={!isFirstSetup} />
    </FormScreen>
  );
}
