import type { Page } from '@playwright/test';

export const DRAWING_FAULT = /Broken on purpose/;

/** On a plain project's Map, the button that makes each place draw a time. */
export const PLACES_TO_BREAK = { 'a tab': 'Next beat', 'a sheet': /^4\/4/ };

/** Makes drawing a time throw, and returns the function that mends it. */
export async function breakDrawing(page: Page) {
  const mend = await page.evaluateHandle(() => {
    // Every time on screen is padded.
    const working = String.prototype.padStart;
    const broken = () => {
      throw new Error('Broken on purpose');
    };
    Object.assign(String.prototype, { padStart: broken });
    return () => Object.assign(String.prototype, { padStart: working });
  });
  return () => mend.evaluate((restore) => void restore());
}
