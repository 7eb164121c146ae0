import * as z from 'zod';

export const SCHEMA_VERSION = 1;
export const MAX_TITLE_LENGTH = 100;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_SUBJECT_NAME_LENGTH = 40;
const MAX_SUBJECT_NOTE_LENGTH = 200;
const MAX_OFFSET_MINUTES = 366 * 24 * 60;

export const ASSIGNMENT_TYPES = ['homework', 'assignment', 'assessment', 'exam'] as const;
export const PRIORITIES = ['low', 'normal', 'high'] as const;
export const FREQUENCIES = ['weekly', 'fortnightly', 'monthly'] as const;
export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export const REMINDER_OFFSETS = [0, 60, 1440, 4320] as const;

// Custom error messages are keys under `validation` in the locale file.
const idSchema = z.string().min(1);
const instantSchema = z.iso.datetime({ offset: true });
const timeSchema = z.iso.time({ precision: -1 });
const offsetsSchema = z.array(z.int().min(0).max(MAX_OFFSET_MINUTES));
const titleSchema = z.string().trim().min(1, 'titleRequired').max(MAX_TITLE_LENGTH, 'titleTooLong');

// Years run from 1000 to 8999: `Date` maps the first century to 19xx, and calendars use 9999 for "never".
export const dateSchema = z.iso.date('dateInvalid').regex(/^[1-8]/, 'dateInvalid');
export const timerMinutesSchema = z.int('minutesRange').min(1, 'minutesRange').max(180, 'minutesRange');

export const subjectSchema = z.object({
  id: idSchema,
  name: z.string().trim().min(1, 'nameRequired').max(MAX_SUBJECT_NAME_LENGTH, 'nameTooLong'),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  note: z.string().max(MAX_SUBJECT_NOTE_LENGTH, 'noteTooLong').nullable(),
  sortOrder: z.int(),
  archived: z.boolean(),
  createdAt: instantSchema,
  /** School calendar course names that import into this subject. */
  courses: z.array(z.string()).optional(),
});

export const stepSchema = z.object({ id: idSchema, title: titleSchema, done: z.boolean() });

export const seriesSchema = z.object({
  id: idSchema,
  frequency: z.enum(FREQUENCIES),
  /** 0 is Sunday. Ignored when `frequency` is monthly. */
  weekdays: z.array(z.int().min(0).max(6)),
  startDate: dateSchema,
});

export const assignmentSchema = z.object({
  id: idSchema,
  subjectId: z.string().min(1, 'subjectRequired'),
  title: titleSchema,
  type: z.enum(ASSIGNMENT_TYPES),
  dueDate: dateSchema,
  dueTime: timeSchema.nullable(),
  notes: z.string().max(MAX_NOTES_LENGTH, 'notesTooLong').nullable(),
  priority: z.enum(PRIORITIES),
  status: z.enum(['open', 'completed']),
  completedAt: instantSchema.nullable(),
  reminderOffsets: offsetsSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  steps: z.array(stepSchema).optional(),
  series: seriesSchema.optional(),
  oneOffReminder: z.object({ date: dateSchema, time: timeSchema }).optional(),
  snoozedUntil: instantSchema.optional(),
  /** Set on timed calendar imports. `dueDate` and `dueTime` are then derived from it. */
  dueInstant: instantSchema.optional(),
  /** The calendar event's identity, and its due value at the last import. */
  calendarSource: z.object({ uid: z.string(), due: z.string() }).optional(),
});

const reminderSchema = z.object({
  id: idSchema,
  assignmentId: idSchema,
  fireAt: instantSchema,
  notificationId: z.string(),
  state: z.enum(['scheduled', 'fired', 'cancelled']),
});

export const markSchema = z.object({
  id: idSchema,
  subjectId: assignmentSchema.shape.subjectId,
  assignmentId: idSchema.nullable(),
  title: titleSchema,
  score: z.number().min(0, 'scoreRange'),
  maxScore: z.number().positive('maxScoreRange'),
  weight: z.number().positive('weightRange').max(100, 'weightRange'),
  date: dateSchema,
});

const sessionSchema = z.object({
  id: idSchema,
  subjectId: idSchema.nullable(),
  plannedMinutes: timerMinutesSchema,
  actualSeconds: z.int().min(0),
  startedAt: instantSchema,
  endedAt: instantSchema.nullable(),
  state: z.enum(['running', 'paused', 'completed', 'abandoned']),
  /** Start of the current running interval, after a pause. `actualSeconds` holds the earlier intervals. */
  resumedAt: instantSchema.optional(),
  /** Length of the break on offer. Removed when the break is skipped or stopped. */
  breakMinutes: timerMinutesSchema.optional(),
  breakEndsAt: instantSchema.optional(),
});

const backgroundSchema = z.object({
  id: idSchema,
  kind: z.enum(['builtin', 'photo']),
  ref: z.string().min(1),
  selected: z.boolean(),
});

const achievementSchema = z.object({
  key: idSchema,
  title: z.string(),
  description: z.string(),
  target: z.int().positive(),
  progress: z.int().min(0),
  unlockedAt: instantSchema.nullable(),
});

const settingsSchema = z.object({
  theme: z.enum(THEME_SETTINGS),
  defaultReminderTime: timeSchema,
  defaultOffsets: offsetsSchema,
  onboardingDone: z.boolean(),
  schemaVersion: z.literal(SCHEMA_VERSION),
  /** UIDs of the deadlines that earlier calendar imports offered, whether or not they were kept. */
  reviewedEventUids: z.array(z.string()).optional(),
  timerLengths: z.object({ focusMinutes: timerMinutesSchema, breakMinutes: timerMinutesSchema }).optional(),
});

export const tablesSchema = z.object({
  subjects: z.array(subjectSchema),
  assignments: z.array(assignmentSchema),
  reminders: z.array(reminderSchema),
  marks: z.array(markSchema),
  sessions: z.array(sessionSchema),
  backgrounds: z.array(backgroundSchema),
  achievements: z.array(achievementSchema),
  settings: settingsSchema,
});

/** Facts about this installation. They are stored, but never part of a backup. */
export const deviceStateSchema = z.object({
  hasRequestedPermission: z.boolean().optional(),
  lastExportAt: instantSchema.optional(),
  testReminderAt: instantSchema.optional(),
  handledResponseKeys: z.array(z.string()).optional(),
});

export type Tables = z.infer<typeof tablesSchema>;
export type DeviceState = z.infer<typeof deviceStateSchema>;
export type Subject = z.infer<typeof subjectSchema>;
export type Assignment = z.infer<typeof assignmentSchema>;
export type AssignmentType = Assignment['type'];
export type Priority = Assignment['priority'];
export type Series = z.infer<typeof seriesSchema>;
export type Reminder = z.infer<typeof reminderSchema>;
export type Mark = z.infer<typeof markSchema>;
export type FocusSession = z.infer<typeof sessionSchema>;
export type FocusBackground = z.infer<typeof backgroundSchema>;
export type Achievement = z.infer<typeof achievementSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type TimerLengths = NonNullable<Settings['timerLengths']>;

/** The impure inputs of a write, passed in so that the rules stay pure. */
export interface WriteContext {
  now: Date;
  createId: () => string;
}
