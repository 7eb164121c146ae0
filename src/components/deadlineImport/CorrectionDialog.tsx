import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { findTargetError } from '@/domain/deadlineImport/groups';
import type { Correction, ReviewItem } from '@/domain/deadlineImport/review';
import { assignmentSchema } from '@/domain/schema';
import { collapseWhitespace } from '@/domain/text';
import { describeValidationError } from '@/formatting/descriptions';

import { DateShortcutChips } from '../assignmentForm/DateShortcutChips';
import { DueButtons } from '../assignmentForm/DueButtons';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/Chip';
import { Dialog } from '../ui/Dialog';
import { Field } from '../ui/Field';
import { FormTextField } from '../ui/FormTextField';
import { TargetField } from './TargetField';

const targetSchema = z
  .object({ subjectId: z.string().nullable(), newName: z.string() })
  .superRefine((target, context) => {
    const message = findTargetError(target);
    if (message) context.addIssue({ code: 'custom', path: ['newName'], message });
  });

const correctionSchema = assignmentSchema
  .pick({ title: true, dueDate: true, dueTime: true })
  .extend({ target: targetSchema });

interface CorrectionDialogProps {
  item: ReviewItem;
  /** The subjects that the import will create. */
  newSubjectNames: string[];
  onSave: (correction: Correction) => void;
  onClose: () => void;
}

function CorrectionForm({ item, newSubjectNames, onSave, onClose }: CorrectionDialogProps): ReactNode {
  const { t } = useTranslation();
  const { due } = item;
  const initialTarget = item.subjectId ? { subjectId: item.subjectId, newName: '' } : item.target;
  const form = useForm({
    resolver: zodResolver(correctionSchema),
    defaultValues: {
      title: item.title,
      dueDate: due.dueDate,
      dueTime: due.dueTime,
      target: initialTarget,
    },
  });
  const date = useController({ control: form.control, name: 'dueDate' });
  const time = useController({ control: form.control, name: 'dueTime' });
  const chosenSubjectId = useWatch({ control: form.control, name: 'target.subjectId' }) ?? '';

  const submitForm = form.handleSubmit(({ title, dueDate, dueTime, target }) => {
    const isSameTarget =
      target.subjectId === initialTarget.subjectId && target.newName === initialTarget.newName;
    onClose();
    onSave({
      title: collapseWhitespace(title),
      // An unchanged deadline keeps its instant, and an unchanged subject keeps following its group.
      due: dueDate === due.dueDate && dueTime === due.dueTime ? due : { dueDate, dueTime },
      target: isSameTarget ? item.correction?.target : target,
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
      <TargetField newSubjectNames={newSubjectNames} />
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
