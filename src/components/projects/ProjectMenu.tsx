import type { ReactNode } from 'react';

import type { Project } from '@/project/records';
import { useApp } from '@/state/app';
import { embedName } from '@/wording/names';

import { goToProject, goToProjectList } from '../frame/navigation';
import { Confirm } from '../overlays/Confirm';
import { Menu } from '../overlays/Menu';
import { RenameDialog } from './RenameDialog';

interface ProjectMenuProps {
  readonly project: Project;
  /** Its workspace is on screen, and must go if the project does. */
  readonly isShown: boolean;
  readonly onOpen: () => void;
}

export function ProjectMenu({ project, isShown, onOpen }: ProjectMenuProps): ReactNode {
  const { library, overlays } = useApp();

  // A revision is made to be changed, so it takes the original's place in the workspace.
  async function duplicate(): Promise<void> {
    if ((await library.duplicate(project.id)) && isShown)
      goToProject(library.store.getState().projects[0]!.id);
  }

  async function remove(): Promise<void> {
    if ((await library.remove(project.id)) && isShown) goToProjectList();
  }

  const confirmDelete = (
    <Confirm
      title={`Delete “${embedName(project.name)}”?`}
      message="All its events go with it. This cannot be undone."
      confirmLabel="Delete"
      onConfirm={remove}
    />
  );

  return (
    <Menu
      title={project.name}
      items={[
        { label: 'Open', icon: 'open', onChoose: onOpen },
        {
          label: 'Duplicate as revision',
          icon: 'duplicate',
          isImmediate: true,
          onChoose: duplicate,
        },
        {
          label: 'Rename',
          icon: 'rename',
          onChoose: () => overlays.show(<RenameDialog project={project} />),
        },
        {
          label: 'Delete',
          icon: 'delete',
          isDestructive: true,
          onChoose: () => overlays.show(confirmDelete),
        },
      ]}
    />
  );
}
