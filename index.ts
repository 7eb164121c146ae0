import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import type { Services } from '@/services';
import { deviceClock } from '@/services/clock/deviceClock';
import { deviceDateTimePicker } from '@/services/dateTimePicker/deviceDateTimePicker';
import { deviceFiles } from '@/services/files/deviceFiles';
import { devicePhotos } from '@/services/photos/devicePhotos';
import { createDeviceScheduler } from '@/services/scheduler/deviceScheduler';
import { createDeviceSystem } from '@/services/system/deviceSystem';

void preventAutoHideAsync();

const services: Services = {
  clock: deviceClock,
  dateTimePicker: deviceDateTimePicker,
  files: deviceFiles,
  photos: devicePhotos,
  scheduler: createDeviceScheduler(),
  storage: AsyncStorage,
  system: createDeviceSystem(),
};

registerRootComponent(() => createElement(App, { services }));
