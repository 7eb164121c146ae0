import { type ReactNode, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormExit } from '@/hooks/useFormExit';
import { useActions } from '@/hooks/usePlanner';
import { useSubject } from '@/hooks/useSubjects';

import { Button } from '../ui/Button';
import { FormScreen } from '../ui/FormScreen';
import { FormTextField } from '../ui/FormTextField';
import { SwitchRow } from '../ui/SwitchRow';
import { DeleteSubjectDialog } from './DeleteSubjectDialog';
import { SubjectDraftFields } from './SubjectDraftFields';
import { useSubjectForm } from './useSubjectForm';

export function EditSubjectForm({ subjectId }: { subjectId: string }): ReactNode {
  const { t } = useTranslation();
  const { updateSubject, deleteSubject } = useActions();
  const subject = useSubject(subjectId);
  const form = useSubjectForm({ subject });
  const exit = useFormExit(form.formState.isDirty);
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <FormScreen
      title={t('subjects.edit')}
      form={form}
      exit={exit}
      onSave={(draft) => exit.commitAndClose(() => updateSubject(subjectId, draft))}
    >
      <SubjectDraftFields />
      <Controller
        control={form.control}
        name="archived"
        render={({ field }) => (
          <>
            <SwitchRow
              label={t('subjects.archived')}
              detail={t('subjects.archivedHint')}
              value={field.value}
              onChange={field.onChange}
            />
            {field.value && <FormTextField name="termLabel" label={t('subjects.termLabel')} />}
          </>
        )}
      />
      <Button
        variant="plainDanger"
        icon="trash-outline"
        label={t('subjects.delete')}
        onPress={() => setIsDeleting(true)}
      />
      {subject && isDeleting && (
        <DeleteSubjectDialog
          subject={subject}
          onDelete={(targetId) => exit.commitAndClose(() => deleteSubject(subjectId, targetId))}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormScreen>
  );
}
