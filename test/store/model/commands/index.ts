// Each command applies one event to both the app and the model. `input` holds random values to draw on.

import { CREATION_COMMANDS } from './creation';
import { DEVICE_COMMANDS } from './device';
import { EDITING_COMMANDS } from './editing';
import { REMINDER_COMMANDS } from './reminders';

export { TIME_COMMANDS } from './time';

/** The commands that leave the clock where it is. */
export const CHANGE_COMMANDS = {
  ...CREATION_COMMANDS,
  ...EDITING_COMMANDS,
  ...REMINDER_COMMANDS,
  ...DEVICE_COMMANDS,
};
