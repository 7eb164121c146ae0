import { useCallback } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { AssignmentDraft } from '@/domain/assignments/draft';

/** One field of the surrounding assignment form, in the shape of `useState`. It costs less than `useController`. */
export function useDraftField<Name extends keyof AssignmentDraft>(
  name: Name,
): [AssignmentDraft[Name], (value: AssignmentDraft[Name]) => void] {
  const { setValue, getFieldState } = useFormContext();
  const setField = useCallback(
    (value: unknown) =>
      setValue<string>(name, value, { shouldDirty: true, shouldValidate: getFieldState(name).invalid }),
    [getFieldState, name, setValue],
  );
  return [useWatch<AssignmentDraft, Name>({ name }) as AssignmentDraft[Name], setField];
}
