import { projectOf } from '../support/projects';
import { expect, test } from './fixtures';
import { SAMPLE_CUE } from './user';

test('a project is renamed, and deleted only after a confirmation', async ({ user }) => {
  await user.create({ Name: 'Reel 3' });
  await user.tap('Back to projects', 'Actions for Reel 3', 'Rename');
  await expect(user.field('Name')).toBeFocused();
  await user.save({ Name: '  Finale ' });
  await user.closeWith('Actions for Finale', 'Delete', 'Cancel');
  await user.tap('Actions for Finale', 'Delete');
  await user.sees('Delete “Finale”?');
  await user.tap('Delete');
  await user.sees('No projects yet');
});

test('from 768 pt the list sits beside the workspace', async ({ user, page }) => {
  await page.setViewportSize({ width: 768, height: 1024 });
  await user.create({ Name: 'Short', Length: 1 });
  await user.tab('Events');
  await user.create({ Name: 'Long', Length: 30 });
  await expect(user.tile('Duration')).toHaveText('0:01:00.000');
  await user.tap(/^Short/);
  await expect(user.tile('Duration')).toHaveText('0:00:02.000');
  await user.tap('Actions for Short', 'Delete');
  await user.sees('Delete “Short”?');
  await user.tap('Delete');
  await user.sees(/^Choose a project/);
});

test('a swipe deletes an event, but not an anchor', async ({ user }) => {
  await user.load(projectOf({ tempo: ['1 120', '5 60', '6 70'] }));
  await user.tab('Events');
  await user.swipeAway(/120\.00 BPM/);
  await user.swipeAway(/60\.00 BPM/);
  await expect(user.alert('Deleted 60 BPM at 5.1.0.')).toBeVisible();
  await user.tap(/70\.00 BPM/);
  await user.closeWith('Delete');
  await user.tap(/120\.00 BPM/);
  await user.sees('The initial tempo stays at 1.1.0.');
  await expect(user.button('Delete')).toHaveCount(0);
  expect(await user.sql('SELECT bpm FROM tempo_events')).toEqual([{ bpm: 120 }]);
});

test('a PPQ change is foretold, reported and undone to the tick', async ({ user, page }) => {
  await user.load(projectOf({ markers: [['1.4.479', 'Early'], ['2']] }));
  await user.tab('Markers');
  await user.tap('Project menu', 'Edit project');
  await user.fill({ PPQ: 24 });
  await user.sees('1 event will move to the nearest tick.');
  await user.sees(/^2 events will share a position/);
  await user.save();
  await expect(user.alert('PPQ is now 24. Rounding moved 1 event.')).toBeVisible();
  await expect(user.button(/^2\.1\.0 .* Early Hit Audit warning/)).toBeVisible();
  await user.tap('Project menu', 'Undo change PPQ');
  await expect(user.alert('Undone: change PPQ.')).toBeVisible();
  await page.reload();
  await expect(user.button(/^1\.4\.479 .* Early Hit$/)).toBeVisible();
});

test('on a small phone, a warning is in view beside Save without scrolling', async ({
  user,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await user.load(SAMPLE_CUE);
  await user.tap('Project menu', 'Edit project');
  await user.fill({ Length: 80 });
  await expect(user.text(/events will be left past the end/)).toBeInViewport({ ratio: 1 });
  await expect(user.button('Save')).toBeInViewport({ ratio: 1 });
});

test('turning the phone keeps an open sheet in view, with what was typed', async ({
  user,
  page,
}) => {
  await user.tap('Create');
  await user.fill({ Name: 'Reel 3' });
  for (let turn = 0; turn < 7; turn++) {
    const { width, height } = page.viewportSize()!;
    await page.setViewportSize({ width: height, height: width });
    await page.waitForTimeout(400);
    await expect(user.button('Save')).toBeInViewport({ ratio: 1 });
  }
  await expect(user.field('Name')).toHaveValue('Reel 3');
});

test('a swipe deletes on release, even if the screen is left at once', async ({ user }) => {
  await user.load(projectOf({ tempo: ['1 120', '5 60'] }));
  await user.tab('Events');
  await user.swipeAway(/60\.00 BPM/);
  await user.tap('Back to projects');
  await expect.poll(() => user.sql('SELECT bpm FROM tempo_events')).toEqual([{ bpm: 120 }]);
});

test('a new tempo takes the tempo at its position, until one is typed', async ({ user }) => {
  await user.load(SAMPLE_CUE);
  await user.beginAdding('tempo', { Bar: 70 });
  await expect(user.field('BPM')).toHaveValue('132.50');
  await user.fill({ BPM: 100, Bar: 2 });
  await expect(user.field('BPM')).toHaveValue('100');
});

test('a missing initial tempo is added from its issue', async ({ user }) => {
  await user.load(projectOf({ tempo: ['3 60'] }));
  await user.tab('Audit');
  await user.tap(/There is no tempo at 1\.1\.0/);
  await user.save({ BPM: '125,89' });
  await user.sees('All six rules pass');
});

test('the category filter narrows the list, and gives way to a marker saved outside it', async ({
  user,
}) => {
  await user.load(SAMPLE_CUE);
  await user.tab('Markers');
  await user.pills('Category filter').getByText('Dialogue').tap();
  await expect(user.page.getByRole('button', { name: /^\d+\.\d+\.\d+ / })).toHaveCount(2);
  await user.add('marker', { Name: 'Sting', Bar: 88 });
  await expect(user.button(/Sting Hit/)).toBeInViewport();
});

test('the load page names what is wrong with a file', async ({ page }) => {
  await page.goto('/load');
  const buffer = Buffer.from('{"format":"tempomap","version":2}');
  await page
    .getByLabel('Project JSON')
    .setInputFiles({ name: 'v2.json', mimeType: 'application/json', buffer });
  await expect(page.getByRole('alert')).toHaveText(/^v2\.json: not Project JSON: version/);
});
