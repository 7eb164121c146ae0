import { type NavigationContainerRef, StackActions } from '@react-navigation/native';

import type { StackParams } from './routes';

/**
 * Keeps one form per assignment, because saving a second one would overwrite the first one's edits. It pops back
 * to an open form, and each dirty form above that asks first. `getId` would reorder the stack instead, which
 * leaves react-native-screens unresponsive.
 */
export function openAssignment(navigation: NavigationContainerRef<StackParams>, assignmentId: string): void {
  const routes = navigation.getRootState()?.routes ?? [];
  const topIndex = routes.length - 1;
  const formIndex = routes.findIndex(
    ({ name, params }) =>
      name === 'AssignmentEdit' && (params as StackParams['AssignmentEdit']).assignmentId === assignmentId,
  );
  if (formIndex === -1) navigation.dispatch(StackActions.push('AssignmentEdit', { assignmentId }));
  else if (formIndex < topIndex) navigation.dispatch(StackActions.pop(topIndex - formIndex));
}
