import type { ReactNode } from 'react';
import { type FieldValues, useFormContext } from 'react-hook-form';

import { t } from '@/locales/i18n';

import { Button, type ButtonProps } from './Button';
import { useKitDependencies } from './KitContext';

/** Validates the surrounding form, and passes its values to `onSubmit`. */
export function SubmitButton<Output>({
  onSubmit,
  ...props
}: Omit<ButtonProps, 'onPress'> & { onSubmit: (values: Output) => void }): ReactNode {
  const { showNotice, dismissNotice } = useKitDependencies();
  const form = useFormContext<FieldValues, unknown, Output>();

  function submitValues(values: Output): void {
    // The notice of an earlier invalid submit may still be visible.
    dismissNotice();
    onSubmit(values);
  }

  // The invalid field may be scrolled out of view.
  const submitForm = form.handleSubmit(submitValues, () => showNotice(t('form.invalid')));
  return <Button {...props} onPress={() => submitForm()} />;
}
