import { achievementStrings } from './achievements';
import { assignmentFormStrings } from './assignmentForm';
import { assignmentListStrings } from './assignmentList';
import { commonStrings } from './common';
import { dataStrings } from './data';
import { deadlineImportStrings } from './deadlineImport';
import { fileErrorStrings } from './fileErrors';
import { focusStrings } from './focus';
import { markStrings } from './marks';
import { quickAddStrings } from './quickAdd';
import { reminderStrings } from './reminders';
import { settingsStrings } from './settings';
import { subjectStrings } from './subjects';

/** Each top-level key belongs to one file. */
export const en = {
  ...achievementStrings,
  ...assignmentFormStrings,
  ...assignmentListStrings,
  ...commonStrings,
  ...dataStrings,
  ...deadlineImportStrings,
  ...fileErrorStrings,
  ...focusStrings,
  ...markStrings,
  ...quickAddStrings,
  ...reminderStrings,
  ...settingsStrings,
  ...subjectStrings,
} as const;
