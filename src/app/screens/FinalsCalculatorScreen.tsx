import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { FinalsResult } from '@/components/marks/FinalsResult';
import { SubjectSheet } from '@/components/subjects/SubjectSheet';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { SelectButton } from '@/components/ui/SelectButton';
import { roundToTenth } from '@/domain/decimal';
import { calculateFinalsOutcome, finalsFormSchema, type FinalsOutcome } from '@/domain/finals';
import { listSubjectMarks, weightedAverage } from '@/domain/marks';
import { describeSubject } from '@/formatting/describeSubject';
import { useTable } from '@/hooks/usePlanner';
import { useReloadGuard } from '@/hooks/useReloadGuard';
import { useSubject } from '@/hooks/useSubjects';

import type { ScreenProps } from '../navigation/routes';

function toAverageText(average: number | null): string {
  return average === null ? '' : String(roundToTenth(average));
}

export function FinalsCalculatorScreen({ route }: ScreenProps<'FinalsCalculator'>): ReactNode {
  const { t } = useTranslation();
  const marks = useTable('marks');
  const [subjectId, setSubjectId] = useState(route.params.subjectId ?? null);
  const [isChoosingSubject, setIsChoosingSubject] = useState(false);
  const [outcome, setOutcome] = useState<FinalsOutcome | null>(null);
  const subject = useSubject(subjectId);
  const subjectAverage = weightedAverage(listSubjectMarks(marks, subjectId));
  const form = useForm({
    resolver: zodResolver(finalsFormSchema),
    defaultValues: { average: toAverageText(subjectAverage), target: '', finalWeight: '' },
  });
  useReloadGuard();

  const clearOutcome = (): void => setOutcome(null);

  function selectSubject(id: string | null): void {
    setSubjectId(id);
    form.setValue('average', toAverageText(weightedAverage(listSubjectMarks(marks, id))));
    form.clearErrors('average');
    clearOutcome();
  }

  const submitForm = form.handleSubmit((input) => {
    // The field shows the average rounded, but the calculation uses its exact value.
    const isPrefilled = subjectAverage !== null && input.average === roundToTenth(subjectAverage);
    setOutcome(calculateFinalsOutcome(isPrefilled ? { ...input, average: subjectAverage } : input));
    Keyboard.dismiss();
  });

  const footer = (
    <>
      {outcome && <FinalsResult outcome={outcome} />}
      <Button label={t('finals.calculate')} onPress={() => submitForm()} />
    </>
  );

  return (
    <Screen title={t('finals.title')} footer={footer}>
      <Field label={t('common.subject')}>
        <SelectButton
          icon="library-outline"
          label={t('common.subject')}
          valueText={subject ? describeSubject(subject) : t('common.noSubject')}
          onPress={() => setIsChoosingSubject(true)}
        />
      </Field>
      <FormProvider {...form}>
        <FormTextField
          name="average"
          inputMode="decimal"
          label={t('finals.average')}
          hint={t(subjectAverage === null ? 'finals.typeAverage' : 'finals.prefilled')}
          onChange={clearOutcome}
        />
        <FormTextField name="target" inputMode="decimal" label={t('finals.target')} onChange={clearOutcome} />
        <FormTextField
          name="finalWeight"
          inputMode="decimal"
          label={t('finals.finalWeight')}
          onChange={clearOutcome}
        />
      </FormProvider>
      {isChoosingSubject && (
        <SubjectSheet
          nullChoice={{ label: t('common.noSubject'), icon: 'remove' }}
          onSelect={selectSubject}
          onClose={() => setIsChoosingSubject(false)}
        />
      )}
    </Screen>
  );
}
