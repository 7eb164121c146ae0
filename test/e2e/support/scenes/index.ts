import { DATA_SCENES } from './dataScenes';
import { FOCUS_SCENES } from './focusScenes';
import { FORM_SCENES } from './formScenes';
import { GENERAL_SCENES } from './generalScenes';
import { IMPORT_SCENES } from './importScenes';
import { LIST_SCENES } from './listScenes';
import { MARK_SCENES } from './markScenes';
import { QUICK_ADD_SCENES } from './quickAddScenes';
import { REMINDER_SCENES } from './reminderScenes';
import { SUBJECT_SCENES } from './subjectScenes';

export const SCENES = {
  ...DATA_SCENES,
  ...FOCUS_SCENES,
  ...FORM_SCENES,
  ...GENERAL_SCENES,
  ...IMPORT_SCENES,
  ...LIST_SCENES,
  ...MARK_SCENES,
  ...QUICK_ADD_SCENES,
  ...REMINDER_SCENES,
  ...SUBJECT_SCENES,
};

/** Runs a scene's steps and waits for transitions to end. */
export async function openScene(app, sceneName, dataset) {
  for (const runStep of SCENES[sceneName]) await runStep(app, dataset);
  await app.page.waitForTimeout(400);
}
