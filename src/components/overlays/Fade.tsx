import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_MS } from '@/theme/metrics';

import { useOverlay } from './useOverlay';

/** Fades in and out with its overlay. Reanimated skips the fade when the system asks for less motion. */
export function Fade({ style, children }: ViewProps): ReactNode {
  const { isLeaving } = useOverlay();
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withTiming(isLeaving ? 0 : 1, { duration: MOTION_MS }));
  }, [isLeaving, opacity]);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[style, fade]}>{children}</Animated.View>;
}
