import { type ReactNode, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ColorField } from '@/components/subjects/ColorField';
import { DeleteSubjectDialog } from '@/components/subjects/DeleteSubjectDialog';
import { useSubjectForm } from '@/components/subjects/useSubjectForm';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { SubjectDraft } from '@/domain/subjects';
import { useFormExit } from '@/hooks/useFormExit';
import { useActions } from '@/hooks/usePlanner';
import { useSubject } from '@/hooks/useSubjects';

import type { ScreenProps } from '../navigation/routes';

export function SubjectEditScreen({ route: { params } }: ScreenProps<'SubjectEdit'>): ReactNode {
  const { t } = useTranslation();
  const { addSubject, updateSubject, deleteSubject } = useActions();
  const subject = useSubject(params.subjectId);
  const form = useSubjectForm(subject);
  const exit = useFormExit(form.formState.isDirty);
  const [isDeleting, setIsDeleting] = useState(false);

  function saveDraft(draft: SubjectDraft): void {
    exit.commitAndClose(() => (subject ? updateSubject(subject.id, draft) : addSubject(draft)));
  }

  return (
    <FormScreen
      title={t(params.subjectId ? 'subjects.edit' : 'subjects.new')}
      form={form}
      exit={exit}
      onSave={saveDraft}
    >
      <FormTextField name="name" label={t('subjects.name')} autoFocus={!params.subjectId} />
      <ColorField />
      <FormTextField name="note" label={t('subjects.note')} />
      {subject && (
        <>
          <Controller
            control={form.control}
            name="archived"
            render={({ field }) => (
              <SwitchRow
                label={t('subjects.archived')}
                detail={t('subjects.archivedHint')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <Button
            variant="plainDanger"
            icon="trash-outline"
            label={t('subjects.delete')}
            onPress={() => setIsDeleting(true)}
          />
          {isDeleting && (
            <DeleteSubjectDialog
              subject={subject}
              onDelete={(targetId) => exit.commitAndClose(() => deleteSubject(subject.id, targetId))}
              onClose={() => setIsDeleting(false)}
            />
          )}
        </>
      )}
    </FormScreen>
  );
}
