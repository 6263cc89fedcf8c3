import { useCallback, type ReactElement } from 'react';

import { useApp } from '@/state/app';
import type { OpenProject } from '@/state/openProject';

import { useWorkspace } from './useWorkspace';

type ShowSheet = (make: (project: OpenProject) => ReactElement | undefined) => void;

/** A sheet keeps the project that it opened with, so it first waits for any write under way. */
export function useProjectSheet(): ShowSheet {
  const { library, overlays } = useApp();
  const { id } = useWorkspace().project.timeline.doc.project;
  return useCallback<ShowSheet>(
    async (make) => {
      const project = await library.whenSaved(id);
      const sheet = project && make(project);
      if (sheet) overlays.show(sheet);
    },
    [id, library, overlays],
  );
}
