import { projectOf } from '../support/projects';
import { DRAWING_FAULT, PLACES_TO_BREAK, breakDrawing } from './drawingFault';
import { expect, test } from './fixtures';
import { SAMPLE_CUE, User } from './user';

test('a full database shows a toast, keeps what was typed, and saves once there is room', async ({
  user,
}) => {
  await user.load(projectOf());
  const Note = '🎬'.repeat(2000);
  await user.sql('PRAGMA max_page_count = 1');
  await user.beginAdding('marker', { Name: 'Door slam', Note });
  await user.tap('Save');
  await expect(user.alert('could not be saved')).toBeVisible();
  await user.tap('Dismiss');
  await expect(user.field('Note')).toHaveValue(Note);
  await user.sees('No markers yet');
  await user.sql('PRAGMA max_page_count = 10000');
  await user.save();
  expect(await user.sql('SELECT note FROM markers')).toEqual([{ note: Note }]);
});

test('a swipe that cannot be saved puts its row back', async ({ user }) => {
  await user.load(projectOf({ tempo: ['1 120', '5 60'] }));
  await user.tab('Events');
  await user.sql('PRAGMA query_only = ON');
  await user.swipeAway(/60\.00 BPM/);
  await expect(user.alert('could not be saved')).toBeVisible();
  await expect(user.button(/60\.00 BPM/)).toBeInViewport({ ratio: 0.95 });
});

test('double taps create, save and duplicate once', async ({ user }) => {
  await user.button('Create').dblclick();
  await user.fill({ Name: 'Reel 3' });
  await user.button('Save').dblclick();
  await user.beginAdding('marker', { Name: 'Door slam' });
  await user.button('Save').dblclick({ delay: 40 });
  await user.tap('Back to projects', 'Actions for Reel 3');
  await user.button('Duplicate as revision').dblclick({ delay: 40 });
  await user.sees('2 projects');
  expect(await user.sql('SELECT name FROM markers')).toHaveLength(2);
});

test('typed text is dropped only after a question', async ({ user }) => {
  await user.tap('Create');
  await user.fill({ Name: 'Half a thought' });
  await user.tap('Cancel', 'Keep editing');
  await expect(user.field('Name')).toHaveValue('Half a thought');
  await user.closeWith('Cancel', 'Discard');
  await user.sees('No projects yet');
});

test("a browser's Back keeps what was typed", async ({ user, page }) => {
  await user.create({ Name: 'Reel 3' });
  await user.beginAdding('marker', { Name: 'Half a thought' });
  await page.goBack();
  await user.sees('1 project');
  await user.save();
  expect(await user.sql('SELECT name FROM markers')).toEqual([{ name: 'Half a thought' }]);
});

test('an undo cannot change the project under a sheet', async ({ user, page }) => {
  await user.load(projectOf({ markers: [['3.2.240', 'Door slam']] }));
  await user.tap('Project menu', 'Edit project');
  await user.save({ PPQ: 96 });
  await user.tap(/^Door slam/);
  await expect(user.field('Tick')).toHaveValue('48');
  await expect(user.button('Undo')).toHaveCount(0);

  await user.tap('Cancel', 'Project menu', 'Edit project');
  await user.save({ PPQ: 960 });
  // In one instant, so that the undo is still being written when the sheet is asked for.
  const controls = await Promise.all(
    ['Undo', /^Door slam/].map((name) => user.button(name).elementHandle()),
  );
  await page.evaluate(
    (all) => all.forEach((control) => (control as HTMLElement).click()),
    controls,
  );
  await expect(user.field('Tick')).toHaveValue('48');
});

test('a slow double tap on a row does not reach the Delete that slides under it', async ({
  user,
  page,
}) => {
  await user.load(SAMPLE_CUE);
  await user.tab('Events');
  await user.tap(/^17\.1\.0/);
  await user.button('Delete').tap({ trial: true });
  const { x, y } = (await user.button('Delete').boundingBox())!;
  await user.closeWith('Cancel');
  for (let taps = 0; taps < 2; taps++) {
    await page.touchscreen.tap(x + 20, y + 20);
    await page.waitForTimeout(250);
  }
  await user.closeWith('Cancel');
  expect(await user.sql('SELECT id FROM tempo_events')).toHaveLength(12);
});

