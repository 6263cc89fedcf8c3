import { createContext, use } from 'react';
import type { StoreApi } from 'zustand';

import type { Position } from '@/project/records';
import type { OpenProject } from '@/state/openProject';

export interface Workspace {
  readonly project: OpenProject;
  /** A store of its own, so that moving the cursor redraws the Map alone. */
  readonly cursor: StoreApi<Position>;
}

export const WorkspaceContext = createContext<Workspace | undefined>(undefined);

export function useWorkspace(): Workspace {
  return use(WorkspaceContext)!;
}
