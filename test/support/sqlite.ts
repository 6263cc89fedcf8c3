import initSqlJs from 'sql.js';

import type { SqlValue } from '@/storage/database';

/** Real SQLite behind expo-sqlite's calls. `failWhen` makes a statement fail before it runs. */
export async function openTestDatabase(bytes?: Uint8Array) {
  const sqlite = new (await initSqlJs()).Database(bytes);

  async function run(sql: string, params?: SqlValue[]) {
    // Yielding lets overlapping callers interleave, as they do on a device.
    await new Promise(setImmediate);
    db.statements.push(sql);
    if (db.failWhen(sql)) throw new Error(`Told to fail: ${sql.slice(0, 30)}`);
    const [result] = sqlite.exec(sql, params);
    return (result?.values ?? []).map((row) =>
      Object.fromEntries(row.map((value, index) => [result!.columns[index], value])),
    );
  }

  const db = {
    statements: [] as string[],
    failWhen: (_sql: string) => false,
    execAsync: async (sql: string) => void (await run(sql)),
    runAsync: run,
    getAllAsync: run,
    scalar: (sql: string) => sqlite.exec(sql)[0]?.values[0]?.[0] as number,
    bytes: () => sqlite.export(),
  };
  return db;
}
