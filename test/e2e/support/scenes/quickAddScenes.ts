import { fillField, launchFull } from './steps';

export const QUICK_ADD_SCENES = {
  'quick-add': [launchFull, fillField('Quick add', 'Maths quiz wed 5pm !')],
  'quick-add-question': [launchFull, (app) => app.quickAdd('Poster tomorrow')],
};
