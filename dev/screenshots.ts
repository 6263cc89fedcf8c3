import { chromium, type BrowserContextOptions } from '@playwright/test';

import { SAMPLE_CUE, User } from '../test/browser/user';
import { launchOptions } from './chromium';
import { serveBuild } from './serveBuild';

// Makes the pictures in docs/screenshots from the built app and the sample cue.

async function shoot({ page }: User, name: string): Promise<void> {
  await page.evaluate(() => (document.activeElement as HTMLElement).blur());
  // Long enough for a sheet to arrive.
  await page.waitForTimeout(600);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}

async function takeScreenshots(): Promise<void> {
  const baseURL = await serveBuild();
  const browser = await chromium.launch(launchOptions);

  async function openSample(options: BrowserContextOptions): Promise<User> {
    const user = new User(
      await browser.newPage({ baseURL, hasTouch: true, deviceScaleFactor: 2, ...options }),
    );
    await user.start();
    await user.load(SAMPLE_CUE);
    return user;
  }

  const phone = await openSample({ viewport: { width: 390, height: 844 } });
  await shoot(phone, 'map');
  await phone.tap('Export', /^Events CSV/);
  await shoot(phone, 'export');
  await phone.closeWith('Close');
  await phone.beginAdding('meter', { Bar: 24, Numerator: 3, 'This bar only': true });
  await shoot(phone, 'editor');
  await phone.save();
  await phone.tab('Audit');
  await shoot(phone, 'audit');

  const tablet = await openSample({ viewport: { width: 1194, height: 834 }, colorScheme: 'dark' });
  await tablet.tap(/^Actions for/, 'Duplicate as revision', 'Dismiss');
  await shoot(tablet, 'tablet');
  await browser.close();
}

void takeScreenshots();
