import type { ReactNode } from 'react';
import { type FieldValues, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from './Button';
import { useKitDependencies } from './KitContext';

/** Validates the surrounding form, and passes its values to `onSubmit`. */
export function SubmitButton<Output>({
  onSubmit,
  ...props
}: Omit<ButtonProps, 'onPress'> & { onSubmit: (values: Output) => void }): ReactNode {
  const { t } = useTranslation();
  const { showNotice } = useKitDependencies();
  const form = useFormContext<FieldValues, unknown, Output>();
  // The invalid field may be scrolled out of view.
  const submitForm = form.handleSubmit(onSubmit, () => showNotice(t('form.invalid')));
  return <Button {...props} onPress={() => submitForm()} />;
}
