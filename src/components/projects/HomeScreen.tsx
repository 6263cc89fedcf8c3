import type { ReactNode } from 'react';

import { useLibrary } from '@/state/app';
import { useWindowShape } from '@/theme/metrics';

import { Page } from '../primitives/Page';
import { Placeholder } from '../primitives/Placeholder';
import { ProjectList } from './ProjectList';

/** The project list, or the empty workspace beside it. */
export function HomeScreen(): ReactNode {
  const hasProjects = useLibrary((state) => state.projects.length > 0);
  if (useWindowShape() !== 'split') return <ProjectList />;
  return (
    <Page>
      <Placeholder
        icon="tempo"
        title="Barwright"
        message={`${hasProjects ? 'Choose' : 'Create'} a project, and its tempo and meter map opens here.`}
      />
    </Page>
  );
}
