import { useEffect, type ReactNode } from 'react';
import { BackHandler, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';

import { themedStyles } from '@/theme/themed';

import { Fade } from './Fade';
import { ToastSlot } from './ToastSlot';
import { useOverlay } from './useOverlay';

interface LayerProps {
  readonly title: string;
  /** Called for a tap outside, for Escape and for Android's back button. */
  readonly onDismiss: () => void;
  readonly children: ReactNode;
}

/** Here `Modal` traps focus, restores it and handles Escape. */
function BrowserFrame({ title, onDismiss, children }: LayerProps): ReactNode {
  const { isTop } = useOverlay();
  return (
    <Modal transparent aria-label={title} aria-hidden={!isTop} onRequestClose={onDismiss}>
      {/* Takes the first focus: a field that is still off screen would drag the sheet into view. */}
      <View tabIndex={-1} style={useStyles().frame}>
        {children}
      </View>
    </Modal>
  );
}

/** A native `Modal` is a window of its own, and iOS cannot swap one for another, so this is a plain view. */
function PhoneFrame({ onDismiss, children }: LayerProps): ReactNode {
  const { isTop } = useOverlay();
  useEffect(() => {
    if (!isTop) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => listener.remove();
  }, [isTop, onDismiss]);

  return (
    <View
      collapsable={false}
      accessibilityViewIsModal={isTop}
      aria-hidden={!isTop}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

const Frame = Platform.OS === 'web' ? BrowserFrame : PhoneFrame;

/** Dims and blocks all that lies under a sheet or a card. */
export function Layer({ title, onDismiss, children }: LayerProps): ReactNode {
  const styles = useStyles();
  const { isTop, hasArrived, isLeaving } = useOverlay();
  const dismiss = (): void => (isLeaving ? undefined : onDismiss());

  return (
    <Frame title={title} onDismiss={dismiss}>
      <Fade style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={hasArrived ? dismiss : undefined}
          style={styles.scrim}
        />
      </Fade>
      {children}
      {isLeaving && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      {isTop && <ToastSlot />}
    </Frame>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  scrim: { flex: 1, cursor: 'auto', backgroundColor: palette.scrim },
}));
