import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { type AssignmentDraft, getDraftChanges, toDraft } from '@/domain/assignments/draft';
import { SERIES_SCOPES, type SeriesScope } from '@/domain/assignments/series';
import { needsScope } from '@/domain/assignments/seriesEditing';
import type { Assignment } from '@/domain/schema';
import { useFormExit } from '@/hooks/useFormExit';
import { usePlanner } from '@/hooks/usePlanner';
import { t } from '@/locales/i18n';

import { Dialog } from '../ui/Dialog';
import { FormScreen } from '../ui/FormScreen';
import { SubmitButton } from '../ui/SubmitButton';
import { AssignmentDetails, AssignmentFields } from './AssignmentFields';
import { DeleteAssignmentButton } from './DeleteAssignmentButton';

interface SubmitOptions {
  togglesStatus?: boolean;
  /** Replaces going back. */
  closeScreen?: () => void;
}

interface Submission extends SubmitOptions {
  changes: Partial<AssignmentDraft>;
}

interface AssignmentEditorProps {
  form: UseFormReturn<AssignmentDraft, unknown, AssignmentDraft>;
  isDirty: boolean;
  original: Assignment | undefined;
  isNew: boolean;
}

/** Memoised, because `useForm` renders its caller again after mounting. */
export const AssignmentEditor = memo(function AssignmentEditor({
  form,
  isDirty,
  original,
  isNew,
}: AssignmentEditorProps): ReactNode {
  const navigation = useNavigation();
  const { store, actions } = usePlanner();
  const exit = useFormExit(isDirty);
  const [pendingSubmission, setPendingSubmission] = useState<Submission | null>(null);
  const isOpen = original?.status === 'open';

  function commitEdit(
    id: string,
    { changes, togglesStatus, closeScreen }: Submission,
    scope: SeriesScope,
  ): void {
    const update = togglesStatus ? actions.updateAndToggleCompleted : actions.updateAssignment;
    exit.commitAndClose(() => update(id, changes, scope), closeScreen);
  }

  function submitDraft(draft: AssignmentDraft, options: SubmitOptions = {}): void {
    if (!original) return exit.commitAndClose(() => actions.addAssignment(draft));
    const submission = { changes: getDraftChanges(toDraft(original), draft), ...options };
    if (needsScope(store.getState().tables.assignments, original, submission.changes))
      setPendingSubmission(submission);
    else commitEdit(original.id, submission, 'single');
  }

  function submitAndOpenTimer(draft: AssignmentDraft): void {
    const { subjectId } = draft;
    submitDraft(draft, {
      closeScreen: () =>
        navigation.navigate('Tabs', { screen: 'Focus', params: { subjectId } }, { pop: true }),
    });
  }

  return (
    <FormScreen
      title={t(isNew ? 'assignmentForm.newTitle' : 'assignmentForm.editTitle')}
      form={form}
      exit={exit}
      onSave={(draft) => submitDraft(draft)}
      secondaryButton={
        original && (
          <SubmitButton
            variant="secondary"
            label={t(isOpen ? 'assignmentForm.markDone' : 'assignmentForm.reopen')}
            icon={isOpen ? 'checkmark' : 'arrow-undo-outline'}
            className="shrink grow"
            onSubmit={(draft: AssignmentDraft) => submitDraft(draft, { togglesStatus: true })}
          />
        )
      }
    >
      <AssignmentFields original={original} isNew={isNew} />
      {isOpen && (
        <SubmitButton
          variant="secondary"
          icon="timer-outline"
          label={t('assignmentForm.startFocus')}
          onSubmit={submitAndOpenTimer}
        />
      )}
      <AssignmentDetails original={original} />
      {original && (
        <DeleteAssignmentButton
          assignment={original}
          onDelete={(scope) => exit.commitAndClose(() => actions.deleteAssignment(original.id, scope))}
        />
      )}
      {original && pendingSubmission && (
        <Dialog
          title={t('series.editQuestion')}
          message={t('series.editHint')}
          actions={SERIES_SCOPES.map((scope) => ({
            label: t(`series.scope.${scope}`),
            onPress: () => commitEdit(original.id, pendingSubmission, scope),
          }))}
          onClose={() => setPendingSubmission(null)}
        />
      )}
    </FormScreen>
  );
});
