import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import {
  test as base,
  type BrowserContext,
  expect,
  type Page,
} from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE } from './chromium';

// A drop is shown before it is stored, and no hand quits an app in less than this.
const TIME_TO_QUIT_MS = 500;

interface Fixtures {
  /** Fails a test during which the page logs an error or throws. */
  pageErrors: string[];
  /** Quits the browser, if it is running, and starts it on the same profile. */
  restartBrowser(): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  pageErrors: [
    async ({ context }, run) => {
      const errors: string[] = [];
      context.on('weberror', error => errors.push(error.error().message));
      context.on('console', message => {
        // The browser itself asks for the icon again, even when offline.
        const isIcon = message.location().url.endsWith('/favicon.ico');
        if (message.type() === 'error' && !isIcon) errors.push(message.text());
      });
      await run(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  async restartBrowser({ playwright, baseURL }, run) {
    const profile = mkdtempSync(join(tmpdir(), 'phrasebook-'));
    let running: BrowserContext | undefined;
    await run(async () => {
      if (running) await setTimeout(TIME_TO_QUIT_MS);
      await running?.close();
      running = await playwright.chromium.launchPersistentContext(profile, {
        ...LAUNCH_OPTIONS,
        ...PHONE,
        baseURL,
      });
      const page = await running.newPage();
      await page.goto('/');
      return page;
    });
    await running?.close();
    rmSync(profile, { recursive: true });
  },
});

export { expect };