test('any text comes back as typed on every screen, and too much is not cut', async ({
  user,
  page,
}) => {
  const names = [`"A" 'b'; DROP TABLE markers; --`, '<b>&amp;</b> 👩‍👩‍👧', 'טריקת דלת (2) إغلاق الباب'];
  const Note = `${names.join('\n')}\n`.padEnd(2003, 'x');
  await user.create({ Name: names[0]! });
  for (const Name of names) {
    await user.beginAdding('marker', { Name, Note: `${Note}y` });
    await expect(user.alert('That is 2001 characters, and the limit is 2000.')).toBeVisible();
    await expect(user.field('Note')).toHaveValue(`${Note}y`);
    await user.save({ Note });
  }
  await page.goto('/');
  await user.text(names[0]!).tap();
  for (const tab of ['Map', 'Audit', 'Markers']) {
    await user.tab(tab);
    for (const name of names)
      await expect(page.getByRole('button').filter({ hasText: name }).first()).toBeVisible();
  }
  await user.text(names[2]!).tap();
  await expect(user.field('Note')).toHaveValue(Note);
  await user.tap('Cancel', 'Export', /^Project JSON/);
  expect(JSON.parse((await user.share()).text).markers).toMatchObject(
    names.map((name) => ({ name, note: Note })),
  );
});

test('a database that is open in another tab can be retried once that closes', async ({
  user,
  context,
}) => {
  await user.create({ Name: 'Reel 3' });
  const second = new User(await context.newPage());
  await second.page.goto('/');
  await second.sees('Barwright is already open');
  await user.page.close();
  await second.tap('Try again');
  await second.sees('Reel 3');
});

for (const [statement, title] of [
  ['PRAGMA user_version = 99', 'Barwright needs an update'],
  ['ALTER TABLE projects RENAME TO lost', 'Your projects cannot be read'],
] as const) {
  test(`after ${statement}, a screen names the cause and a retry resets nothing`, async ({
    user,
    page,
  }) => {
    await user.create({ Name: 'Reel 3' });
    await user.sql(statement);
    await page.reload();
    await Promise.all([page.waitForEvent('load'), user.tap('Try again')]);
    await user.sees(title);
    expect(await user.sql('SELECT bpm FROM tempo_events')).toEqual([{ bpm: 120 }]);
  });
}

test('one damaged project does not take the list down', async ({ user, page }) => {
  await user.load(projectOf({ name: 'Damaged' }), projectOf({ name: 'Sound' }));
  await user.sql("UPDATE projects SET ppq = 0, updatedAt = '?' WHERE name = 'Damaged'");
  await page.goto('/');
  await user.tap(/^Damaged/);
  await user.sees('This project cannot be read');
  await user.tap('Back to projects', /^Sound/);
  await expect(user.tile('Duration')).toHaveText('0:00:16.000');
});

test('a missing project and an unknown route lead back to the list', async ({ user, page }) => {
  for (const [path, title] of Object.entries({
    '/project/gone/audit': 'Project not found',
    '/no/such/place': 'Nothing here',
    '/_sitemap': 'Nothing here',
  })) {
    await page.goto(path);
    await user.sees(title);
    await user.tap('Back to projects');
    await user.sees('No projects yet');
  }
});

test.describe('with a fault in drawing', () => {
  test.use({ expectedError: DRAWING_FAULT });

  for (const [place, button] of Object.entries(PLACES_TO_BREAK)) {
    test(`${place} gives way to a screen that leads back`, async ({ user, page }) => {
      await user.load(projectOf());
      const mend = await breakDrawing(page);
      await user.tap(button);
      await user.sees('This screen could not be shown');
      await mend();
      await user.tap('Back to projects', /^Reel 3 r1/);
      await expect(user.tile('Duration')).toHaveText('0:00:16.000');
    });
  }
});
