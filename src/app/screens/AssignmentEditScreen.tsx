import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AssignmentDetails, AssignmentFields } from '@/components/assignmentForm/AssignmentFields';
import { DeleteAssignmentButton } from '@/components/assignmentForm/DeleteAssignmentButton';
import { useAssignmentForm } from '@/components/assignmentForm/useAssignmentForm';
import { Dialog } from '@/components/ui/Dialog';
import { FormScreen } from '@/components/ui/FormScreen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { type AssignmentDraft, getDraftChanges, toDraft } from '@/domain/assignments/draft';
import { SERIES_SCOPES, type SeriesScope } from '@/domain/assignments/series';
import { needsScope } from '@/domain/assignments/seriesEditing';
import { findById } from '@/domain/tables';
import { useFormExit } from '@/hooks/useFormExit';
import { usePlanner, usePlannerState } from '@/hooks/usePlanner';

import type { ScreenProps } from '../navigation/routes';

interface SubmitOptions {
  togglesStatus?: boolean;
  /** Replaces going back. */
  closeScreen?: () => void;
}

interface Submission extends SubmitOptions {
  changes: Partial<AssignmentDraft>;
}

export function AssignmentEditScreen({
  navigation,
  route: { params },
}: ScreenProps<'AssignmentEdit'>): ReactNode {
  const { t } = useTranslation();
  const { store, actions } = usePlanner();
  const original = usePlannerState((state) => findById(state.tables.assignments, params.assignmentId));
  const form = useAssignmentForm(original, params);
  const exit = useFormExit(form.formState.isDirty);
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
      title={t(params.assignmentId ? 'assignmentForm.editTitle' : 'assignmentForm.newTitle')}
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
      <AssignmentFields original={original} isNew={!params.assignmentId} />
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
}
