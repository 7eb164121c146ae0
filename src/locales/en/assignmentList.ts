export const assignmentListStrings = {
  type: { homework: 'Homework', assignment: 'Assignment', assessment: 'Assessment', exam: 'Exam' },
  priority: { low: 'Low', normal: 'Normal', high: 'High' },
  priorityLabel: { low: 'Low priority', high: 'High priority' },
  group: {
    overdue: 'Overdue',
    today: 'Today',
    thisWeek: 'This week',
    later: 'Later',
    completed: 'Completed',
  },
  assignments: {
    add: 'Add assignment',
    allFilter: 'All',
    tick: 'Done: {{title}}',
    reopen: 'Reopen',
    gestureHint: 'Swipe right to finish, left to delete. Hold for more.',
    nothingYet: {
      title: 'No assignments yet',
      message: 'Add homework, a project or an exam, and Termlark will remind you.',
      action: 'Add an assignment',
    },
    noMatches: {
      title: 'Nothing matches',
      message: 'Try other words or fewer filters.',
      action: 'Show everything',
    },
    allDone: {
      title: 'All done',
      message: 'Nothing here is waiting for you.',
      action: 'Add an assignment',
    },
  },
  countdown: {
    now: 'Due now',
    left: { minute: '{{count}} min left', hour: '{{count}} h left', day: 'In {{count}} days' },
    late: {
      minute: '{{count}} min late',
      hour: '{{count}} h late',
      day_one: '{{count}} day late',
      day_other: '{{count}} days late',
    },
  },
  search: { open: 'Search', label: 'Search your work', close: 'Close search' },
  quickActions: {
    open: 'Quick actions',
    edit: 'Edit',
    duplicate: 'Duplicate',
    postpone: 'Postpone 1 day',
    remindThisEvening: 'Remind me this evening',
  },
  calendar: {
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    emptyDay: 'Nothing is due. Tap + to add something.',
  },
} as const;
