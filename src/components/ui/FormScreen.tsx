import type { ReactNode } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FormExit } from '@/hooks/useFormExit';
import { useActions } from '@/hooks/usePlanner';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Screen } from './Screen';

interface FormScreenProps<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  exit: FormExit;
  onSave: (values: Output) => void;
  children: ReactNode;
}

/** A screen with a Save button, and a check before unsaved changes are dropped. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  form,
  exit,
  onSave,
  children,
}: FormScreenProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const { showNotice } = useActions();
  // The invalid field may be scrolled out of view.
  const submitForm = form.handleSubmit(onSave, () => showNotice(t('form.invalid')));

  return (
    <FormProvider {...form}>
      <Screen title={title} footer={<Button label={t('common.save')} onPress={() => submitForm()} />}>
        {children}
      </Screen>
      {exit.isConfirmingDiscard && (
        <Dialog
          title={t('form.discardTitle')}
          message={t('form.discardMessage')}
          actions={[{ label: t('form.discard'), variant: 'danger', onPress: exit.confirmDiscard }]}
          closeLabel={t('form.keepEditing')}
          onClose={exit.cancelDiscard}
        />
      )}
    </FormProvider>
  );
}
