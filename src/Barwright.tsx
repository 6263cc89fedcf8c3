import { RobotoMono_400Regular } from '@expo-google-fonts/roboto-mono/400Regular';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OpenFailureScreen } from '@/components/frame/ProblemScreens';
import { OverlayHost } from '@/components/overlays/OverlayHost';
import { AppContext, startApp, type App } from '@/state/app';
import type { Services } from '@/state/services';
import { causeOfOpenFailure, type OpenFailure } from '@/storage/openFailure';
import { MONO_FONT } from '@/theme/metrics';
import { DARK, LIGHT } from '@/theme/palette';
import { PaletteContext } from '@/theme/themed';

import { routes } from './routes';

function Screens({ started }: { readonly started: App | OpenFailure }): ReactNode {
  useEffect(() => {
    hideSplash();
  }, []);
  if (typeof started === 'string') return <OpenFailureScreen cause={started} />;
  return (
    <AppContext value={started}>
      {/* Above the router, which remounts its layouts on a browser's Back and would drop a draft. */}
      <OverlayHost>
        <ExpoRoot context={routes} />
      </OverlayHost>
    </AppContext>
  );
}

/** The whole app, running on the services that an entry point hands in. */
export function createBarwright(services: Services): ComponentType {
  void preventAutoHideAsync();
  let starting: Promise<App | OpenFailure> | undefined;

  return function Barwright() {
    const palette = useColorScheme() === 'dark' ? DARK : LIGHT;
    const [hasFont, fontError] = useFonts({ [MONO_FONT]: RobotoMono_400Regular });
    const [started, setStarted] = useState<App | OpenFailure>();

    useEffect(() => {
      // Android can mount the root again in a running app, and storage must open only once.
      starting ??= startApp(services).catch(causeOfOpenFailure);
      void starting.then(setStarted);
    }, []);

    return (
      <PaletteContext value={palette}>
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
          <StatusBar style="auto" />
          <SafeAreaProvider>
            {started && (hasFont || fontError) && <Screens started={started} />}
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </PaletteContext>
    );
  };
}
