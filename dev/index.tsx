import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';

import { createBarwright } from '@/Barwright';
import { systemClock } from '@/state/services';

import { openStorage, sql } from './browserStorage';
import { blobWriter, downloader, failExports } from './download';
import { LoadPage } from './LoadPage';

const consoleTools = { sql, failExports };

declare global {
  /** For trying failures by hand and from the browser tests. */
  var barwright: typeof consoleTools;
}
globalThis.barwright = consoleTools;

registerRootComponent(
  location.pathname === '/load'
    ? LoadPage
    : createBarwright({
        openStorage,
        fileWriter: blobWriter,
        sharer: downloader,
        newId: randomUUID,
        now: systemClock,
      }),
);
