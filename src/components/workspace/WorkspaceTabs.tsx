import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { memo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';

import { useWindowShape } from '@/theme/metrics';
import { themedStyles } from '@/theme/themed';

import { TABS, TabBar } from './TabBar';
import { WorkspaceContext, useWorkspace } from './useWorkspace';

// A browser keeps covered tabs in the page, where the Tab key would still reach them.
const COVERED = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });

/** A covered tab keeps the project it last showed, so an edit redraws only the tab in view. */
function Scene({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  const current = useWorkspace();
  const [shown, setShown] = useState(current);
  if (isFocused && shown !== current) setShown(current);
  return (
    <View style={[useStyles().scene, !isFocused && COVERED]}>
      <WorkspaceContext value={shown}>{children}</WorkspaceContext>
    </View>
  );
}

export const WorkspaceTabs = memo(function WorkspaceTabs(): ReactNode {
  const sceneStyle = useStyles().scene;
  const isRail = useWindowShape() === 'low';
  return (
    <Tabs
      backBehavior="none"
      screenOptions={{ headerShown: false, sceneStyle, tabBarPosition: isRail ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={({ state, navigation }) => (
        <TabBar
          isRail={isRail}
          current={state.routes[state.index]!.name}
          onChoose={(route, params) => navigation.navigate(route, params)}
        />
      )}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
});

const useStyles = themedStyles((palette) => ({
  scene: { flex: 1, backgroundColor: palette.page },
}));
