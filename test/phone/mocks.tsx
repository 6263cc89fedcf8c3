// What a phone or Metro would provide. expo-file-system runs over its own in-memory test double.
import { jest } from '@jest/globals';
import type { BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ComponentType } from 'react';

jest.mock('@expo/metro-runtime', () => ({}));

jest.mock('@/routes', () => {
  const { readdirSync } = jest.requireActual<typeof import('node:fs')>('node:fs');
  const files = readdirSync('app', { recursive: true }).map((path) => `./${path}`);
  const load = (path: string) => jest.requireActual(`../../app/${path}`);
  return {
    routes: Object.assign(load, { keys: () => files.filter((path) => path.endsWith('.tsx')) }),
  };
});
jest.mock('expo', () => ({
  ...jest.requireActual<object>('expo'),
  registerRootComponent: jest.fn(),
}));

jest.mock('expo-constants', () => {
  const actual = jest.requireActual<typeof import('expo-constants')>('expo-constants');
  const expoConfig = jest.requireActual<any>('../../app.config').default;
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig, executionEnvironment: 'bare' },
  };
});
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<any>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

jest.mock('expo-sharing', () => ({ isAvailableAsync: async () => true, shareAsync: jest.fn() }));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

// The real sheet needs the UI thread, and the library's mock drops the handle, which holds Save.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  BottomSheetTextInput: jest.requireActual<typeof import('react-native')>('react-native').TextInput,
  default: function BottomSheet({ handleComponent, children }: BottomSheetProps) {
    const Handle = handleComponent as ComponentType;
    return (
      <>
        <Handle />
        {children}
      </>
    );
  },
}));
