import { fillField, launchFull, openFromMore, tapButton } from './steps';

export const QUICK_ADD_SCENES = {
  'quick-add': [launchFull, fillField('Quick add', 'Maths quiz wed 5pm !')],
  'quick-add-question': [launchFull, (app) => app.quickAdd('Poster tomorrow')],
  'quick-add-date-question': [launchFull, (app, { subject }) => app.quickAdd(`${subject} midterm 24/3`)],
  'lesson-days': [
    launchFull,
    openFromMore('Subjects'),
    tapButton(/^Lesson days/),
    (app) => app.tapLocator(app.getByRole('switch', 'Two-week timetable')),
    (app, { subject }) => app.tapCheckbox(`${subject}, Tuesday`),
    (app) => app.getByRole('switch', 'This week is A').scrollIntoViewIfNeeded(),
  ],
};
