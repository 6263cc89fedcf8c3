import { parse } from 'csv-parse/sync';

import { projectOf } from '../support/projects';
import { expect, test } from './fixtures';
import type { User } from './user';

const PROJECT = projectOf({
  tempo: ['1 120 linear', '5 60.5'],
  markers: [
    ['2', '007', '=1+1'],
    ['4', 'Café; "noir"', 'One\nTwo', 'dialogue'],
    ['12', 'Outside', '', 'other'],
  ],
});

test.beforeEach(async ({ user }) => {
  await user.load(PROJECT);
  await user.tap('Export', /^Events CSV/);
});

/** Downloads the file, and holds its name, size, counts and every cell against the preview. */
async function shareAsPreviewed(user: User, delimiter = ',') {
  const { name, text } = await user.share();
  await user.tap('Dismiss');
  const rows: string[][] = parse(text, { bom: true, delimiter });
  const table = user.page.getByRole('table');
  const cells = table.getByRole('columnheader').or(table.getByRole('cell'));
  const inReadingOrder = (elements: Element[]) =>
    elements
      .sort(
        (a, b) =>
          a.parentElement!.getBoundingClientRect().y - b.parentElement!.getBoundingClientRect().y,
      )
      .map((cell) => cell.textContent!.replaceAll('↵', '\n'));
  await expect.poll(() => cells.evaluateAll(inReadingOrder)).toEqual(rows.flat());

  const counts = ['meter', 'tempo', 'marker'].map(
    (kind) => `${rows.filter(([type]) => type === kind).length} ${kind}s?`,
  );
  await user.sees(new RegExp(`^${[`${Buffer.byteLength(text)} bytes`, ...counts].join(' · ')}$`));
  await user.sees(name);
  return { name, text, events: rows.slice(1).map(([type, bar]) => `${type} ${bar}`) };
}

test('the default is everything, in Standard, with fails marked and no bar to export', async ({
  user,
  page,
}) => {
  await user.sees('2 cells got an apostrophe');
  await expect(page.getByRole('row', { name: 'Audit fail' })).toContainText('Outside');
  await expect(page.getByText(/This device writes decimal commas/)).toHaveCount(0);
  const { name, text, events } = await shareAsPreviewed(user);
  expect(name).toBe('Reel-3-r1-480ppq.csv');
  expect(text).toMatch(/^\ufefftype,.*'007,hit,'=1\+1/s);
  expect(events).toHaveLength(6);
  await user.tap(/^The audit has 1 fail/);
  await user.sees(/^Outside at 12\.1\.0 is past the end/);
});

test('Semicolon and Raw', async ({ user }) => {
  await user.fill({ Form: 'Semicolon' });
  expect((await shareAsPreviewed(user, ';')).text).toContain(';60,50;');
  await user.fill({ Form: 'Raw' });
  await user.sees('No apostrophes added');
  expect((await shareAsPreviewed(user)).text).toMatch(/^type,.*,007,hit,=1\+1/s);
});

test('narrowing by bars, category, notes and type, none of it remembered', async ({ user }) => {
  await user.fill({ 'First bar': 2, 'Last bar': 4 });
  expect((await shareAsPreviewed(user)).events).toEqual([
    'meter 1',
    'tempo 1',
    'marker 2',
    'marker 4',
  ]);
  await user.fill({ Hit: false });
  expect((await shareAsPreviewed(user)).events).toEqual(['meter 1', 'tempo 1', 'marker 4']);
  await user.fill({ 'Include notes': false });
  expect((await shareAsPreviewed(user)).text).not.toContain('Two');
  await user.fill({ Meter: false, Tempo: false });
  expect(await shareAsPreviewed(user)).toMatchObject({
    name: 'Reel-3-r1-480ppq-bars-2-4-partial-no-notes.csv',
    events: ['marker 4'],
  });
  await user.closeWith('Close');
  await user.tap('Export', /^Events CSV/);
  expect((await shareAsPreviewed(user)).events).toHaveLength(6);
});

test('no rows, or a bad range, says so and disables Share', async ({ user }) => {
  await user.fill({ Meter: false, Tempo: false, 'First bar': 7 });
  await expect(user.alert('leave no rows')).toBeInViewport();
  await expect(user.button('Share')).toBeDisabled();
  await user.fill({ Tempo: true, 'Last bar': 3 });
  await expect(user.alert('before it starts')).toBeVisible();
  await expect(user.button('Share')).toBeDisabled();
});

test('each failure has its own toast, and changes nothing', async ({ user, page }) => {
  const stored = await user.sql('SELECT * FROM projects');
  const toasts = {
    unavailable: 'cannot share files',
    write: 'could not be written',
    share: 'could not be shared',
    cancel: 'was cancelled',
  };
  for (const [fault, toast] of Object.entries(toasts)) {
    await page.evaluate(`barwright.failExports('${fault}')`);
    await expect(async () => {
      await user.tap('Share');
      await expect(user.alert(toast)).toBeVisible({ timeout: 600 });
    }).toPass();
  }
  await page.evaluate('barwright.failExports()');
  await user.fill({ Form: 'Raw' });
  await user.share();
  await expect(user.alert('Sharing closed')).toBeVisible();
  expect(await user.sql('SELECT * FROM projects')).toEqual(stored);
});

test('a double tap shares once', async ({ user, page }) => {
  const names: string[] = [];
  page.on('download', (download) => names.push(download.suggestedFilename()));
  await user.button('Share').dblclick();
  await user.tap('Dismiss');
  await user.fill({ Form: 'Raw' });
  await user.share();
  expect(names).toEqual(['Reel-3-r1-480ppq.csv', 'Reel-3-r1-480ppq-raw.csv']);
});

test.describe('on a device that writes decimal commas', () => {
  test.use({ locale: 'de-DE' });

  test('the sheet points to Semicolon, and Standard stays the default', async ({ user }) => {
    await user.sees(/This device writes decimal commas/);
    expect((await shareAsPreviewed(user)).text).toContain(',60.50,');
  });
});
