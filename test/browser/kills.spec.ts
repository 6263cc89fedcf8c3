import { setTimeout as sleep } from 'node:timers/promises';

import { projectOf } from '../support/projects';
import { expect, test } from './fixtures';

const KILLS = Number(process.env.KILLS ?? 4);

test('every edit shown as saved survives the browser being killed mid-write', async ({
  device,
}) => {
  test.setTimeout(60_000 * KILLS);
  // Each of these sits half-way through a beat, so a PPQ change is a long write that shows any tear.
  const tempo = ['1 120', ...Array.from({ length: 6000 }, (_, bar) => `${bar + 2}.1.240 100`)];
  let user = await device.launch();
  await user.start();
  await user.load(projectOf({ bars: 9999, tempo }));
  const address = user.page.url();
  const shownAsSaved: { name: string }[] = [];

  for (let round = 0; round < KILLS; round++) {
    for (const Name of [`Saved ${round}a`, `Saved ${round}b`]) {
      await user.add('marker', { Name, Bar: 500 - shownAsSaved.length });
      await user.sees(Name);
      shownAsSaved.push({ name: Name });
    }

    if (round % 4 === 0) {
      // Killed the instant that a write shows.
      await user.beginAdding('marker', { Name: `Saved ${round}c` });
      await user.tap('Save');
      await user.button(new RegExp(`Saved ${round}c Hit`)).waitFor();
      shownAsSaved.push({ name: `Saved ${round}c` });
    } else {
      await user.tap('Project menu', 'Edit project');
      await user.fill({
        PPQ: (await user.pills('PPQ').filter({ hasText: '480' }).isChecked()) ? 960 : 480,
      });
      await user.tap('Save');
      await sleep((round * 37) % 150);
    }
    await device.forceQuit();

    user = await device.launch();
    await user.page.goto(address);
    await user.tile('Duration').waitFor();
    expect(await user.sql('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    expect(await user.sql('SELECT name FROM markers')).toEqual(
      expect.arrayContaining(shownAsSaved),
    );
    expect(
      await user.sql('SELECT count(*) AS whole FROM tempo_events, projects WHERE tick * 2 = ppq'),
    ).toEqual([{ whole: 6000 }]);
  }
  console.log(`${KILLS} kills survived, with all ${shownAsSaved.length} edits kept`);
});
