export const CALENDAR_EXPORT_HELP = `
Add a whole term’s deadlines at once. Save your school’s calendar to this phone as an **.ics** file, then choose it here. You can check everything before it’s added.

## Where to find the file

- **Canvas:** Calendar, then Calendar Feed.
- **Moodle:** Calendar, then Export calendar.
- **Blackboard:** Calendar settings, then Share Calendar. Open the link to save the file.
- **Brightspace:** Calendar, Subscribe, then Download.
- **Google Calendar:** on a computer, Settings, then Export. Unzip the download.

> If dates change later, import a newer file. Nothing is added twice, and your ticks, steps and notes stay.
`;
