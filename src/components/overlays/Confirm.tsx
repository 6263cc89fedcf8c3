import type { ReactNode } from 'react';

import { Button } from '../primitives/Button';
import { Text } from '../primitives/Text';
import { Card } from './Card';
import { DestructiveButton } from './DestructiveButton';
import { useOverlay } from './useOverlay';

interface ConfirmProps {
  readonly title: string;
  readonly message: string;
  readonly cancelLabel?: string;
  readonly confirmLabel: string;
  readonly onConfirm: () => unknown;
}

/** Asks before something is lost for good. */
export function Confirm({
  title,
  message,
  cancelLabel = 'Cancel',
  confirmLabel,
  onConfirm,
}: ConfirmProps): ReactNode {
  const { close } = useOverlay();
  const buttons = (
    <>
      <Button label={cancelLabel} look="plain" onPress={close} />
      <DestructiveButton label={confirmLabel} onPress={() => close(onConfirm)} />
    </>
  );
  return (
    <Card title={title} buttons={buttons}>
      <Text variant="label" color="grey">
        {message}
      </Text>
    </Card>
  );
}
