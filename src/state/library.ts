import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock, Project, ProjectDocument } from '@/project/records';
import { createQueue } from '@/storage/queue';
import type { ProjectRepository } from '@/storage/repository';
import type { Timeline } from '@/timing/timeline';
import { embedName } from '@/wording/names';

import { deriveOpenProject, type OpenProject, type LastEdit } from './openProject';
import type { Toasts } from './toasts';

export interface LibraryState {
  /** Most recently edited first. */
  readonly projects: readonly Project[];
  readonly openId: string | undefined;
  /** What opening `openId` gave. */
  readonly open: OpenProject | 'missing' | 'damaged';
}

export interface Edit {
  /** Completes "Undo …". */
  readonly label: string;
  readonly apply: (doc: ProjectDocument) => ProjectDocument;
  /** The event that lists should bring into view. */
  readonly eventId?: string;
  /** Said in a toast that offers Undo. */
  readonly report?: (before: Timeline, after: Timeline) => string;
}

/** A write resolves to whether it was saved. It never rejects: a failure shows a toast. */
export interface Library {
  readonly store: StoreApi<LibraryState>;
  open(projectId: string): Promise<void>;
  /** The open project, once every write asked for so far has ended. */
  whenSaved(projectId: string): Promise<OpenProject | undefined>;
  add(doc: ProjectDocument): Promise<boolean>;
  edit(projectId: string, edit: Edit): Promise<boolean>;
  undo(projectId: string): Promise<boolean>;
  duplicate(projectId: string): Promise<boolean>;
  remove(projectId: string): Promise<boolean>;
}

const WRITE_FAILED =
  'That could not be saved, and nothing has changed. Check your free space and try again.';

export async function loadLibrary(
  repository: ProjectRepository,
  toasts: Toasts,
  now: Clock,
): Promise<Library> {
  const projects = await repository.list();
  const store = createStore<LibraryState>(() => ({ projects, openId: undefined, open: 'missing' }));
  // Each action starts from what the one before it left, and the store changes only after a save.
  const enqueue = createQueue();
  const duplicatesUnderWay = new Map<string, Promise<boolean>>();

  function write(job: () => Promise<boolean>): Promise<boolean> {
    return enqueue(job).catch(() => {
      toasts.show({ message: WRITE_FAILED, isError: true });
      return false;
    });
  }

  function ifOpen(projectId: string): OpenProject | undefined {
    const { openId, open } = store.getState();
    return openId === projectId && typeof open === 'object' ? open : undefined;
  }

  function listWithout(projectId: string): Project[] {
    return store.getState().projects.filter(({ id }) => id !== projectId);
  }

  function withdrawUndoOffer(): void {
    if (toasts.store.getState().toast?.onUndo) toasts.dismiss();
  }

  async function commit(
    edited: ProjectDocument,
    stored?: ProjectDocument,
    lastEdit?: LastEdit,
  ): Promise<true> {
    const project = { ...edited.project, updatedAt: now() };
    const doc = { ...edited, project };
    await repository.save(doc, stored);
    toasts.dismiss();
    store.setState({
      projects: [project, ...listWithout(project.id)],
      ...(ifOpen(project.id) && { open: deriveOpenProject(doc, lastEdit) }),
    });
    return true;
  }

  async function open(projectId: string): Promise<void> {
    if (ifOpen(projectId)) return;
    const opened = await repository.get(projectId).then(
      (doc) => (doc ? deriveOpenProject(doc) : ('missing' as const)),
      () => 'damaged' as const,
    );
    withdrawUndoOffer();
    store.setState({ openId: projectId, open: opened });
  }

  async function edit(
    projectId: string,
    { label, apply, eventId, report }: Edit,
  ): Promise<boolean> {
    const before = ifOpen(projectId)?.timeline;
    const stored = before?.doc ?? (await repository.get(projectId));
    if (!stored) {
      toasts.show({ message: 'That project has been deleted.', isError: true });
      return false;
    }
    const edited = apply(stored);
    if (edited === stored) return true;
    await commit(edited, stored, { label, eventId, before: stored });
    const after = ifOpen(projectId)?.timeline;
    if (report && before && after) {
      toasts.show({
        message: report(before, after),
        onUndo: () => void write(() => undo(projectId)),
      });
    }
    return true;
  }

  async function undo(projectId: string): Promise<boolean> {
    const current = ifOpen(projectId);
    if (!current?.lastEdit) return false;
    await commit(current.lastEdit.before, current.timeline.doc);
    toasts.show({ message: `Undone: ${current.lastEdit.label}.` });
    return true;
  }

  async function duplicate(projectId: string): Promise<true> {
    const copy = await repository.duplicate(projectId);
    store.setState({ projects: [copy, ...listWithout(copy.id)] });
    toasts.show({ message: `Created ${embedName(copy.name)}.` });
    return true;
  }

  async function remove(projectId: string): Promise<true> {
    await repository.delete(projectId);
    toasts.dismiss();
    const wasOpen = store.getState().openId === projectId;
    store.setState({
      projects: listWithout(projectId),
      ...(wasOpen && { openId: undefined, open: 'missing' }),
    });
    return true;
  }

  return {
    store,
    open: (projectId) => enqueue(() => open(projectId)),
    whenSaved: (projectId) => enqueue(async () => ifOpen(projectId)),
    add: (doc) => write(() => commit(doc)),
    edit: (projectId, change) => write(() => edit(projectId, change)),
    undo: (projectId) => write(() => undo(projectId)),
    remove: (projectId) => write(() => remove(projectId)),
    duplicate(projectId) {
      // Every other write is the same done twice; a double tap here must join the first.
      const copying =
        duplicatesUnderWay.get(projectId) ??
        write(() => duplicate(projectId)).finally(() => duplicatesUnderWay.delete(projectId));
      duplicatesUnderWay.set(projectId, copying);
      return copying;
    },
  };
}
