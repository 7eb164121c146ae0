import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useActions } from '@/hooks/usePlanner';
import { useSubjects } from '@/hooks/useSubjects';

import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Dialog } from '../ui/Dialog';
import { FormTextField } from '../ui/FormTextField';
import { ColorField } from './ColorField';
import { SubjectRadioChips } from './SubjectRadioChips';
import { useSubjectForm } from './useSubjectForm';

function NewSubjectForm({ onCreated }: { onCreated: (subjectId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { addSubject } = useActions();
  const form = useSubjectForm();
  const submitForm = form.handleSubmit((draft) => {
    const subjectId = addSubject(draft);
    if (subjectId) onCreated(subjectId);
  });

  return (
    <FormProvider {...form}>
      <FormTextField autoFocus name="name" label={t('subjects.name')} onSubmitEditing={() => submitForm()} />
      <ColorField />
      <Button label={t('subjects.add')} onPress={() => submitForm()} />
    </FormProvider>
  );
}

/** A chip for each subject that takes new work, and one that creates a subject without leaving the screen. */
export function SubjectChips({
  value,
  onChange,
}: {
  value?: string;
  onChange: (subjectId: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const subjects = useSubjects().filter(({ id, archived }) => !archived || id === value);
  const [isCreating, setIsCreating] = useState(false);

  function selectCreatedSubject(subjectId: string): void {
    setIsCreating(false);
    onChange(subjectId);
  }

  return (
    <>
      <SubjectRadioChips subjects={subjects} value={value} onChange={onChange} />
      <Chip icon="add" text={t('subjects.new')} onPress={() => setIsCreating(true)} />
      {isCreating && (
        <Dialog title={t('subjects.new')} onClose={() => setIsCreating(false)}>
          <NewSubjectForm onCreated={selectCreatedSubject} />
        </Dialog>
      )}
    </>
  );
}
