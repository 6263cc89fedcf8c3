import type { Page } from '@playwright/test';
import { source as axeSource, type AxeResults } from 'axe-core';

import { projectOf } from '../support/projects';
import { DRAWING_FAULT, PLACES_TO_BREAK, breakDrawing } from './drawingFault';
import { expect, test } from './fixtures';
import { tour } from './tour';
import { SAMPLE_CUE, User } from './user';

const WCAG_A_AND_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROLS = 'button, input, textarea, [role=radio], [role=checkbox], [role=tab]';

async function checkAccess(page: Page, screen: string) {
  await page.evaluate(axeSource);
  const { violations } = await page.evaluate<AxeResults>(
    `axe.run({ runOnly: ${JSON.stringify(WCAG_A_AND_AA)} })`,
  );
  expect
    .soft(
      violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
      screen,
    )
    .toEqual([]);

  const tooSmall = await page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll((controls: HTMLElement[]) =>
      controls
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
        .map((control) => control.outerHTML),
    );
  expect.soft(tooSmall, screen).toEqual([]);
}

test.describe('accessibility', () => {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`every screen and sheet passes axe and has 44 pt targets, in ${colorScheme}`, async ({
      page,
    }) => {
      await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
      await tour(new User(page), (screen) => checkAccess(page, screen));
    });

    test.describe('with a fault in drawing', () => {
      test.use({ colorScheme, expectedError: DRAWING_FAULT });

      for (const [place, button] of Object.entries(PLACES_TO_BREAK)) {
        test(`the screen that replaces ${place} passes too, in ${colorScheme}`, async ({
          user,
          page,
        }) => {
          await user.load(projectOf());
          const mend = await breakDrawing(page);
          await user.tap(button);
          await user.sees('This screen could not be shown');
          await mend();
          await checkAccess(page, place);
        });
      }
    });
  }

  test('Tab stays in a sheet, Enter saves and Escape leaves', async ({ user, page }) => {
    const { keyboard } = page;
    await user.button('Create').press('Enter');
    for (let presses = 0; presses < 30; presses++) {
      await keyboard.press('Tab');
      await expect(user.dialog.locator(':focus')).toHaveCount(1);
    }
    await user.pills('PPQ').first().press('Space');
    await expect(user.pills('PPQ').first()).toBeChecked();
    await user.field('Name').pressSequentially('Reel 3');
    await keyboard.press('Tab');
    await expect(user.field('Length')).toBeFocused();
    await keyboard.press('Escape');
    await expect(user.dialog).toHaveAccessibleName('Discard your changes?');
    await keyboard.press('Escape');
    await expect(user.dialog).toHaveAccessibleName('New project');
    await user.field('Name').press('Enter');
    await user.closed();

    await user.button('Export').press('Enter');
    await expect(user.dialog).toHaveAccessibleName('Export');
    await keyboard.press('Escape');
    await user.closed();
    await expect(user.button('Export')).toBeFocused();
  });

  test('the Map has a spoken summary', async ({ user, page }) => {
    await user.load(SAMPLE_CUE);
    await expect(page.getByRole('img')).toHaveAccessibleName(
      /^Tempo map of 90 bars lasting 0:03:06\.251, from 58 to 152 BPM, with 12 tempos, 6 meters and 15 markers/,
    );
  });

  test('with reduced motion a sheet appears without sliding', async ({ user, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.reload();
    const heights = await page.evaluateHandle(() => {
      const seen = new Set<number>();
      setInterval(() => {
        const top = document.querySelector('[aria-label=Cancel]')?.getBoundingClientRect().top;
        if (top && top < innerHeight) seen.add(top);
      });
      return seen;
    });
    await user.closeWith('Create', 'Cancel');
    expect(await heights.evaluate((seen) => seen.size)).toBe(1);
  });
});
