import type { ProjectDocument } from '@/project/records';
import { loadLibrary, type Library } from '@/state/library';
import { createToasts } from '@/state/toasts';
import { openSqliteStorage } from '@/storage/sqliteStorage';

import { countingIds, tickingClock } from '../standIns/ids';
import { openTestDatabase } from './sqlite';

/** The project as the screens have it. */
export function shownProject(library: Library) {
  const { open } = library.store.getState();
  return typeof open === 'object' ? open.timeline.doc : undefined;
}

/** The app's state on real SQLite, with one project stored and open. */
export async function libraryWith(doc: ProjectDocument) {
  const [db, now, toasts] = [await openTestDatabase(), tickingClock(), createToasts()];
  const { projects } = await openSqliteStorage(db, countingIds('copy'), now);
  await projects.save(doc);
  const library = await loadLibrary(projects, toasts, now);
  await library.open(doc.project.id);
  return { db, projects, library, toast: () => toasts.store.getState().toast };
}
