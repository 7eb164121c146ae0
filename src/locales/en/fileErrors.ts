export const fileErrorStrings = {
  fileError: {
    unchanged: 'Nothing has been changed.',
    unreadable: 'The file couldn’t be opened. Save it to this phone again and retry.',
    tooLarge: 'The file is larger than {{detail}} MB.',
    emptyFile: 'The file is empty.',
    invalidEncoding: 'The file isn’t UTF-8 text. Choose the original file, or save it again as UTF-8.',
    zipArchive: 'This is a .zip file. Unzip it, then choose the file inside.',
    invalidJson: 'The file is cut short or damaged.',
    notBackup: 'This isn’t a Termlark backup.',
    newerVersion: 'It was made by a newer version of Termlark. Update the app, then try again.',
    invalidField: 'A value is missing or not allowed: {{detail}}',
    duplicateValue: 'A value that must be unique appears twice: {{detail}}',
    missingReference: 'It names something that isn’t in the file: {{detail}}',
    missingReference_subjects: 'It names a subject that isn’t in the file: {{detail}}',
    missingReference_assignments: 'It names an assignment that isn’t in the file: {{detail}}',
    notCalendar: 'This isn’t a calendar file. Look for one that ends in .ics.',
    webPage:
      'This is a web page, not a calendar. Sign in to your school’s site and download the calendar again.',
    truncatedCalendar: 'The calendar is cut short. Download it again.',
    malformedCalendar: 'The calendar has a damaged line: {{detail}}',
    unknownTimeZone: 'The calendar uses a time zone that this phone doesn’t know: {{detail}}',
  },
} as const;
