import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { isOccurrence } from '@/domain/assignments/series';
import type { Assignment } from '@/domain/schema';
import { t } from '@/locales/i18n';

import { FormTextField } from '../ui/FormTextField';
import { LinkedMarkRow, PriorityRow, RemindersRow, TypeRow } from './DetailRows';
import { DueFields } from './DueFields';
import { DraftRepeatRow } from './repeat/DraftRepeatRow';
import { SeriesRepeatRow } from './repeat/SeriesRepeatRow';
import { StatusLine } from './StatusLine';
import { StepsField } from './steps/StepsField';
import { SubjectSelect } from './SubjectSelect';
import { TitleField } from './TitleField';

interface AssignmentFieldsProps {
  /** Undefined for a new assignment, and for one that was deleted while the form was open. */
  original: Assignment | undefined;
  isNew: boolean;
}

/** Memoised, because the editor renders again when `isDirty` changes. */
export const AssignmentFields = memo(function AssignmentFields({
  original,
  isNew,
}: AssignmentFieldsProps): ReactNode {
  return (
    <>
      {!isNew && original?.status !== 'open' && <StatusLine assignment={original} />}
      <View className="rounded-sheet border border-accentInk px-4 py-2">
        <TitleField autoFocus={isNew} />
        <SubjectSelect />
        <DueFields />
      </View>
      <FormTextField
        multiline
        name="notes"
        label={t('assignmentForm.notes')}
        placeholder={t('assignmentForm.notesPlaceholder')}
      />
      <StepsField original={original} />
    </>
  );
});

/** Memoised for the same reason as `AssignmentFields`. */
export const AssignmentDetails = memo(function AssignmentDetails({
  original,
}: Pick<AssignmentFieldsProps, 'original'>): ReactNode {
  return (
    <View>
      {original && <LinkedMarkRow assignmentId={original.id} />}
      <RemindersRow original={original} />
      <TypeRow />
      <PriorityRow />
      {original && isOccurrence(original) ? <SeriesRepeatRow occurrence={original} /> : <DraftRepeatRow />}
    </View>
  );
});
