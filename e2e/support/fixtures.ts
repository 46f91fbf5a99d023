import { test as base, expect } from '@playwright/test';
import { STATIC_BUNDLE_URL } from '../../dev/preview/previewPaths';
import { startPreviewServer } from '../../dev/preview/previewServer';
import { startRemoteServer } from '../../dev/remoteServer';
import { createPhone, START_TIME } from './phone';

/**
 * Each worker has a real server and database. Each test starts with the sample content alone and
 * the clock at START_TIME, and fails if the app throws an error.
 */
export const test = base.extend({
  workerServer: [
    async ({ browserName: _browserName }, use) => {
      const server = await startRemoteServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  previewUrl: [
    async ({ workerServer }, use) => {
      const preview = await startPreviewServer({
        port: 0,
        apiUrl: workerServer.url,
        bundleUrl: STATIC_BUNDLE_URL,
      });
      await use(`http://127.0.0.1:${preview.address().port}`);
      preview.close();
    },
    { scope: 'worker' },
  ],

  server: async ({ workerServer }, use) => {
    await workerServer.call('setNow', START_TIME);
    await workerServer.call('resetDatabase');
    await use(workerServer);
  },

  /** Launch options that apply to every launch in a test. */
  launchDefaults: [{}, { option: true }],

  phone: async ({ page, previewUrl, launchDefaults, server: _server }, use) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    // React logs an error that a boundary caught.
    page.on('console', message => {
      if (message.type() === 'error' && /^\w*Error\b/.test(message.text())) {
        errors.push(message.text());
      }
    });
    await use(createPhone(page, previewUrl, launchDefaults));
    expect(errors).toEqual([]);
  },

  /** Returns a function that creates another phone, with storage of its own. */
  addPhone: async ({ browser, previewUrl, viewport, server: _server }, use) => {
    const contexts = [];
    await use(async () => {
      const context = await browser.newContext({ viewport });
      contexts.push(context);
      return createPhone(await context.newPage(), previewUrl);
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export { expect };
