import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '../primitives/Button';
import { useOverlay } from './useOverlay';

/** Takes no tap until its overlay has arrived, because it may arrive under a double tap. */
export function DestructiveButton(props: Omit<ButtonProps, 'look'>): ReactNode {
  return (
    <View style={{ pointerEvents: useOverlay().hasArrived ? 'auto' : 'none' }}>
      <Button {...props} look="destructive" />
    </View>
  );
}
