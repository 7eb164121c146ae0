import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { InteractionManager } from 'react-native';

import { App } from '@/app/App';
import { startPlanner } from '@/store/planner';
import { preloadFonts } from '@/theme/fonts';

import { addClickTimestamps } from './preview/addClickTimestamps';
import { cancelClickAfterDrag } from './preview/cancelClickAfterDrag';
import { ControlPanel } from './preview/ControlPanel';
import { NotificationCard } from './preview/NotificationCard';
import { pinDocumentTitle } from './preview/pinDocumentTitle';
import { createPreviewApi } from './preview/previewApi';
import { createBrowserClock } from './standIns/browserClock';
import { browserDateTimePicker } from './standIns/browserDateTimePicker';
import { createBrowserFiles } from './standIns/browserFiles';
import { createBrowserIncoming } from './standIns/browserIncoming';
import { browserPhotos } from './standIns/browserPhotos';
import { createBrowserScheduler } from './standIns/browserScheduler';
import { createBrowserSystem } from './standIns/browserSystem';
import { createMemoryErrorLog } from './standIns/memoryErrorLog';

preloadFonts();

const clock = createBrowserClock();
const scheduler = createBrowserScheduler(clock);
const system = createBrowserSystem(scheduler);
const incoming = createBrowserIncoming();
const planner = startPlanner({
  clock,
  dateTimePicker: browserDateTimePicker,
  errorLog: createMemoryErrorLog(),
  files: createBrowserFiles(clock),
  incoming,
  photos: browserPhotos,
  scheduler,
  storage: AsyncStorage,
  system,
});

window.preview = createPreviewApi({ planner, clock, incoming, scheduler, system });
addClickTimestamps();
// Without a deadline, a list on the web mounts its next rows in an idle callback, which may never run.
InteractionManager.setDeadline(1);
cancelClickAfterDrag();
pinDocumentTitle();

function Preview(): ReactNode {
  return (
    <div className="preview">
      <main className="phone">
        <App planner={planner} />
        <NotificationCard scheduler={scheduler} />
      </main>
      <ControlPanel api={window.preview} planner={planner} scheduler={scheduler} />
    </div>
  );
}

async function startPreview(): Promise<void> {
  // Skia's module needs CanvasKit when it is evaluated, which inline requires defer until after this.
  const start = performance.now();
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  performance.measure('canvaskit', { start });
  registerRootComponent(Preview);
}

void startPreview();
