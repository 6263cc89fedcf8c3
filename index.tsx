import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { createBarwright } from '@/Barwright';
import { cacheFileWriter, systemSharer } from '@/phone/sharing';
import { systemClock } from '@/state/services';
import { DATABASE_NAME, openSqliteStorage } from '@/storage/sqliteStorage';

registerRootComponent(
  createBarwright({
    openStorage: async () =>
      openSqliteStorage(await openDatabaseAsync(DATABASE_NAME), randomUUID, systemClock),
    fileWriter: cacheFileWriter,
    sharer: systemSharer,
    newId: randomUUID,
    now: systemClock,
  }),
);
