export const settingsStrings = {
  onboarding: {
    title: 'Welcome to Termlark',
    message: 'Write your work down in seconds, and get a reminder before it’s due.',
    privacy: 'No account and no internet needed.',
    addSubject: 'Add your first subject',
    skip: 'Skip',
  },
  theme: { system: 'System', light: 'Light', dark: 'Dark' },
  settings: {
    title: 'Settings',
    display: 'Display',
    theme: 'Theme',
    grading: 'Grading display',
    gradingPercent: 'Percent',
    defaultTime: 'Default reminder time',
    defaultTimeHint: 'For work that has a due date but no time.',
    defaultOffsets: 'Default reminders before work is due',
    sendTest: 'Send a test reminder',
    data: 'Your data',
    dataNote:
      'Termlark keeps your work on this phone and sends it nowhere. An iPhone’s own backup, or a direct transfer between Android phones, can carry it to a new phone. To be safe, export a backup now and then. It leaves out photos.',
    version: 'Termlark {{version}}',
  },
} as const;
