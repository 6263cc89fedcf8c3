import type { Clock, IdSource, Project, ProjectDocument } from '@/project/records';
import { nextRevision } from '@/project/revisions';

import { inTransaction, type Database } from './database';
import { createQueue } from './queue';
import type { Storage } from './repository';
import { migrate } from './schema';
import { isReadable } from './soundness';
import {
  MARKERS,
  METER_EVENTS,
  PROJECTS,
  TEMPO_EVENTS,
  readRows,
  upsertRows,
  writeChangedEvents,
} from './tables';

export const DATABASE_NAME = 'barwright.db';

async function readDocument(db: Database, id: string): Promise<ProjectDocument | undefined> {
  const [project] = await readRows(db, PROJECTS, id);
  if (!project) return undefined;
  const doc = {
    project,
    tempo: await readRows(db, TEMPO_EVENTS, id),
    meter: await readRows(db, METER_EVENTS, id),
    markers: await readRows(db, MARKERS, id),
  };
  if (!isReadable(doc)) throw new Error(`Project ${id} is damaged`);
  return doc;
}

async function writeDocument(
  db: Database,
  doc: ProjectDocument,
  stored?: ProjectDocument,
): Promise<void> {
  await upsertRows(db, PROJECTS, [doc.project]);
  await writeChangedEvents(db, TEMPO_EVENTS, doc.tempo, stored?.tempo ?? []);
  await writeChangedEvents(db, METER_EVENTS, doc.meter, stored?.meter ?? []);
  await writeChangedEvents(db, MARKERS, doc.markers, stored?.markers ?? []);
}

export async function openSqliteStorage(
  db: Database,
  newId: IdSource,
  now: Clock,
): Promise<Storage> {
  await db.execAsync('PRAGMA foreign_keys = ON');
  await migrate(db);

  // On one connection, a statement that overlapped a transaction would share its rollback.
  const enqueue = createQueue();
  const write = <T>(work: () => Promise<T>): Promise<T> => enqueue(() => inTransaction(db, work));

  async function duplicate(id: string): Promise<Project> {
    const source = await readDocument(db, id);
    if (!source) throw new Error(`Project ${id} is missing`);
    const copy = nextRevision(source, await readRows(db, PROJECTS), newId, now());
    await writeDocument(db, copy);
    return copy.project;
  }

  return {
    projects: {
      list: () => enqueue(() => readRows(db, PROJECTS)),
      get: (id) => enqueue(() => readDocument(db, id)),
      save: (doc, stored) =>
        write(async () =>
          writeDocument(db, doc, stored ?? (await readDocument(db, doc.project.id))),
        ),
      delete: (id) =>
        write(async () => {
          await db.runAsync('DELETE FROM projects WHERE id = ?', [id]);
        }),
      duplicate: (id) => write(() => duplicate(id)),
    },
    notice: {
      wasSeen: () =>
        enqueue(
          async () =>
            (await db.getAllAsync('SELECT 1 FROM settings WHERE noticeSeen', [])).length > 0,
        ),
      markSeen: () => write(() => db.execAsync('UPDATE settings SET noticeSeen = 1')),
    },
  };
}
