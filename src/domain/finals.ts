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

/** All inputs are percentages. What is needed rounds up and the maximum rounds down, so neither overpromises. */
export function calculateFinalsOutcome({ average, target, finalWeight }: FinalsInput): FinalsOutcome {
  const weightFraction = finalWeight / 100;
  const earnedPercent = average * (1 - weightFraction);
  const percent = roundToTenth((target - earnedPercent) / weightFraction, Math.ceil);

  if (percent > 100)
    return { kind: 'unreachable', maxPercent: roundToTenth(earnedPercent + finalWeight, Math.floor) };
  return percent <= 0 ? { kind: 'secured' } : { kind: 'required', percent };
}
