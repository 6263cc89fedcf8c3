import { expect, test } from './fixtures';
import { User } from './user';

const REEL_3 = { Name: 'Reel 3', Length: 8, PPQ: 480, BPM: 120, Numerator: 4, Denominator: 4 };
const DOOR_SLAM = {
  Name: 'Door slam',
  Category: 'Hit',
  Bar: 3,
  Beat: 2,
  Tick: 240,
  Note: 'Tutti, short\nThen silence',
};

async function withSlowerTempo(user: User) {
  await user.create(REEL_3);
  await user.add('tempo', { Bar: 5, BPM: 60, Curve: 'Hold' });
}

async function withEveryKind(user: User) {
  await withSlowerTempo(user);
  await user.add('meter', { Bar: 5, Numerator: 7, Denominator: 8 });
  await user.add('marker', DOOR_SLAM);
}

test('1. a fresh install shows the notice once, over the empty list', async ({ page }) => {
  const user = new User(page);
  await page.goto('/');
  await user.sees('Timing estimates are planning aids');
  await expect(user.text('No projects yet')).toBeInViewport();
  await user.closeWith('I understand');
  await page.reload();
  await user.tap('Create');
  await expect(user.dialog).toHaveAccessibleName('New project');
});

test('2. a new project has its anchors and lasts 16 seconds', async ({ user }) => {
  await user.create(REEL_3);
  await expect(user.tile('Duration')).toHaveText('0:00:16.000');
  await user.tab('Events');
  await expect(user.button(/^1\.1\.0.*120\.00 BPM hold/)).toBeVisible();
  await expect(user.button(/^1\.1\.0.*4\/4/)).toBeVisible();
});

test('3. a slower tempo lengthens the project and widens the range', async ({ user }) => {
  await withSlowerTempo(user);
  await user.tab('Map');
  await expect(user.tile('Duration')).toHaveText('0:00:24.000');
  await expect(user.tile('BPM range')).toHaveText('60–120');
});

test('4. a linear curve slopes down to bar 5 in 11.090 seconds', async ({ user, page }) => {
  await withSlowerTempo(user);
  await user.tap(/120\.00 BPM hold/);
  await user.save({ Curve: 'Linear' });
  await expect(user.button(/^5\.1\.0/)).toContainText('0:00:11.090');
  await user.tab('Map');
  await expect(user.tile('Duration')).toHaveText('0:00:27.090');
  const path = await page.getByTestId('contour').getAttribute('d');
  const [startX, startY, nextX, nextY, ...rest] = path!.match(/[\d.]+/g)!.map(Number);
  expect([startX, nextX]).toEqual([16, 195]);
  expect(nextY).toBeGreaterThan(startY!);
  expect(rest.at(-1)).toBe(nextY);
});

test('5. 500 BPM disables Save and shows the limit', async ({ user }) => {
  await user.create(REEL_3);
  await user.beginAdding('tempo', { BPM: 500 });
  await expect(user.button('Save')).toBeDisabled();
  await expect(user.alert('20–400')).toBeVisible();
});

test('6. shortening the project gives an A6 fail that opens its event', async ({ user, page }) => {
  await withSlowerTempo(user);
  await user.tap('Project menu', 'Edit project');
  await user.fill({ Length: 4 });
  await user.sees('1 event will be left past the end.');
  await user.save();
  await user.tab('Audit');
  await expect(page.getByTestId('rule-A6')).toContainText('1 fail');
  await user.tap(/^Fail: .*5\.1\.0 is past the end/);
  await expect(user.dialog).toHaveAccessibleName('Edit tempo');
  await expect(user.field('Bar')).toHaveValue('5');
});

test('7. the beat picker follows a 7/8 bar, and A5 passes', async ({ user, page }) => {
  await user.create(REEL_3);
  await user.add('meter', { Bar: 3, Numerator: 7, Denominator: 8 });
  await user.tab('Audit');
  await expect(page.getByTestId('rule-A5')).toContainText('Pass');
  await user.beginAdding('tempo', { Bar: 3 });
  await expect(user.pills('Beat')).toHaveText([...'1234567']);
});

test('8. a marker shows on the Markers tab and on the Map', async ({ user, page }) => {
  await user.create(REEL_3);
  await user.add('marker', DOOR_SLAM);
  await expect(user.button(/^3\.2\.240 0:00:04\.750 Door slam Hit · Tutti, short$/)).toBeVisible();
  await user.tab('Map');
  await expect(user.button('Door slam, marker at 3.2.240')).toBeVisible();
  await expect(page.getByTestId('marker-lines')).toHaveAttribute('d', /M122\.3 [\d.]+V/);
});

test('9. the Events CSV has the stated header and rows', async ({ user }) => {
  await withEveryKind(user);
  await user.tap('Export', /^Events CSV/);
  expect(await user.share()).toEqual({
    name: 'Reel-3-r1-480ppq.csv',
    text: [
      'type,bar,beat,tick,abs_tick,seconds,bpm,curve,numerator,denominator,name,category,note',
      'meter,1,1,0,0,0.000,,,4,4,,,',
      'tempo,1,1,0,0,0.000,120.00,hold,,,,,',
      'marker,3,2,240,4560,4.750,,,,,Door slam,hit,"Tutti, short\nThen silence"',
      'meter,5,1,0,7680,8.000,,,7,8,,,',
      'tempo,5,1,0,7680,8.000,60.00,hold,,,,,',
      '',
    ].join('\r\n'),
  });
});

test('10. the Project JSON is version 1 and holds every event', async ({ user }) => {
  await withEveryKind(user);
  await user.tap('Export', /^Project JSON/);
  const { name, text } = await user.share();
  const { format, version, tempo, meter, markers } = JSON.parse(text);
  expect([name, format, version]).toEqual(['Reel-3-r1-480ppq.json', 'tempomap', 1]);
  expect([tempo.length, meter.length, markers.length]).toEqual([2, 2, 1]);
});

test('11. editing a revision leaves the original alone', async ({ user }) => {
  await user.create(REEL_3);
  await user.tap(
    'Back to projects',
    'Actions for Reel 3',
    'Duplicate as revision',
    /^Reel 3 \(r2\) r2 ·/,
  );
  await user.add('tempo', { Bar: 5, BPM: 60 });
  await user.tab('Map');
  await expect(user.tile('Duration')).toHaveText('0:00:24.000');
  await user.tap('Back to projects', /^Reel 3 r1 ·/);
  await expect(user.tile('Duration')).toHaveText('0:00:16.000');
});

test('12. everything survives a force-quit while offline', async ({ device }) => {
  const before = await device.launch();
  await before.start();
  await before.page.context().setOffline(true);
  await withEveryKind(before);
  await before.tap('Back to projects');
  await before.create({ Name: 'Reel 4', Length: 2, BPM: 96 });
  await device.forceQuit();

  const user = await device.launch();
  await user.page.goto('/');
  await user.tap(/^Reel 4/);
  await expect(user.tile('Duration')).toHaveText('0:00:05.000');
  await user.tap('Back to projects', /^Reel 3/);
  await expect(user.tile('Duration')).toHaveText('0:00:22.000');
  await user.tap(/^Door slam/);
  await expect(user.field('Note')).toHaveValue(DOOR_SLAM.Note);
});
