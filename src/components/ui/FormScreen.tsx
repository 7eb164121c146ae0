import type { ReactNode } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import type { FormExit } from '@/hooks/useFormExit';
import { t } from '@/locales/i18n';

import { DiscardDialog } from './DiscardDialog';
import { Screen } from './Screen';
import { SubmitButton } from './SubmitButton';

interface FormScreenProps<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  exit: FormExit;
  onSave: (values: Output) => void;
  saveLabel?: string;
  /** Sits before the Save button, which takes the remaining width. */
  secondaryButton?: ReactNode;
  children: ReactNode;
}

/** A screen with a Save button, and a check before unsaved changes are dropped. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  form,
  exit,
  onSave,
  saveLabel,
  secondaryButton,
  children,
}: FormScreenProps<Input, Output>): ReactNode {
  const footer = (
    <View className="flex-row gap-2">
      {secondaryButton}
      <SubmitButton label={saveLabel ?? t('common.save')} className="grow" onSubmit={onSave} />
    </View>
  );

  return (
    <FormProvider {...form}>
      <Screen title={title} footer={footer}>
        {children}
      </Screen>
      <DiscardDialog exit={exit} />
    </FormProvider>
  );
}
