import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { createDelivery, type Deliver } from '@/export/delivery';
import type { Clock, IdSource } from '@/project/records';
import type { NoticeRecord } from '@/storage/repository';

import { loadLibrary, type Library, type LibraryState } from './library';
import { createOverlays, type Overlays } from './overlays';
import type { Services } from './services';
import { createToasts, type Toasts } from './toasts';

/** The running app: its stores and services, as every screen sees them. */
export interface App {
  readonly library: Library;
  readonly toasts: Toasts;
  readonly overlays: Overlays;
  readonly deliver: Deliver;
  readonly notice: NoticeRecord;
  readonly newId: IdSource;
  readonly now: Clock;
}

export async function startApp({
  openStorage,
  fileWriter,
  sharer,
  newId,
  now,
}: Services): Promise<App> {
  const { projects, notice } = await openStorage();
  const toasts = createToasts();
  return {
    library: await loadLibrary(projects, toasts, now),
    toasts,
    overlays: createOverlays(toasts),
    deliver: createDelivery(fileWriter, sharer),
    notice,
    newId,
    now,
  };
}

export const AppContext = createContext<App | undefined>(undefined);

export function useApp(): App {
  return use(AppContext)!;
}

export function useLibrary<T>(select: (state: LibraryState) => T): T {
  return useStore(useApp().library.store, select);
}
