import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { WorkspaceScreen } from '@/components/workspace/WorkspaceScreen';

export { CrashScreen as ErrorBoundary } from '@/components/frame/ProblemScreens';

export default function ProjectRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WorkspaceScreen projectId={id} />;
}
