import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { buildBackup } from '../../support/builders';
import { getTapPoint, installTapClock, isolateNextTap, startTapSequence } from './taps';

/** Wednesday, 10:00 in Helsinki. */
export const DEFAULT_NOW = '2027-03-10T10:00:00+02:00';

/** Operates the preview as a student would, with real taps and drags. */
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  async launch(now = DEFAULT_NOW) {
    await this.page.addInitScript((timestamp) => {
      localStorage['preview:clockOffsetMs'] ??= timestamp - Date.now();
    }, Date.parse(now));
    await this.page.addInitScript(installTapClock);
    await this.page.goto('/');
    await this.waitForFirstScreen();
  }

  waitForFirstScreen() {
    return this.page.locator('.phone [role=button]').first().waitFor({ state: 'attached' });
  }

  async launchEmpty() {
    await this.launch();
    await this.tapButton('Skip');
  }

  async launchWithBackup(backup, now = DEFAULT_NOW) {
    await this.launch(now);
    await this.page.evaluate((text) => window.preview.load(text), backup);
    await this.dismissToasts();
  }

  launchWithTables(tables = {}, now = DEFAULT_NOW) {
    return this.launchWithBackup(buildBackup(tables), now);
  }

  async restart() {
    await this.advanceClock(0);
    await this.page.reload();
    await this.waitForFirstScreen();
  }

  advanceClock(durationMs) {
    return this.page.evaluate((value) => window.preview.advance(value), durationMs);
  }

  dismissToasts() {
    return this.advanceClock(5000);
  }

  setPermission(permission) {
    return this.page.evaluate((value) => window.preview.setPermission(value), permission);
  }

  setForeground(isForeground) {
    return this.page.evaluate((value) => window.preview.setForeground(value), isForeground);
  }

  /** `expectedTimes` are local, such as `2027-03-11 08:00`. */
  expectPendingTimes(expectedTimes) {
    const listTimes = () =>
      window.preview.pending().map(({ fireAt }) => new Date(fireAt).toLocaleString('sv').slice(0, 16));
    return expect.poll(() => this.page.evaluate(listTimes)).toEqual(expectedTimes);
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** An assignment or mark row. */
  getRow(title) {
    return this.page
      .locator(`[role=button][aria-label^=${JSON.stringify(`${title}, `)}]`)
      .filter({ visible: true });
  }

  getNotification() {
    return this.getByRole('region', 'Notification');
  }

  /** A deliberate tap. It never forms a double tap with the previous or the next one. */
  async tapLocator(locator) {
    await this.page.evaluate(isolateNextTap);
    await locator.tap();
  }

  /** Taps the centre of `locator`, then the same point `gapMs` later, whatever is there by then. */
  async doubleTap(locator, gapMs = 120) {
    const point = await getTapPoint(locator);
    await this.tapPoints([point, point], gapMs);
  }

  /** Taps `points` in order, with timestamps exactly `gapMs` apart on a machine of any speed. */
  async tapPoints(points, gapMs) {
    const tapPoint = await startTapSequence(this.page, gapMs);
    for (const point of points) {
      await tapPoint(point);
      await this.page.waitForTimeout(gapMs);
    }
  }

  tapButton(name) {
    return this.tapLocator(this.getByRole('button', name));
  }

  tapRadio(name) {
    return this.tapLocator(this.getByRole('radio', name));
  }

  tapCheckbox(name) {
    return this.tapLocator(this.getByRole('checkbox', name));
  }

  openTab(name) {
    return this.tapLocator(this.getByRole('tab', name));
  }

  async openFromMore(name) {
    await this.openTab('More');
    await this.tapButton(name);
  }

  fillField(name, text) {
    return this.getByRole('textbox', name).fill(text);
  }

  async pickDateOrTime(label, value) {
    await this.tapButton(new RegExp(`^${label}: `));
    await this.page.locator('input.picker').fill(value);
    await this.tapButton('Done');
  }

  async quickAdd(text) {
    await this.fillField('Quick add', text);
    await this.page.keyboard.press('Enter');
  }

  async pickFile(buttonName, content, mimeType = 'text/plain') {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tapButton(buttonName)]);
    await chooser.setFiles({ name: 'file', mimeType, buffer: Buffer.from(content) });
  }

  /** Hands the app a file, as another app would. */
  openFile(text) {
    return this.page.evaluate((content) => window.preview.openFile(content), text);
  }

  async exportBackup(destination = /^Save to a folder/) {
    await this.tapButton(/^Export a backup/);
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tapButton(destination)]);
    return readFile(await download.path(), 'utf8');
  }

  async eraseAllData() {
    await this.tapButton('Erase all data');
    await this.fillField('Type ERASE to confirm', 'ERASE');
    await this.tapButton('Erase everything');
  }

  async calculateFinals({ average, target, finalWeight }) {
    if (average) await this.fillField('Current average (%)', average);
    await this.fillField('Target (%)', target);
    await this.fillField('Weight of the final exam (%)', finalWeight);
    await this.tapButton('Calculate');
  }

  /** Puts a finger on the centre of `locator`, runs `gesture`, and lifts the finger. */
  async holdTouch(locator, gesture) {
    await locator.tap({ trial: true });
    const box = await locator.boundingBox();
    const session = await this.page.context().newCDPSession(this.page);
    const dispatchTouch = (type, deltaX, deltaY) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [{ x: box.x + box.width / 2 + deltaX, y: box.y + box.height / 2 + deltaY }],
      });

    await dispatchTouch('touchStart', 0, 0);
    await gesture(async (deltaX, deltaY) => {
      const stepCount = 20;
      for (let step = 1; step <= stepCount; step += 1)
        await dispatchTouch('touchMove', (deltaX * step) / stepCount, (deltaY * step) / stepCount);
    });
    // Lifting a moving finger starts a fling, and Chromium drops the tap that follows one.
    await this.page.waitForTimeout(150);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  drag(locator, deltaX, deltaY = 0) {
    return this.holdTouch(locator, (moveFinger) => moveFinger(deltaX, deltaY));
  }

  async openQuickActions(title) {
    await this.getRow(title).first().hover();
    await this.page.mouse.down();
    await this.getByRole('button', 'Duplicate').waitFor();
    await this.page.mouse.up();
  }

  /** Removes the stored keys that contain `keyFragment`, after the app has left a last good copy. */
  async damageStore(keyFragment) {
    await this.setForeground(false);
    await this.page.evaluate(async (fragment) => {
      // A read transaction starts only after the app's write of the copy has finished.
      const awaitRequest = (request) =>
        new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
      const database = await awaitRequest(indexedDB.open('keyval-store'));
      await awaitRequest(database.transaction('keyval').objectStore('keyval').count());
      for (const key of Object.keys(localStorage).filter((name) => name.includes(fragment)))
        localStorage.removeItem(key);
    }, keyFragment);
    await this.page.reload();
  }
}
