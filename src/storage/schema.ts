import { inTransaction, type Database } from './database';

/** Entry N takes the schema from version N to N + 1. A released entry never changes. */
const MIGRATIONS: readonly string[] = [
  `CREATE TABLE projects (
     id TEXT PRIMARY KEY,
     name TEXT NOT NULL,
     revisionOf TEXT,
     revisionLabel TEXT NOT NULL,
     lengthBars INTEGER NOT NULL,
     ppq INTEGER NOT NULL,
     createdAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL
   ) STRICT, WITHOUT ROWID;

   CREATE TABLE tempo_events (
     projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
     id TEXT NOT NULL,
     bar INTEGER NOT NULL,
     beat INTEGER NOT NULL,
     tick INTEGER NOT NULL,
     rank INTEGER NOT NULL,
     bpm REAL NOT NULL,
     curve TEXT NOT NULL,
     PRIMARY KEY (projectId, id)
   ) STRICT, WITHOUT ROWID;

   CREATE TABLE meter_events (
     projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
     id TEXT NOT NULL,
     bar INTEGER NOT NULL,
     rank INTEGER NOT NULL,
     numerator INTEGER NOT NULL,
     denominator INTEGER NOT NULL,
     PRIMARY KEY (projectId, id)
   ) STRICT, WITHOUT ROWID;

   CREATE TABLE markers (
     projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
     id TEXT NOT NULL,
     bar INTEGER NOT NULL,
     beat INTEGER NOT NULL,
     tick INTEGER NOT NULL,
     rank INTEGER NOT NULL,
     name TEXT NOT NULL,
     category TEXT NOT NULL,
     note TEXT NOT NULL,
     PRIMARY KEY (projectId, id)
   ) STRICT, WITHOUT ROWID;

   CREATE TABLE settings (noticeSeen INTEGER NOT NULL) STRICT;
   INSERT INTO settings VALUES (0);`,
];

export class NewerSchemaError extends Error {}

export async function migrate(db: Database): Promise<void> {
  const [header] = await db.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const stored = header!.user_version;
  if (stored > MIGRATIONS.length) throw new NewerSchemaError(`Schema version ${stored}`);
  for (let version = stored; version < MIGRATIONS.length; version++) {
    await inTransaction(db, () =>
      db.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
}
