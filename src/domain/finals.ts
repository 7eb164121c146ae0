import * as z from 'zod';

import { percentTextSchema, roundToTenth } from './decimal';
import { MAX_PERCENT } from './marks';

const gradeTextSchema = percentTextSchema.pipe(
  z.number().min(0, 'percentRange').max(MAX_PERCENT, 'percentRange'),
);

export const finalsFormSchema = z.object({
  average: gradeTextSchema,
  target: gradeTextSchema,
  finalWeight: percentTextSchema.pipe(z.number().gt(0, 'finalWeightRange').lt(100, 'finalWeightRange')),
});

type FinalsInput = z.output<typeof finalsFormSchema>;

export type FinalsOutcome =
  { kind: 'required'; percent: number } | { kind: 'unreachable'; maxPercent: number } | { kind: 'secured' };

/** All inputs are percentages. The limits compare the rounded value, so the outcome matches the figure shown. */
export function calculateFinalsOutcome({ average, target, finalWeight }: FinalsInput): FinalsOutcome {
  const weightFraction = finalWeight / 100;
  const earnedPercent = average * (1 - weightFraction);
  const requiredPercent = (target - earnedPercent) / weightFraction;

  if (roundToTenth(requiredPercent) > 100)
    return { kind: 'unreachable', maxPercent: earnedPercent + finalWeight };
  if (roundToTenth(requiredPercent) <= 0) return { kind: 'secured' };
  return { kind: 'required', percent: requiredPercent };
}
