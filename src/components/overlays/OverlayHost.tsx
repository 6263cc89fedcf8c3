import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/state/app';
import type { Overlay } from '@/state/overlays';
import { DOUBLE_TAP_MS, MOTION_MS } from '@/theme/metrics';

import { CrashScreen } from '../frame/ProblemScreens';
import { ToastSlot } from './ToastSlot';
import { OverlayContext } from './useOverlay';

/** Lays sheets, dialogs and the toast over the screens. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const { stack } = useStore(useApp().overlays.store);
  const isCovered = stack.length > 0;
  return (
    <>
      {/* In a browser, aria-modal on the overlay does this. */}
      <View
        aria-hidden={isCovered && Platform.OS !== 'web'}
        collapsable={false}
        style={styles.screens}
      >
        {children}
      </View>
      {stack.map((overlay) => (
        <Presence key={overlay.key} overlay={overlay} isTop={overlay === stack.at(-1)} />
      ))}
      {!isCovered && <ToastSlot />}
    </>
  );
}

function Crashed(): ReactNode {
  return (
    <View style={StyleSheet.absoluteFill}>
      <CrashScreen />
    </View>
  );
}

interface PresenceProps {
  readonly overlay: Overlay;
  readonly isTop: boolean;
}

/** Keeps a closing overlay up while it animates, which also swallows the second half of a double tap. */
function Presence({ overlay, isTop }: PresenceProps): ReactNode {
  const { overlays } = useApp();
  const [leaving, setLeaving] = useState<{ next?: () => unknown }>();

  const [hasArrived, setHasArrived] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasArrived(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (!leaving) return undefined;
    Keyboard.dismiss();
    const timer = setTimeout(() => {
      overlays.remove(overlay.key);
      leaving.next?.();
    }, MOTION_MS);
    return () => clearTimeout(timer);
  }, [leaving, overlay.key, overlays]);

  const close = (next?: () => unknown): void => setLeaving((earlier) => earlier ?? { next });
  return (
    <OverlayContext value={{ isTop, hasArrived, isLeaving: leaving !== undefined, close }}>
      <ErrorBoundary FallbackComponent={Crashed}>{overlay.content}</ErrorBoundary>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
