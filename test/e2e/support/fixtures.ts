import { test as base, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

/** Every test fails on an uncaught error, a console error, or a request that leaves the preview's server. */
export const test = base.extend({
  app: async ({ page, baseURL }, provideFixture) => {
    const externalUrls = [];
    const errors = [];
    const recordIfExternal = (url) => {
      if (!url.startsWith('data:') && new URL(url).origin !== baseURL) externalUrls.push(url);
    };
    page.context().on('request', (request) => recordIfExternal(request.url()));
    page.on('websocket', (socket) => recordIfExternal(socket.url()));
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

    await provideFixture(new AppDriver(page));

    expect(externalUrls).toEqual([]);
    expect(errors).toEqual([]);
  },
});

export { expect };
