import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { NewTermDialog } from '@/components/newTerm/NewTermDialog';
import { SubjectOutcomeField } from '@/components/newTerm/SubjectOutcomeField';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { createNewTermSchema, type NewTermDraft, SUBJECT_OUTCOMES } from '@/domain/newTerm';
import { listActiveSubjects } from '@/domain/subjects';
import { suggestTermLabel } from '@/domain/termLabels';
import { useFormExit } from '@/hooks/useFormExit';
import { usePlanner } from '@/hooks/usePlanner';
import { useSubjects } from '@/hooks/useSubjects';

export function NewTermScreen(): ReactNode {
  const { t } = useTranslation();
  const { actions, store } = usePlanner();
  const subjects = useSubjects();
  const [defaultValues] = useState((): NewTermDraft => {
    const { tables, now } = store.getState();
    return {
      termLabel: suggestTermLabel(tables, now, (period, number) =>
        t('newTerm.numberedLabel', { period, number }),
      ),
      choices: listActiveSubjects(subjects).map(({ id }) => ({ subjectId: id, outcome: 'restart' })),
    };
  });
  const form = useForm({ resolver: zodResolver(createNewTermSchema(subjects)), defaultValues });
  const exit = useFormExit(form.formState.isDirty);
  const [pendingDraft, setPendingDraft] = useState<NewTermDraft | null>(null);

  function reviewDraft(draft: NewTermDraft): void {
    Keyboard.dismiss();
    if (draft.choices.every(({ outcome }) => outcome === 'continue'))
      actions.showNotice(t('newTerm.nothingEnds'));
    else setPendingDraft(draft);
  }

  return (
    <FormScreen
      title={t('newTerm.title')}
      form={form}
      exit={exit}
      saveLabel={t('newTerm.next')}
      onSave={reviewDraft}
    >
      <View className="gap-1">
        {SUBJECT_OUTCOMES.map((outcome) => (
          <Text key={outcome} variant="detail" tone="muted">
            <Text variant="detail" weight="semibold">
              {t(`newTerm.subjectOutcome.${outcome}.label`)}
            </Text>{' '}
            {t(`newTerm.subjectOutcome.${outcome}.hint`)}
          </Text>
        ))}
      </View>
      <FormTextField name="termLabel" label={t('newTerm.label')} />
      {defaultValues.choices.map(({ subjectId }, index) => (
        <SubjectOutcomeField key={subjectId} subjectId={subjectId} index={index} />
      ))}
      {pendingDraft && (
        <NewTermDialog
          draft={pendingDraft}
          onConfirm={(workOutcomes) =>
            exit.commitAndClose(() => actions.startNewTerm(pendingDraft, workOutcomes))
          }
          onClose={() => setPendingDraft(null)}
        />
      )}
    </FormScreen>
  );
}
