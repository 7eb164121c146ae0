import { type ReactNode, useCallback, useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import type { AssignmentDraft } from '@/domain/assignments/draft';
import { clampStepDates, isUnplannedStep, spreadSteps } from '@/domain/assignments/steps';
import type { Assignment, Step } from '@/domain/schema';
import { findById, updateWhere } from '@/domain/tables';
import { describeValidationError } from '@/formatting/descriptions';
import { useToday } from '@/hooks/useClock';
import { useServices } from '@/hooks/usePlanner';
import { t } from '@/locales/i18n';

import { Chip, ChipGroup } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { useDraftField } from '../useDraftField';
import { StepMenu } from './StepMenu';
import { StepRow } from './StepRow';

export function StepsField({ original }: { original?: Assignment }): ReactNode {
  const { system } = useServices();
  const today = useToday();
  const { getValues } = useFormContext<AssignmentDraft>();
  const { errors } = useFormState<AssignmentDraft>({ name: 'steps' });
  const [draftSteps, setSteps] = useDraftField('steps');
  const [dueDate] = useDraftField('dueDate');
  const [menu, setMenu] = useState<{ stepId: string; isOpen: boolean } | null>(null);
  // The draft keeps its days until it is saved, so trying an earlier deadline loses none.
  const steps = clampStepDates(draftSteps, dueDate);
  const menuStep = findById(steps, menu?.stepId);
  const canSpread = original?.status !== 'completed' && dueDate > today && steps.some(isUnplannedStep);

  const addStep = useCallback(
    () => setSteps([...getValues('steps'), { id: system.createId(), title: '', done: false }]),
    [getValues, setSteps, system],
  );
  const updateStep = useCallback(
    (stepId: string, changes: Partial<Step>) =>
      setSteps(updateWhere(getValues('steps'), ({ id }) => id === stepId, changes)),
    [getValues, setSteps],
  );
  const openMenu = useCallback((stepId: string) => setMenu({ stepId, isOpen: true }), []);

  return (
    <Field label={t('steps.title')}>
      <View>
        {steps.map((step, index) => (
          <StepRow
            key={step.id}
            {...step}
            number={index + 1}
            dueDate={dueDate}
            storedAssignmentId={findById(original?.steps ?? [], step.id) && original?.id}
            error={describeValidationError(errors.steps?.[index]?.title?.message)}
            onChange={updateStep}
            onOpenMenu={openMenu}
            onSubmit={index === steps.length - 1 && step.title !== '' ? addStep : undefined}
          />
        ))}
        <ChipGroup>
          <Chip icon="add" text={t('steps.add')} onPress={addStep} />
          {canSpread && (
            <Chip
              icon="calendar-outline"
              text={t('steps.spread')}
              onPress={() => setSteps(spreadSteps(steps, today, dueDate))}
            />
          )}
        </ChipGroup>
      </View>
      {menu && menuStep && (
        <StepMenu
          step={menuStep}
          dueDate={dueDate}
          isOpen={menu.isOpen}
          onDateChange={(date) => updateStep(menuStep.id, { date })}
          onRemove={() => setSteps(draftSteps.filter(({ id }) => id !== menuStep.id))}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </Field>
  );
}
