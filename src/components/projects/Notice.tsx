import type { ReactNode } from 'react';

import { useApp } from '@/state/app';

import { version } from '../../../package.json';
import { Sheet } from '../overlays/Sheet';
import { useOverlay } from '../overlays/useOverlay';
import { Button } from '../primitives/Button';
import { Text } from '../primitives/Text';

/** Shown at each launch until it is accepted, and from the project list's menu. */
export function Notice(): ReactNode {
  const { notice, toasts } = useApp();
  const { close } = useOverlay();

  async function accept(): Promise<void> {
    await notice.markSeen().catch(() => {
      toasts.show({
        message: 'That could not be saved, so this notice may appear again.',
        isError: true,
      });
    });
    close();
  }

  return (
    <Sheet
      title="About Barwright"
      height={296}
      footer={<Button label="I understand" onPress={accept} />}
    >
      <Text variant="headline">Timing estimates are planning aids</Text>
      <Text variant="label">
        Before you rely on a time, verify sync, frame rate, how your DAW reads ramps, and the final
        session data.
      </Text>
      <Text variant="footnote" color="grey">
        Barwright sends nothing unless you export it.{'\n'}Version {version}
      </Text>
    </Sheet>
  );
}
