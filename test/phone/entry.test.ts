import { setTimeout as sleep } from 'node:timers/promises';

import { afterEach, beforeAll, beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { AccessibilityInfo, BackHandler, Platform, View } from 'react-native';

import { DOUBLE_TAP_MS } from '@/theme/metrics';

import { closeWith, launch, press } from './app';

const MEASURED = { x: 16, y: 300, width: 358, height: 400 };
jest
  .mocked(View.prototype.measureInWindow)
  .mockImplementation((report) => report(MEASURED.x, MEASURED.y, MEASURED.width, MEASURED.height));
jest
  .mocked(View.prototype.measureLayout)
  .mockImplementation((_, report) => report(0, 0, MEASURED.width, MEASURED.height));

const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

const backHandlers = new Set<() => unknown>();
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler: any) => {
  backHandlers.add(handler);
  return { remove: () => void backHandlers.delete(handler) };
});
/** As on Android, the newest handler goes first, and the first to return true ends it. */
const pressBack = () => act(() => void [...backHandlers].reverse().some((handler) => handler()));

function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

beforeAll(async () => {
  await launch();
  await closeWith('I understand');
  screen.unmount();
});

beforeEach(async () => {
  jest.clearAllMocks();
  await launch();
  await press(/^(Create|New project)$/);
  type('Name', 'Reel [3]');
  type('Length', '8');
  await closeWith('Save');
  await screen.findByText('0:00:16.000');
});

afterEach(() => {
  expect(complaints.flatMap(({ mock }) => mock.calls)).toEqual([]);
});

test('each tab draws a new project', async () => {
  fireEvent(screen.getByTestId('map-area'), 'layout', { nativeEvent: { layout: MEASURED } });
  expect(screen.getByLabelText(/^Tempo map of 8 bars/)).toBeTruthy();
  for (const [tab, text] of Object.entries({
    Events: '120.00 BPM hold',
    Markers: 'No markers yet',
    Audit: 'All six rules pass',
  })) {
    await press(tab, 'tab');
    expect(await screen.findByText(text)).toBeTruthy();
  }
});

test('an export is written to the cache, shared from its button, and replaced by the next', async () => {
  await press('Export');
  await press(/^Events CSV/);
  await press('Share');
  await screen.findByText(/^Sharing closed/);
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0]!;
  expect(uri).toBe(new File(Paths.cache, 'exports', 'Reel-3-r1-480ppq.csv').uri);
  expect(await new File(uri).text()).toMatch(
    /^type,.*\r\ntempo,1,1,0,0,0\.000,120\.00,hold,,,,,\r\n$/s,
  );
  expect(options).toMatchObject({
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    anchor: MEASURED,
  });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Sharing closed/),
  );

  await press('Back to formats');
  await press(/^Project JSON/);
  await press('Share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
  expect(new Directory(Paths.cache, 'exports').list().map(({ name }) => name)).toEqual([
    'Reel-3-r1-480ppq.json',
  ]);
  await closeWith('Close');
});

test('a save taps lightly with no permission, and a failed tap still saves', async () => {
  const haptics = [jest.mocked(impactAsync), jest.mocked(performAndroidHapticsAsync)] as const;
  const isIos = Platform.OS === 'ios';
  expect(haptics.map(({ mock }) => mock.calls)).toEqual(
    isIos ? [[['light']], []] : [[], [['context-click']]],
  );

  haptics[isIos ? 0 : 1].mockRejectedValueOnce(new Error('No haptics'));
  await press('Markers', 'tab');
  await press('Add marker');
  type('Name', 'Door slam');
  await press('Save');
  expect(await screen.findByText('Door slam')).toBeTruthy();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('the back button closes only the top overlay, and asks before dropping typed text', async () => {
  await press('Events', 'tab');
  await press('Add tempo');
  expect(screen.getByLabelText('BPM').props).toMatchObject({
    keyboardType: 'decimal-pad',
    returnKeyType: 'done',
  });
  type('BPM', '96');
  pressBack();
  await screen.findByText('Discard your changes?');
  pressBack();
  await screen.findByDisplayValue('96');
  pressBack();
  await act(() => sleep(DOUBLE_TAP_MS));
  await press('Discard');
  expect(await screen.findByText('120.00 BPM hold')).toBeTruthy();
});
