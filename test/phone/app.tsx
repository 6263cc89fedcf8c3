import { jest } from '@jest/globals';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';

import '../../index';
import { openTestDatabase } from '../support/sqlite';

configure({ asyncUtilTimeout: 20_000 });

jest.mocked(openDatabaseAsync).mockImplementation(() => openTestDatabase() as any);

const [Root] = jest.mocked(registerRootComponent).mock.calls[0]!;

/** Renders what the phone's entry point registered. The database opens once, and starts empty. */
export async function launch() {
  render(<Root />);
  await screen.findByText('Projects', { includeHiddenElements: true });
}

export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Presses a button of a sheet, and waits until the screen under it can be reached again. */
export async function closeWith(name: string) {
  await press(name);
  await screen.findByRole('button', { name: /menu$/i });
}
