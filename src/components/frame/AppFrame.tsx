import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useApp } from '@/state/app';
import { HAIRLINE, useWindowShape } from '@/theme/metrics';
import { themedStyles } from '@/theme/themed';

import { Notice } from '../projects/Notice';
import { ProjectList } from '../projects/ProjectList';
import { tapLightly } from './haptics';

export function AppFrame(): ReactNode {
  const styles = useStyles();
  const { library, overlays, notice } = useApp();
  const isSplit = useWindowShape() === 'split';
  const animation = useReducedMotion() || isSplit ? 'none' : 'default';

  useEffect(() => {
    void notice
      .wasSeen()
      .catch(() => false)
      .then((wasSeen) => wasSeen || overlays.show(<Notice />));
  }, [notice, overlays]);

  // Every saved write, and nothing else, changes the project list.
  useEffect(
    () =>
      library.store.subscribe((state, previous) => {
        if (state.projects !== previous.projects) void tapLightly();
      }),
    [library],
  );

  return (
    <View style={styles.panes}>
      {isSplit && (
        <View style={styles.sidebar}>
          <ProjectList />
        </View>
      )}
      <View role="main" style={styles.main}>
        <Stack
          screenOptions={{
            headerShown: false,
            animation,
            contentStyle: styles.main,
            fullScreenGestureEnabled: false,
          }}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  panes: { flex: 1, flexDirection: 'row' },
  sidebar: { width: 340, borderRightWidth: HAIRLINE, borderRightColor: palette.hairline },
  main: { flex: 1, backgroundColor: palette.page },
}));
