import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useApp } from '@/state/app';
import { GUTTER, HAIRLINE, useWindowShape } from '@/theme/metrics';
import { themedStyles } from '@/theme/themed';

import { Announced } from '../primitives/Announced';
import { Button } from '../primitives/Button';
import { Icon } from '../primitives/Icon';
import { IconButton } from '../primitives/IconButton';

const BRIEF_MS = 4000;
const LONG_MS = 10_000;

/** Shows the current toast, clear of the tabs and of each screen's main buttons. */
export function ToastSlot(): ReactNode {
  const styles = useStyles();
  const { toasts } = useApp();
  const { toast } = useStore(toasts.store);
  const bottom = useSafeAreaInsets().bottom + (useWindowShape() === 'low' ? 72 : 140);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(toasts.dismiss, toast.isError || toast.onUndo ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  if (!toast) return null;
  return (
    <View style={[styles.slot, { bottom }]}>
      <View key={toast.serial} style={styles.toast}>
        {toast.isError && <Icon name="fail" color="fail" />}
        <Announced variant="label" style={styles.message}>
          {toast.message}
        </Announced>
        {toast.onUndo && <Button label="Undo" look="plain" onPress={toast.onUndo} />}
        <IconButton icon="close" label="Dismiss" color="grey" onPress={toasts.dismiss} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  slot: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 440,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 10,
    paddingRight: 4,
    paddingVertical: 4,
    borderRadius: 20,
    borderWidth: HAIRLINE,
    borderColor: palette.hairline,
    backgroundColor: palette.raised,
    boxShadow: `0 8px 24px ${palette.shadow}`,
  },
  message: { flex: 1, padding: 8 },
}));
