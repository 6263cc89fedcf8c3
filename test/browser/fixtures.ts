import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { chromium, test as base, expect, type BrowserContext } from '@playwright/test';

import { launchOptions } from '../../dev/chromium';
import { User } from './user';

interface Fixtures {
  /** Fails the test on any console error, and on any request to another origin. */
  watch: (context: BrowserContext) => void;
  /** The console errors that a test causes on purpose. */
  expectedError: RegExp | undefined;
  /** At the empty project list of a fresh install. */
  user: User;
  /** A whole browser on a profile of its own. A force-quit gives it no chance to finish a write. */
  device: { launch: () => Promise<User>; forceQuit: () => Promise<void> };
}

export { expect };

export const test = base.extend<Fixtures>({
  expectedError: [undefined, { option: true }],

  async watch({ baseURL, expectedError }, provide) {
    const faults: string[] = [];
    await provide((context) => {
      context.on('weberror', (error) => faults.push(String(error.error())));
      context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
      context.on(
        'request',
        (request) =>
          new URL(request.url()).origin !== baseURL && faults.push(`Request to ${request.url()}`),
      );
      context.on('page', (page) =>
        page.on('websocket', (socket) => faults.push(`Socket to ${socket.url()}`)),
      );
    });
    expect(faults.filter((fault) => !expectedError?.test(fault))).toEqual([]);
  },

  async context({ context, watch }, provide) {
    watch(context);
    await provide(context);
  },

  async user({ page }, provide) {
    const user = new User(page);
    await user.start();
    await provide(user);
  },

  async device({ watch }, provide) {
    const profile = mkdtempSync(join(tmpdir(), 'barwright-profile-'));
    let context: BrowserContext | undefined;
    await provide({
      async launch() {
        context = await chromium.launchPersistentContext(profile, launchOptions);
        watch(context);
        return new User(await context.newPage());
      },
      async forceQuit() {
        const closed = new Promise((resolve) => context!.once('close', resolve));
        // Only this browser's own processes carry this folder in their command line.
        execFileSync('pkill', ['-KILL', '-f', `user-data-dir=${profile}`]);
        await closed;
      },
    });
    await context?.close();
    rmSync(profile, { recursive: true, maxRetries: 3 });
  },
});
