/** A group of notifications that Android lets the student switch off on its own. */
export type NotificationChannel = 'reminders' | 'focus';

interface KindDeclaration {
  channel: NotificationChannel;
  tapTarget: 'assignment' | 'upNext' | 'list' | 'focus';
  /**
   * Who gets the device's slots when there are too few: `always` first, then `fourWeeks` if it fires
   * within 28 days, then everything else by time.
   */
  slotClaim: 'always' | 'fourWeeks' | 'byTime';
}

export const NOTIFICATION_KINDS = {
  focusEnd: { channel: 'focus', tapTarget: 'focus', slotClaim: 'always' },
  breakEnd: { channel: 'focus', tapTarget: 'focus', slotClaim: 'always' },
  test: { channel: 'reminders', tapTarget: 'list', slotClaim: 'always' },
  summary: { channel: 'reminders', tapTarget: 'upNext', slotClaim: 'fourWeeks' },
  assignment: { channel: 'reminders', tapTarget: 'assignment', slotClaim: 'byTime' },
  overflow: { channel: 'reminders', tapTarget: 'list', slotClaim: 'byTime' },
} as const satisfies Record<string, KindDeclaration>;

export type NotificationKind = keyof typeof NOTIFICATION_KINDS;

function isNotificationKind(name: string): name is NotificationKind {
  return Object.keys(NOTIFICATION_KINDS).includes(name);
}

/** The device keeps only `id` and `assignmentId`. Without an assignment, the id starts with the kind. */
export function getKindDeclaration(id: string, assignmentId: string | null): KindDeclaration {
  const [prefix = ''] = id.split(':');
  return NOTIFICATION_KINDS[assignmentId === null && isNotificationKind(prefix) ? prefix : 'assignment'];
}
