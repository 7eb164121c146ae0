import type { Clock } from './clock/Clock';
import type { DateTimePicker } from './dateTimePicker/DateTimePicker';
import type { ErrorLog } from './errorLog/ErrorLog';
import type { FileService } from './files/FileService';
import type { IncomingService } from './incoming/IncomingService';
import type { PhotoService } from './photos/PhotoService';
import type { ReminderScheduler } from './scheduler/ReminderScheduler';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { SystemService } from './system/SystemService';

/** Everything that the app needs from the device. An entry point supplies it. */
export interface Services {
  clock: Clock;
  dateTimePicker: DateTimePicker;
  errorLog: ErrorLog;
  files: FileService;
  incoming: IncomingService;
  photos: PhotoService;
  scheduler: ReminderScheduler;
  storage: KeyValueStorage;
  system: SystemService;
}
