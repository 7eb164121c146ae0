import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AssignmentFilter } from '@/domain/assignments/filtering';
import type { ImportSource } from '@/domain/deadlineImport/source';
import type { AssignmentType } from '@/domain/schema';
import type { PickedPhoto } from '@/services/photos/PhotoService';

export const TAB_NAMES = ['Assignments', 'Calendar', 'Marks', 'Focus', 'More'] as const;

export type TabName = (typeof TAB_NAMES)[number];
export type TabParams = {
  /** `filter` replaces the list's filter and closes its search. */
  Assignments: { filter: AssignmentFilter } | undefined;
  Calendar: undefined;
  Marks: undefined;
  /** `subjectId` tags the next session. */
  Focus: { subjectId: string } | undefined;
  More: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** Without `assignmentId`, the other params prefill a new assignment. */
  AssignmentEdit: {
    assignmentId?: string;
    subjectId?: string | null;
    type?: AssignmentType | null;
    dueDate?: string;
  };
  /** `errorReason` says why a file from another app could not be read. */
  /** Lists the overdue work that passes `filter`. */
  CatchUp: { filter: AssignmentFilter };
  CalendarImport: { errorReason: string } | undefined;
  ImportReview: { source: ImportSource };
  /** With `text`, the review opens at once. */
  PasteList: { text?: string } | undefined;
  Subjects: undefined;
  SubjectEdit: { subjectId?: string };
  LessonDays: undefined;
  NewTerm: undefined;
  SubjectMarks: { subjectId: string };
  /** Without `markId`, opens the mark of `assignmentId` if it has one. Otherwise the params prefill a new mark. */
  MarkEdit: { markId?: string; subjectId?: string; assignmentId?: string };
  FinalsCalculator: { subjectId?: string };
  /** `pageAspectRatio` is that of the Focus page, which the tab bar makes shorter than the screen. */
  Backgrounds: { pageAspectRatio?: number };
  CropPhoto: { photo: PickedPhoto; pageAspectRatio?: number };
  Achievements: undefined;
  Tips: undefined;
  Tip: { tipId: string };
  Settings: undefined;
  UpcomingReminders: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

// React Navigation reads this global to type `useNavigation` everywhere.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends StackParams {}
  }
}
