export const CALENDAR_EXPORT_HELP = `
Add a whole term’s deadlines at once. Download your school’s calendar as an **.ics** file, then open it with Termlark or choose it here.

## Where to find the file

Use the school’s website, not its app.

- **Canvas:** Calendar, Calendar Feed, then “Click to view Calendar Feed”.
- **Moodle:** Calendar, “Import or export calendars”, Export calendar, All events, then **Custom range**. The other choices stop within 60 days.
- **Blackboard:** Calendar settings, then Share Calendar. On older sites, “Get External Calendar Link”. Open the link to save the file.
- **Brightspace:** Calendar, Settings, **Enable Calendar Feeds**. Then Subscribe, “All Calendars and Tasks”, Download.
- **Google Calendar:** on a computer, Settings, then Export. Unzip the download.

If an iPhone offers to subscribe, try holding the link to download it instead.

> If dates change later, import a newer file. Nothing is added twice, and your ticks, steps and notes stay.
`;
