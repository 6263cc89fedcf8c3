import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { useApp } from '@/state/app';
import type { OpenFailure } from '@/storage/openFailure';

import { Page } from '../primitives/Page';
import { Placeholder, type PlaceholderProps } from '../primitives/Placeholder';
import { goToProjectList } from './navigation';

type Explanation = Pick<PlaceholderProps, 'title' | 'message'>;

const OPEN_FAILURES: Record<OpenFailure, Explanation> = {
  newerRelease: {
    title: 'Barwright needs an update',
    message:
      'A newer version of Barwright saved your projects. They are untouched: update the app to open them.',
  },
  openElsewhere: {
    title: 'Barwright is already open',
    message: 'Your projects are in use in another tab or window. Close it, then try again.',
  },
  damaged: {
    title: 'Your projects cannot be read',
    message:
      'The file that holds them is damaged. Barwright has left it as it is. Keep the app installed, since removing it deletes that file.',
  },
  unreachable: {
    title: 'Your projects cannot be opened',
    message:
      'This device’s storage is full or out of reach. Nothing has been changed. Free some space, then try again.',
  },
};

const DEAD_ENDS = {
  missing: {
    title: 'Project not found',
    message: 'It has been deleted, or the link is from another device.',
  },
  damaged: {
    title: 'This project cannot be read',
    message:
      'Part of it is damaged. Barwright has left it as it is, and your other projects are not affected.',
  },
  unknownRoute: {
    title: 'Nothing here',
    message: 'That link does not lead to any part of Barwright.',
  },
} satisfies Record<string, Explanation>;

function ProblemScreen(props: Omit<PlaceholderProps, 'icon'>): ReactNode {
  return (
    <Page>
      <Placeholder icon="warning" {...props} />
    </Page>
  );
}

/** Retrying restarts the app: after a failed opening, a browser's SQLite recovers in no other way. */
export function OpenFailureScreen({ cause }: { readonly cause: OpenFailure }): ReactNode {
  return (
    <ProblemScreen
      {...OPEN_FAILURES[cause]}
      action={{ label: 'Try again', onPress: reloadAppAsync }}
    />
  );
}

export function DeadEndScreen({ cause }: { readonly cause: keyof typeof DEAD_ENDS }): ReactNode {
  return (
    <ProblemScreen
      {...DEAD_ENDS[cause]}
      action={{ label: 'Back to projects', onPress: goToProjectList }}
    />
  );
}

export function CrashScreen({ retry }: Partial<ErrorBoundaryProps>): ReactNode {
  const { overlays } = useApp();

  async function recover(): Promise<void> {
    overlays.store.setState({ stack: [] });
    await retry?.();
    goToProjectList();
  }

  return (
    <ProblemScreen
      title="This screen could not be shown"
      message="Everything you saved is still there."
      action={{ label: 'Back to projects', onPress: recover }}
    />
  );
}
