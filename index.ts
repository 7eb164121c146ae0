import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import { deviceClock } from '@/services/clock/deviceClock';
import { deviceDateTimePicker } from '@/services/dateTimePicker/deviceDateTimePicker';
import { createDeviceErrorLog } from '@/services/errorLog/deviceErrorLog';
import { deviceFiles } from '@/services/files/deviceFiles';
import { deviceIncoming } from '@/services/incoming/deviceIncoming';
import { devicePhotos } from '@/services/photos/devicePhotos';
import { createDeviceScheduler } from '@/services/scheduler/deviceScheduler';
import { createDeviceSystem } from '@/services/system/deviceSystem';
import { startPlanner } from '@/store/planner';
import { preloadFonts } from '@/theme/fonts';

void preventAutoHideAsync();
preloadFonts();

// Android can remount the root component in a running process, and the store must have only one writer.
const planner = startPlanner({
  clock: deviceClock,
  dateTimePicker: deviceDateTimePicker,
  errorLog: createDeviceErrorLog(),
  files: deviceFiles,
  incoming: deviceIncoming,
  photos: devicePhotos,
  scheduler: createDeviceScheduler(),
  storage: AsyncStorage,
  system: createDeviceSystem(),
});

registerRootComponent(() => createElement(App, { planner }));
