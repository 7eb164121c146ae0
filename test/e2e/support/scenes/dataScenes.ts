import { launchFull, openFromMore, pickFile, scrollToButton, tapButton, waitForText } from './steps';

const settings = [launchFull, openFromMore('Settings')];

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
  recovery: [launchFull, (app) => app.damageStore(':assignments:'), waitForText('Use this copy')],
};
