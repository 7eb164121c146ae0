import { getKindDeclaration } from '@/domain/reminders/notificationKinds';
import type { Assignment } from '@/domain/schema';
import { findById } from '@/domain/tables';
import { t } from '@/locales/i18n';
import type { NotificationResponse } from '@/services/scheduler/ReminderScheduler';

import type { AssignmentActions } from '../actions/assignmentActions';
import type { ReminderActions } from '../actions/reminderActions';
import type { StoreContext } from '../context';
import type { NavigationRequest } from '../state';

const MAX_HANDLED_KEY_COUNT = 20;

type ButtonActions = Pick<AssignmentActions, 'toggleCompleted'> & Pick<ReminderActions, 'snoozeAssignment'>;

function getNavigationRequest(response: NotificationResponse, assignment?: Assignment): NavigationRequest {
  const { tapTarget: target } = getKindDeclaration(response.notificationId, response.assignmentId);
  if (target !== 'assignment') return { target };
  return assignment ? { target, assignmentId: assignment.id } : { target: 'list' };
}

function handleResponse(context: StoreContext, actions: ButtonActions, response: NotificationResponse): void {
  const { store } = context;
  const { tables, device } = store.getState();
  const handledKeys = device.handledResponseKeys ?? [];
  // The keys are stored because the device can deliver the same response again after a restart.
  if (handledKeys.includes(response.key)) return;
  context.updateDevice({ handledResponseKeys: [...handledKeys, response.key].slice(-MAX_HANDLED_KEY_COUNT) });

  const assignment = findById(tables.assignments, response.assignmentId);
  if (!assignment && response.assignmentId) context.showNotice(t('notice.assignmentDeleted'));

  if (!assignment || response.action === 'open') {
    store.setState({ navigationRequest: getNavigationRequest(response, assignment) });
  } else if (assignment.status === 'completed') {
    context.showNotice(t('notice.completed'));
  } else if (response.action === 'done') {
    actions.toggleCompleted(assignment.id);
  } else {
    actions.snoozeAssignment(assignment.id);
  }
}

/** Handles taps on notifications. A tap that arrives before the data is ready waits for it. */
export function subscribeToResponses(context: StoreContext, actions: ButtonActions): void {
  const queue: NotificationResponse[] = [];

  function drainQueue(): void {
    if (context.store.getState().status !== 'ready') return;
    for (const response of queue.splice(0)) handleResponse(context, actions, response);
  }

  context.store.subscribe(drainQueue);
  context.services.scheduler.subscribeToResponses((response) => {
    queue.push(response);
    drainQueue();
  });
}
