import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AssignmentDraft } from '@/domain/assignments/draft';
import { upsertRows } from '@/domain/tables';
import { useServices } from '@/hooks/usePlanner';
import { describeValidationError } from '@/locales/descriptions';

import { IconButton } from '../ui/Button';
import { Checkbox } from '../ui/Checkbox';
import { Chip, ChipGroup } from '../ui/Chip';
import { Field, FieldError } from '../ui/Field';
import { TextInput } from '../ui/TextInput';
import { useDraftField } from './useDraftField';

export function StepsField(): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const [steps, setSteps] = useDraftField('steps');
  const { errors } = useFormState<AssignmentDraft>({ name: 'steps' });

  function addStep(): void {
    setSteps([...steps, { id: system.createId(), title: '', done: false }]);
  }

  return (
    <Field label={t('steps.title')}>
      {steps.map((step, index) => {
        const label = t('steps.label', { number: index + 1 });
        const error = describeValidationError(errors.steps?.[index]?.title?.message);
        const addsStepOnSubmit = index === steps.length - 1 && step.title !== '';
        return (
          <View key={step.id} className="gap-1 pb-1">
            <View className="-ml-3 flex-row items-center">
              <Checkbox
                label={t('assignments.tick', { title: step.title || label })}
                isChecked={step.done}
                onPress={() => setSteps(upsertRows(steps, [{ ...step, done: !step.done }]))}
              />
              <TextInput
                label={label}
                autoFocus={step.title === ''}
                value={step.title}
                hasError={error !== undefined}
                onChangeText={(title) => setSteps(upsertRows(steps, [{ ...step, title }]))}
                onSubmitEditing={addsStepOnSubmit ? addStep : undefined}
                blurOnSubmit={!addsStepOnSubmit}
                className="mr-2 flex-1"
              />
              <IconButton
                icon="close"
                label={t('common.remove', { name: label })}
                onPress={() => setSteps(steps.filter(({ id }) => id !== step.id))}
              />
            </View>
            {error !== undefined && <FieldError message={error} />}
          </View>
        );
      })}
      <ChipGroup>
        <Chip icon="add" text={t('steps.add')} onPress={addStep} />
      </ChipGroup>
    </Field>
  );
}
