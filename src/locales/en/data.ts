export const dataStrings = {
  backup: {
    export: 'Export a backup',
    lastExport: 'Last export: {{date}}',
    neverExported: 'No export yet',
    import: 'Import a backup',
    restore: 'Restore a backup',
    unreadable: "This backup couldn't be read",
    confirmTitle: 'Restore this backup?',
    holds: 'The backup holds',
    replaces: 'It replaces',
    nothingToReplace: 'Only your settings. There is no work here yet.',
    unreadableData: 'The data that couldn’t be opened',
    confirm: 'Restore',
  },
  erase: {
    title: 'Erase all data',
    message:
      'This removes every subject, assignment, mark, session, photo and reminder from this phone. It can’t be undone.',
    prompt: 'Type {{word}} to confirm',
    confirm: 'Erase everything',
  },
  recovery: {
    damaged: {
      title: 'Your saved work couldn’t be opened',
      message:
        'Part of it is damaged or couldn’t be read. Nothing has been changed. Closing Termlark and opening it again may help. If not, choose below.',
    },
    missing: {
      title: 'Your saved work is missing',
      message: 'This phone no longer has the place where Termlark keeps it. Choose how to get it back.',
    },
    newerVersion: {
      title: 'Update Termlark',
      message: 'Your work was saved by a newer version. It is safe and unchanged. Update the app to open it.',
    },
    copyTitle: 'Last good copy: {{date}}',
    restoreCopy: 'Use this copy',
    startAgain: 'Start again',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen couldn’t be shown. Your saved work is safe.',
    retry: 'Try again',
  },
} as const;
