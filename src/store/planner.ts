import { createFormatter } from '@/formatting/formatter';
import type { Services } from '@/services';

import { trackAchievements } from './achievementTracker';
import { type AssignmentActions, createAssignmentActions } from './actions/assignmentActions';
import { type BackgroundActions, createBackgroundActions } from './actions/backgroundActions';
import { type BackupActions, createBackupActions } from './actions/backupActions';
import { type BulkActions, createBulkActions } from './actions/bulkActions';
import { createFocusActions, type FocusActions } from './actions/focusActions';
import { type ImportActions, createImportActions } from './actions/importActions';
import { createLessonActions, type LessonActions } from './actions/lessonActions';
import { createMarkActions, type MarkActions } from './actions/markActions';
import { createQuickAddActions, type QuickAddActions } from './actions/quickAddActions';
import { createReminderActions, type ReminderActions } from './actions/reminderActions';
import { createSeriesActions, type SeriesActions } from './actions/seriesActions';
import { createSettingsActions, type SettingsActions } from './actions/settingsActions';
import { createSubjectActions, type SubjectActions } from './actions/subjectActions';
import { createTickActions, type TickActions } from './actions/tickActions';
import { createUiActions, type UiActions } from './actions/uiActions';
import { createUndoActions, type UndoActions } from './actions/undoActions';
import { createStoreContext } from './context';
import { subscribeToIncomingFiles } from './incomingFiles';
import { createPersistence } from './persistence/persistence';
import { cleanUpPhotos } from './photoCleanup';
import { createReminderSync } from './reminders/reminderSync';
import { subscribeToResponses } from './reminders/responses';
import type { PlannerStore } from './state';
import { startTicker } from './ticker';
import { reloadOnTimeZoneChange } from './timeZoneReload';

export type PlannerActions = AssignmentActions &
  BackgroundActions &
  BackupActions &
  BulkActions &
  ImportActions &
  FocusActions &
  LessonActions &
  MarkActions &
  QuickAddActions &
  ReminderActions &
  SeriesActions &
  SettingsActions &
  SubjectActions &
  TickActions &
  UiActions &
  UndoActions;

/** The whole app without its screens. */
export interface Planner {
  store: PlannerStore;
  services: Services;
  actions: PlannerActions;
}

/** Loads the data and listens to the device for the life of the process. Call it once. */
export function startPlanner(services: Services): Planner {
  const context = createStoreContext(services);
  const { store } = context;
  services.system.subscribeToUncaughtErrors((error) => context.logError('uncaught', error));
  // Followers run in this order, so achievement and reminder rows are saved with the change that caused them.
  trackAchievements(context);
  const reminderSync = createReminderSync(context);
  const persistence = createPersistence(context);
  cleanUpPhotos(context);
  startTicker(context);
  reloadOnTimeZoneChange(context, persistence);

  function handleForegroundChange(isForeground: boolean): void {
    if (isForeground === store.getState().isForeground) return;
    if (!isForeground) return store.setState({ isForeground });
    // The locale, the 24-hour setting and the year can change while the app is away.
    const formatter = createFormatter(
      services.system.getLocaleSettings(),
      services.clock.now().getFullYear(),
    );
    store.setState({ isForeground, formatter });
  }

  const assignmentActions = createAssignmentActions(context);
  const tickActions = createTickActions(context, assignmentActions);
  const reminderActions = createReminderActions(context, reminderSync);
  subscribeToResponses(context, { ...assignmentActions, ...reminderActions });
  subscribeToIncomingFiles(context);
  services.system.subscribeToForeground(handleForegroundChange);
  void persistence.load();

  return {
    store,
    services,
    actions: {
      ...assignmentActions,
      ...createBackgroundActions(context),
      ...createBackupActions(context, persistence, reminderSync),
      ...createBulkActions(context),
      ...createImportActions(context, persistence),
      ...createFocusActions(context),
      ...createLessonActions(context),
      ...createMarkActions(context),
      ...createQuickAddActions(context),
      ...reminderActions,
      ...createSeriesActions(context),
      ...createSettingsActions(context),
      ...createSubjectActions(context),
      ...tickActions,
      ...createUiActions(context),
      ...createUndoActions(context, tickActions),
    },
  };
}
