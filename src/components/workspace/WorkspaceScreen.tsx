import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { createStore } from 'zustand';

import { OPENING } from '@/project/records';
import { useApp, useLibrary } from '@/state/app';
import type { OpenProject } from '@/state/openProject';

import { DeadEndScreen } from '../frame/ProblemScreens';
import { Page } from '../primitives/Page';
import { WorkspaceContext } from './useWorkspace';
import { WorkspaceHeader } from './WorkspaceHeader';
import { WorkspaceTabs } from './WorkspaceTabs';

function OpenWorkspace({ project }: { readonly project: OpenProject }): ReactNode {
  const [cursor] = useState(() => createStore(() => OPENING));
  const workspace = useMemo(() => ({ project, cursor }), [project, cursor]);
  return (
    <WorkspaceContext value={workspace}>
      <WorkspaceHeader />
      <WorkspaceTabs />
    </WorkspaceContext>
  );
}

export function WorkspaceScreen({ projectId }: { readonly projectId: string }): ReactNode {
  const { library } = useApp();
  const open = useLibrary((state) => (state.openId === projectId ? state.open : undefined));
  useFocusEffect(useCallback(() => void library.open(projectId), [library, projectId]));

  if (typeof open === 'string') return <DeadEndScreen cause={open} />;
  return (
    <Page>
      {open ? (
        <OpenWorkspace key={projectId} project={open} />
      ) : (
        <ActivityIndicator aria-label="Opening the project" style={styles.waiting} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ waiting: { flex: 1 } });
