import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TIMER_PRESETS, timerLengthsFormSchema } from '@/domain/focus/sessions';
import type { TimerLengths } from '@/domain/schema';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { FormTextField } from '../ui/FormTextField';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface LengthPickerProps {
  lengths: TimerLengths;
  onChange: (lengths: TimerLengths) => void;
}

function formatLengths({ focusMinutes, breakMinutes }: TimerLengths): string {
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

function LengthOption({
  label,
  isSelected,
  onPress,
}: {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const outlineClass = isSelected ? 'border-onAccent' : 'border-glassOutline';
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={`justify-center rounded-full border bg-glass px-5 ${outlineClass}`}
    >
      <Text variant="detail" weight={isSelected ? 'bold' : 'regular'} tone="onAccent">
        {label}
      </Text>
    </Touchable>
  );
}

export function LengthPicker({ lengths, onChange }: LengthPickerProps): ReactNode {
  const { t } = useTranslation();
  const [isCustomizing, setIsCustomizing] = useState(false);
  const selectedPreset = TIMER_PRESETS.find((preset) => formatLengths(preset) === formatLengths(lengths));

  function applyCustomLengths(customLengths: TimerLengths): void {
    setIsCustomizing(false);
    onChange(customLengths);
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('focus.lengths')}
      className="flex-row flex-wrap justify-center gap-2"
    >
      {TIMER_PRESETS.map((preset) => (
        <LengthOption
          key={preset.focusMinutes}
          label={formatLengths(preset)}
          isSelected={preset === selectedPreset}
          onPress={() => onChange(preset)}
        />
      ))}
      <LengthOption
        label={t('focus.custom')}
        isSelected={!selectedPreset}
        onPress={() => setIsCustomizing(true)}
      />
      {isCustomizing && (
        <Dialog title={t('focus.lengths')} onClose={() => setIsCustomizing(false)}>
          <CustomLengthsForm lengths={lengths} onChange={applyCustomLengths} />
        </Dialog>
      )}
    </View>
  );
}
