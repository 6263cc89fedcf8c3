export type SqlValue = string | number | null;

/** The part of an expo-sqlite connection that storage uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

/** Unlike `withTransactionAsync`, this reports the first error and not a failed rollback. */
export async function inTransaction<T>(db: Database, work: () => Promise<T>): Promise<T> {
  try {
    await db.execAsync('BEGIN IMMEDIATE');
    const result = await work();
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and says so by throwing.
    await db.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
