import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TIMER_PRESETS, timerLengthsFormSchema } from '@/domain/focus/sessions';
import type { TimerLengths } from '@/domain/schema';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { FormTextField } from '../ui/FormTextField';
import { SegmentedControl } from '../ui/SegmentedControl';

const CUSTOM_OPTION = 'custom';

interface LengthPickerProps {
  lengths: TimerLengths;
  onChange: (lengths: TimerLengths) => void;
}

function toOption({ focusMinutes, breakMinutes }: TimerLengths): string {
  return `${focusMinutes}/${breakMinutes}`;
}

function CustomLengthsForm({ lengths, onChange }: LengthPickerProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(timerLengthsFormSchema),
    defaultValues: { focusMinutes: String(lengths.focusMinutes), breakMinutes: String(lengths.breakMinutes) },
  });
  const submitForm = form.handleSubmit((values) => onChange(values));

  return (
    <FormProvider {...form}>
      <FormTextField
        selectTextOnFocus
        name="focusMinutes"
        inputMode="numeric"
        label={t('focus.focusMinutes')}
      />
      <FormTextField
        selectTextOnFocus
        name="breakMinutes"
        inputMode="numeric"
        label={t('focus.breakMinutes')}
      />
      <Button label={t('common.done')} onPress={() => submitForm()} />
    </FormProvider>
  );
}

export function LengthPicker({ lengths, onChange }: LengthPickerProps): ReactNode {
  const { t } = useTranslation();
  const [isCustomizing, setIsCustomizing] = useState(false);
  const presetOptions = TIMER_PRESETS.map(toOption);

  function selectOption(option: string): void {
    const preset = TIMER_PRESETS.find((candidate) => toOption(candidate) === option);
    if (preset) onChange(preset);
    else setIsCustomizing(true);
  }

  function applyCustomLengths(customLengths: TimerLengths): void {
    setIsCustomizing(false);
    onChange(customLengths);
  }

  return (
    <>
      <SegmentedControl
        label={t('focus.lengths')}
        options={[...presetOptions, CUSTOM_OPTION]}
        value={presetOptions.includes(toOption(lengths)) ? toOption(lengths) : CUSTOM_OPTION}
        getOptionLabel={(option) => (option === CUSTOM_OPTION ? t('focus.custom') : option)}
        onChange={selectOption}
      />
      {isCustomizing && (
        <Dialog title={t('focus.lengths')} onClose={() => setIsCustomizing(false)}>
          <CustomLengthsForm lengths={lengths} onChange={applyCustomLengths} />
        </Dialog>
      )}
    </>
  );
}
