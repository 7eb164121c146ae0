import { useController } from 'react-hook-form';

import type { AssignmentDraft } from '@/domain/assignments/draft';

/** One field of the surrounding assignment form, in the shape of `useState`. */
export function useDraftField<Name extends keyof AssignmentDraft>(
  name: Name,
): [AssignmentDraft[Name], (value: AssignmentDraft[Name]) => void] {
  const { field } = useController({ name: name as string });
  return [field.value, field.onChange];
}
