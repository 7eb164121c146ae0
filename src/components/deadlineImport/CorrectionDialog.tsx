import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import type { Correction, ReviewItem } from '@/domain/deadlineImport/review';
import { assignmentSchema } from '@/domain/schema';
import { collapseWhitespace } from '@/domain/text';
import { describeValidationError } from '@/locales/descriptions';

import { DateShortcutChips } from '../assignmentForm/DateShortcutChips';
import { DueButtons } from '../assignmentForm/DueButtons';
import { SubjectField } from '../subjects/SubjectField';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/Chip';
import { Dialog } from '../ui/Dialog';
import { Field } from '../ui/Field';
import { FormTextField } from '../ui/FormTextField';
import { Text } from '../ui/Text';

// An empty `subjectId` stands for the group's new subject.
const correctionSchema = assignmentSchema
  .pick({ title: true, dueDate: true, dueTime: true })
  .extend({ subjectId: z.string() });

interface CorrectionDialogProps {
  item: ReviewItem;
  onSave: (correction: Correction) => void;
  onClose: () => void;
}

function CorrectionForm({ item, onSave, onClose }: CorrectionDialogProps): ReactNode {
  const { t } = useTranslation();
  const { due } = item;
  const initialSubjectId = item.subjectId ?? '';
  const form = useForm({
    resolver: zodResolver(correctionSchema),
    defaultValues: {
      title: item.title,
      dueDate: due.dueDate,
      dueTime: due.dueTime,
      subjectId: initialSubjectId,
    },
  });
  const date = useController({ control: form.control, name: 'dueDate' });
  const time = useController({ control: form.control, name: 'dueTime' });
  const chosenSubjectId = useWatch({ control: form.control, name: 'subjectId' });

  const submitForm = form.handleSubmit(({ title, dueDate, dueTime, subjectId }) => {
    onClose();
    onSave({
      title: collapseWhitespace(title),
      // An unchanged deadline keeps its instant, and an unchanged subject keeps following its group.
      due: dueDate === due.dueDate && dueTime === due.dueTime ? due : { dueDate, dueTime },
      subjectId: subjectId === initialSubjectId ? item.correction?.subjectId : subjectId,
    });
  });

  return (
    <FormProvider {...form}>
      <FormTextField name="title" label={t('common.title')} />
      <Field label={t('assignmentForm.due')} error={describeValidationError(date.fieldState.error?.message)}>
        <DueButtons
          dueDate={date.field.value}
          dueTime={time.field.value}
          onChangeDate={date.field.onChange}
          onChangeTime={time.field.onChange}
        />
        <ChipGroup role="radiogroup" aria-label={t('assignmentForm.due')}>
          <DateShortcutChips
            subjectId={chosenSubjectId}
            value={date.field.value}
            onChange={date.field.onChange}
          />
        </ChipGroup>
      </Field>
      <SubjectField />
      {item.subjectId === null && (
        <Text variant="detail" tone="muted">
          {t('importReview.keepsGroupSubject')}
        </Text>
      )}
      <Button label={t('common.save')} onPress={() => submitForm()} />
    </FormProvider>
  );
}

/** Corrects the title, date or subject of a deadline before it is added. */
export function CorrectionDialog(props: CorrectionDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={t('importReview.editTitle')} onClose={props.onClose}>
      <CorrectionForm {...props} />
    </Dialog>
  );
}
