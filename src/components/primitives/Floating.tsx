import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/themed';

/** The circle or capsule behind header and Map buttons: glass where iOS has it, a soft shadow elsewhere. */
export function Floating({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return isLiquidGlassAvailable() && isGlassEffectAPIAvailable() ? (
    <GlassView isInteractive style={styles.shape}>
      {children}
    </GlassView>
  ) : (
    <View style={[styles.shape, styles.raised]}>{children}</View>
  );
}

const useStyles = themedStyles((palette) => ({
  shape: { flexDirection: 'row', borderRadius: TOUCH_TARGET / 2 },
  raised: { backgroundColor: palette.raised, boxShadow: `0 2px 12px ${palette.shadow}` },
}));
