import { launchFull, openFromMore, pickFile, scrollToButton, tapButton, waitForText } from './steps';

const settings = [launchFull, openFromMore('Settings')];
const recovery = [launchFull, (app) => app.damageStore(':assignments:'), waitForText('Try again')];

export const DATA_SCENES = {
  'settings-data': [...settings, scrollToButton('Erase all data')],
  'restore-dialog': [
    ...settings,
    (app, { backup }) => app.pickFile('Import a backup', backup),
    waitForText('Restore'),
  ],
  'backup-error-dialog': [
    ...settings,
    pickFile('Import a backup', '{"schemaVersion": 1'),
    waitForText('Close'),
  ],
  'erase-dialog': [...settings, tapButton('Erase all data')],
  'export-sheet': [...settings, tapButton(/^Export a backup/)],
  recovery,
  'recovery-dialog': [...recovery, tapButton('Recover this work')],
  'recovery-details': [...recovery, tapButton('Show details')],
  'loaded-copy-dialog': [launchFull, (app) => app.damageStore('termlark:'), waitForText('Your work is back')],
};
