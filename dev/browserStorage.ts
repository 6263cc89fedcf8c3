import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { systemClock } from '@/state/services';
import type { Storage } from '@/storage/repository';
import { DATABASE_NAME, openSqliteStorage } from '@/storage/sqliteStorage';

const database = openDatabaseAsync(DATABASE_NAME);

export async function openStorage(): Promise<Storage> {
  return openSqliteStorage(await database, randomUUID, systemClock);
}

/** Runs one statement on the app's own connection, behind the app's back. */
export async function sql(statement: string): Promise<unknown[]> {
  return (await database).getAllAsync(statement);
}
