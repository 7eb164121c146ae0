import { readFileSync } from 'node:fs';

import { launchFull, openTab, pickFile, tapButton, waitForText } from './steps';

const focus = [launchFull, openTab('Focus')];

export const FOCUS_SCENES = {
  focus,
  'focus-running': [...focus, tapButton('Start'), (app) => app.advanceClock(400_000)],
  'focus-finished': [...focus, tapButton('Start'), (app) => app.advanceClock(400_000), tapButton('Stop')],
  'focus-lengths-dialog': [...focus, (app) => app.tapRadio('Custom')],
  'subject-sheet': [...focus, tapButton('No subject')],
  backgrounds: [...focus, tapButton('Background')],
  crop: [
    ...focus,
    tapButton('Background'),
    pickFile('Add a photo', readFileSync('assets/icon.png'), 'image/png'),
    waitForText('Crop photo'),
  ],
};
