import type { LaunchOptions } from '@playwright/test';
import { sync as findOnPath } from 'which';

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => findOnPath(name, { nothrow: true }))
    .find(Boolean);

if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');

/** How the tests, the benchmark and the picture commands start the browser. */
export const launchOptions: LaunchOptions = {
  executablePath,
  // Neither the app nor the browser itself gets to look up any host.
  args: [
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
};
