// Rows cross to and from SQLite as one JSON array a statement: a call for each row is some thirty
// times slower.
import type { Marker, MeterEvent, Project, ProjectEvent, TempoEvent } from '@/project/records';

import type { Database } from './database';

/** Columns are named after the record's fields. */
export interface Table<Row> {
  readonly name: string;
  readonly key: readonly (keyof Row & string)[];
  readonly values: readonly (keyof Row & string)[];
  readonly order: string;
}

export const PROJECTS: Table<Project> = {
  name: 'projects',
  key: ['id'],
  values: ['name', 'revisionOf', 'revisionLabel', 'lengthBars', 'ppq', 'createdAt', 'updatedAt'],
  order: 'updatedAt DESC, id',
};

export const TEMPO_EVENTS: Table<TempoEvent> = {
  name: 'tempo_events',
  key: ['projectId', 'id'],
  values: ['bar', 'beat', 'tick', 'rank', 'bpm', 'curve'],
  order: 'bar, beat, tick, rank',
};

export const METER_EVENTS: Table<MeterEvent> = {
  name: 'meter_events',
  key: ['projectId', 'id'],
  values: ['bar', 'rank', 'numerator', 'denominator'],
  order: 'bar, rank',
};

export const MARKERS: Table<Marker> = {
  name: 'markers',
  key: ['projectId', 'id'],
  values: ['bar', 'beat', 'tick', 'rank', 'name', 'category', 'note'],
  order: 'bar, beat, tick, rank',
};

/** One project's rows, or with no id every row. */
export async function readRows<Row>(
  db: Database,
  table: Table<Row>,
  projectId?: string,
): Promise<Row[]> {
  const fields = [...table.key, ...table.values].map((column) => `'${column}', ${column}`);
  const filter = projectId === undefined ? '' : `WHERE ${table.key[0]} = ?`;
  const [result] = await db.getAllAsync<{ records: string }>(
    `SELECT json_group_array(json_object(${fields.join()}) ORDER BY ${table.order}) AS records
     FROM ${table.name} ${filter}`,
    projectId === undefined ? [] : [projectId],
  );
  return JSON.parse(result!.records) as Row[];
}

export async function upsertRows<Row>(
  db: Database,
  table: Table<Row>,
  rows: readonly Row[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = [...table.key, ...table.values];
  await db.runAsync(
    `INSERT INTO ${table.name} (${columns.join()})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join()} FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET ${table.values.map((column) => `${column} = excluded.${column}`).join()}`,
    [JSON.stringify(rows.map((row) => columns.map((column) => row[column])))],
  );
}

/** Writes the events that are not among the stored objects, and deletes those that have gone. */
export async function writeChangedEvents<E extends ProjectEvent>(
  db: Database,
  table: Table<E>,
  events: readonly E[],
  stored: readonly E[],
): Promise<void> {
  if (events === stored) return;
  const outdated = new Set(stored);
  const changed = events.filter((event) => !outdated.delete(event));
  const changedIds = new Set(changed.map(({ id }) => id));
  const gone = [...outdated].filter(({ id }) => !changedIds.has(id));
  if (gone[0]) {
    await db.runAsync(
      `DELETE FROM ${table.name} WHERE projectId = ? AND id IN (SELECT value FROM json_each(?))`,
      [gone[0].projectId, JSON.stringify(gone.map(({ id }) => id))],
    );
  }
  await upsertRows(db, table, changed);
}
