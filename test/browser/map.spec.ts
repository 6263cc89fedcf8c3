import { projectOf } from '../support/projects';
import { expect, test } from './fixtures';
import { across } from './touch';
import { SAMPLE_CUE, type User } from './user';

const mapOf = (user: User) => user.page.getByRole('img', { name: /^Tempo map/ });
const rulerOf = (user: User) => user.page.locator('svg text[text-anchor]');
const FITTED = ['1', '17', '33', '49', '65', '81'];

test('a pinch zooms, a drag pans, and neither moves the cursor', async ({ user, page }) => {
  await user.load(SAMPLE_CUE);
  await expect(rulerOf(user)).toHaveText(FITTED);
  const firstBar = async () => Number(await rulerOf(user).first().textContent());
  await user.gesture(mapOf(user), across(0.45, 0.1, 0.8), across(0.55, 0.9, 0.8));
  await expect.poll(firstBar).toBeGreaterThan(20);
  const zoomed = await firstBar();
  await user.gesture(mapOf(user), across(0.9, 0.1, 0.8));
  await expect.poll(firstBar).toBeGreaterThan(zoomed + 5);
  await expect(page.getByTestId('cursor')).toContainText('0:00:00.000');
  await user.tap('Fit the whole piece');
  await expect(rulerOf(user)).toHaveText(FITTED);
});

test('the buttons zoom down to single beats, and pan', async ({ user }) => {
  await user.load(SAMPLE_CUE);
  while (await user.button('Zoom in').isEnabled()) await user.tap('Zoom in');
  await expect(rulerOf(user)).toHaveText(['1', '1.2']);
  await user.tap('Pan later');
  await expect(rulerOf(user).first()).toHaveText('1.2');
});

test('the cursor reads out its place, and new events start there', async ({ user, page }) => {
  await user.load(projectOf({ tempo: ['1 120 linear', '5 60'] }));
  await mapOf(user).tap({ position: { x: 106, y: 20 } });
  await expect(page.getByTestId('cursor')).toHaveText('0:00:04.6033.1.0 · 90.00 BPM · 4/4');
  await user.tap('Next beat', 'Add at the cursor', 'Add marker');
  await expect(user.field('Bar')).toHaveValue('3');
  await expect(user.pills('Beat').nth(1)).toBeChecked();
  await user.fill({ Bar: 5, Tick: 120 });
  await user.sees('250 ms after the beat at 5.2.0');
});

test('a tempo point and a meter open their editors', async ({ user, page }) => {
  await user.load(projectOf({ tempo: ['1 120 linear', '5 60'], meter: ['1 4/4', '7 2/2'] }));
  const [, , x, y] = (await page.getByTestId('contour').getAttribute('d'))!
    .match(/[\d.]+/g)!
    .map(Number);
  await mapOf(user).tap({ position: { x: x! + 12, y: y! - 12 } });
  await expect(user.field('BPM')).toHaveValue('60.00');
  await user.closeWith('Cancel');
  await user.tap('2/2, meter at 7.1.0');
  await expect(user.field('Numerator')).toHaveValue('2');
});

test('any marker of a large crowd is a few taps away', async ({ user }) => {
  const markers = Array.from({ length: 900 }, (_, index) => [`${index + 1}`, `Cue ${index + 1}`]);
  await user.load(projectOf({ bars: 900, markers }));
  await user.tap(/markers, from 451\./);
  while ((await user.dialog.count()) === 0)
    await user.page
      .getByRole('button', { name: /markers, from/ })
      .nth(5)
      .tap();
  await user.tap(/^Cue \d+ /);
  await expect(user.field('Name')).toHaveValue(/^Cue (4[5-9]|5[0-2])\d$/);
});

test('events past the end are pointed to', async ({ user }) => {
  await user.load(
    projectOf({
      bars: 4,
      markers: [
        ['6', 'Late'],
        ['7', 'Later'],
      ],
    }),
  );
  await user.tap('2 events past the end');
  await user.sees(/^Later at 7\.1\.0 is past the end/);
});
