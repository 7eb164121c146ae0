import { randomUUID } from 'node:crypto';

import { startPlanner } from '@/store/planner';

import { createMemoryErrorLog } from '../../dev/standIns/memoryErrorLog';
import { createMemoryIncoming } from '../../dev/standIns/memoryIncoming';
import { createMemoryScheduler } from '../../dev/standIns/memoryScheduler';
import { buildAssignment, buildTables, getLocalDate } from './builders';
import { FakeClock } from './FakeClock';
import { FakeStorage } from './FakeStorage';

/** A device whose storage, files and notifications outlive the app process. */
export class FakePhone {
  storage = new FakeStorage();
  errorLog = createMemoryErrorLog();
  installationId = randomUUID();
  lastGoodCopy = null;
  isListingFailing = false;
  exportedText = null;
  pickedFile = null;
  launchFileContent = null;
  photoFileNames = [];
  hasTimeZoneChanged = false;
  reloadCount = 0;
  idCount = 0;

  constructor({ now, platform = 'ios' } = {}) {
    this.clock = new FakeClock(getLocalDate(now));
    this.scheduler = createMemoryScheduler(this.clock, platform);
  }

  get actions() {
    return this.planner.actions;
  }

  get state() {
    return this.planner.store.getState();
  }

  get tables() {
    return this.state.tables;
  }

  get pending() {
    return this.scheduler.state.getState().pending;
  }

  get delivered() {
    return this.scheduler.state.getState().delivered;
  }

  /** The services of one app process. Its timeouts stop when it is killed. */
  createServices() {
    const appProcess = { timeoutCancellers: [], notifyForeground: () => undefined };
    this.appProcess = appProcess;
    const setTimeout = (callback, delayMs) => {
      const cancelTimeout = this.clock.setTimeout(callback, delayMs);
      appProcess.timeoutCancellers.push(cancelTimeout);
      return cancelTimeout;
    };
    return {
      scheduler: this.scheduler,
      storage: this.storage,
      errorLog: this.errorLog,
      clock: { now: this.clock.now, setTimeout, runWhenIdle: (callback) => setTimeout(callback, 0) },
      dateTimePicker: { kind: 'dialog', open: async () => null },
      files: {
        pickFile: async () => this.pickedFile,
        shareBackup: async (_fileName, text) => {
          this.exportedText = text;
        },
        saveBackup: async (_fileName, text) => {
          this.exportedText = text;
          return true;
        },
        getLastGoodCopyRevision: async () => {
          if (this.isListingFailing) throw new Error('Injected directory listing failure');
          return this.lastGoodCopy?.revision ?? null;
        },
        readLastGoodCopy: async () => this.lastGoodCopy ?? Promise.reject(new Error('File not found')),
        writeLastGoodCopy: async (text, revision) => {
          this.lastGoodCopy = { text, revision, savedAt: this.clock.timestamp };
        },
        getInstallationId: async () => this.installationId,
        deleteAllFiles: async () => {
          this.lastGoodCopy = null;
          this.exportedText = null;
        },
      },
      incoming: createMemoryIncoming(async () => '', this.launchFileContent),
      photos: {
        pickPhoto: async () => ({ uri: 'file:///picked.jpg', width: 4000, height: 3000 }),
        saveCroppedPhoto: async () => {
          this.photoFileNames.push(`${randomUUID()}.jpg`);
          return this.photoFileNames.at(-1);
        },
        getPhotoUri: async (fileName) =>
          this.photoFileNames.includes(fileName) ? `file:///${fileName}` : null,
        deletePhoto: async (fileName) => {
          this.photoFileNames = this.photoFileNames.filter((name) => name !== fileName);
        },
        deletePhotosExcept: async (fileNames) => {
          this.photoFileNames = this.photoFileNames.filter((name) => fileNames.includes(name));
        },
      },
      system: {
        appVersion: '1.2.3',
        createId: () => `id-${(this.idCount += 1)}`,
        getLocaleSettings: () => ({ languageTag: 'en-GB', firstWeekday: 1, uses24HourClock: true }),
        subscribeToForeground: (listener) => {
          appProcess.notifyForeground = listener;
        },
        subscribeToUncaughtErrors: (listener) => {
          appProcess.reportUncaughtError = listener;
        },
        hasTimeZoneChanged: () => this.hasTimeZoneChanged,
        setNativeTheme: () => undefined,
        reloadApp: async () => {
          this.reloadCount += 1;
        },
        openSettings: async () => undefined,
      },
    };
  }

  waitUntilIdle() {
    return this.clock.advance(0);
  }

  advanceTo(wallClock) {
    return this.clock.advance(getLocalDate(wallClock).getTime() - this.clock.timestamp);
  }

  launchApp() {
    this.planner = startPlanner(this.createServices());
    return this.waitUntilIdle();
  }

  killApp() {
    for (const cancelTimeout of this.appProcess.timeoutCancellers) cancelTimeout();
    this.scheduler.disconnectApp();
  }

  async restartApp() {
    await this.waitUntilIdle();
    this.killApp();
    await this.launchApp();
  }

  setForeground(isForeground) {
    this.appProcess.notifyForeground(isForeground);
    return this.waitUntilIdle();
  }

  /** Leaves the app, changes the permission in system settings and returns. */
  async changePermission(permission) {
    await this.setForeground(false);
    this.scheduler.state.setState({ permission });
    await this.setForeground(true);
  }

  setPickedFile(content) {
    this.pickedFile = { byteCount: Buffer.byteLength(content), readBytes: async () => Buffer.from(content) };
  }

  /** Picks the file and, if it is valid, confirms the restore. Resolves to the result of picking. */
  async importBackup(text) {
    this.setPickedFile(text);
    const result = await this.actions.pickBackup();
    if (result.status === 'read') await this.actions.restoreBackup(result.content);
    await this.waitUntilIdle();
    return result;
  }
}

/** A phone with the app running on `tables`, saved and reconciled. */
export async function launchPhone(tables = {}, options = {}) {
  const phone = new FakePhone(options);
  await phone.launchApp();
  await phone.actions.restoreBackup(buildTables(tables));
  await phone.waitUntilIdle();
  return phone;
}

export function launchWithAssignment(fields, options) {
  return launchPhone({ assignments: [buildAssignment(fields)] }, options);
}

/** Local times such as `2027-03-11 08:00`. */
export function listFireTimes(notifications) {
  return notifications.map(({ fireAt }) => new Date(fireAt).toLocaleString('sv').slice(0, 16));
}
