import { setTimeout as sleep } from 'node:timers/promises';

import type { Locator } from '@playwright/test';

type Point = { x: number; y: number };

/** From its first point to its second, as fractions of the target's box. */
export type Finger = [Point, Point];

export const across = (from: number, to: number, y = 0.5): Finger => [
  { x: from, y },
  { x: to, y },
];

const SAMPLE_MS = 8;

/** Returns a function that makes one stroke on the target. */
export async function touchOn(target: Locator) {
  await target.scrollIntoViewIfNeeded();
  const box = (await target.boundingBox())!;
  const session = await target.page().context().newCDPSession(target.page());

  return async (fingers: Finger[], { moveMs, restMs = 0 }: { moveMs: number; restMs?: number }) => {
    const steps = Math.round(moveMs / SAMPLE_MS);
    const sent = [];
    for (let step = 0; step <= steps; step++) {
      const touchPoints = fingers.map(([from, to], id) => ({
        id,
        x: box.x + box.width * (from.x + ((to.x - from.x) * step) / steps),
        y: box.y + box.height * (from.y + ((to.y - from.y) * step) / steps),
      }));
      // Like a real finger, this does not wait for the app to keep up.
      sent.push(
        session.send('Input.dispatchTouchEvent', {
          type: step ? 'touchMove' : 'touchStart',
          touchPoints,
        }),
      );
      await sleep(SAMPLE_MS);
    }
    await Promise.all(sent);
    await sleep(restMs);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  };
}
