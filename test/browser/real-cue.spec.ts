import { parse } from 'csv-parse/sync';

import { expect, test } from './fixtures';

// The cue: 120 BPM, a rit. to 60 over bars 41 to 44, and a tempo at 45. Each hit is a time as
// typed and what it means in seconds. The three shots are a beat apart.
const HITS: [name: string, typed: string, seconds: number][] = [
  ['Logo', '3.2', 3.2],
  ['Title', '0:12.345', 12.345],
  ['Car', '27,9', 27.9],
  ['Shot 1', '40', 40],
  ['Shot 2', '40.5', 40.5],
  ['Shot 3', '0:41', 41],
  ['Door slam', '58.8', 58.8],
  ['Stairs', '1:07.04', 67.04],
  ['Look', '1:23.5', 83.5],
  ['Fall', '88,25', 88.25],
  ['Splash', '1:31.1', 91.1],
  ['Siren', ' 1:50 ', 110],
  ['Kiss', '２：０５．５', 125.5],
  ['Dawn', '0:02:33.333', 153.333],
  ['Black', '3:01', 181],
];

/** Elapsed time worked out from the formulas alone. `ritStart` is in quarter notes. */
function secondsAt(quarters: number, ritStart: number) {
  const ritLength = 16 - 1 / 480;
  const part = (from: number, length: number) => Math.min(Math.max(quarters - from, 0), length);
  return (
    part(0, ritStart) / 2 -
    ritLength * Math.log(1 - part(ritStart, ritLength) / ritLength / 2) +
    part(ritStart + ritLength, 1 / 480) +
    part(ritStart + 16, Infinity) / 2
  );
}

test('real-cue', async ({ user, page }) => {
  async function exportedRows() {
    await user.tap('Export', /^Events CSV/);
    const { name, text } = await user.share();
    await user.closeWith('Close');
    return { name, rows: parse(text, { columns: true, cast: true }) as any[] };
  }

  await test.step('90 bars with a rit. and a tempo', async () => {
    await user.create({ Name: '2M4', Length: 90 });
    await user.beginAdding('tempo', { Bar: 41, Curve: 'Linear' });
    await user.sees(/No tempo follows/);
    await user.save();
    await user.beginAdding('tempo', { Bar: 45, BPM: 60 });
    await user.sees('The ramp from 41.1.0 slows to 60 BPM at 45.1.0 and takes 11.090 s.');
    await user.save();
    await user.beginAdding('tempo', { Bar: 45, BPM: 120 });
    await expect(
      page.getByRole('checkbox', { name: 'End the ramp one tick earlier' }),
    ).toBeChecked();
    await user.sees(/The duration becomes 0:03:03\.091/);
    await user.save();
    await expect(user.button(/^41\.1\.0/)).toContainText('120.00 BPM linearto 60 BPM at 44.4.479');
  });

  await test.step('15 hits typed as times each land within half a tick', async () => {
    for (const [Name, Time] of HITS) await user.add('marker', { Name, Time });
    const { rows } = await exportedRows();
    for (const [name, , seconds] of HITS) {
      const tick = rows.find((row) => row.name === name).abs_tick;
      expect(secondsAt((tick - 0.5) / 480, 160)).toBeLessThanOrEqual(seconds);
      expect(secondsAt((tick + 0.5) / 480, 160)).toBeGreaterThanOrEqual(seconds);
    }
  });

  await test.step('a hit in a crowd can be reached on the Map', async () => {
    await user.tab('Map');
    await user.tap('3 markers, from 21.1.0', /^Shot 2/);
    await expect(user.field('Time')).toHaveValue('0:00:40.500');
    await user.closeWith('Cancel');
  });

  await test.step('one bar of 7/8 strands a hit and shifts the later ones', async () => {
    await user.beginAdding('meter', {
      Bar: 30,
      Numerator: 7,
      Denominator: 8,
      'This bar only': true,
    });
    await user.sees(/^1 event will be stranded/);
    await user.sees('9 markers will shift in time, by up to 250 ms.');
    await user.save();
  });

  await test.step('the audit finds it and the editor mends it', async () => {
    await user.tab('Audit, 1 issue');
    await user.tap(
      /Door slam is on tick 288 of beat 2, but bar 30 is in 7\/8.*It now sounds at 30\.3\.48\.$/,
    );
    await expect(user.field('Tick')).toHaveValue('288');
    await expect(user.button('Save')).toBeDisabled();
    await expect(user.button('Use 30.7.239, the end of its bar')).toBeVisible();
    await user.closeWith('Use 30.3.48, where it sounds', 'Save');
    await user.sees('All six rules pass');
  });

  await test.step('a delete is undone', async () => {
    await user.tab('Markers');
    await user.swipeAway(/Kiss Hit/);
    await expect(user.button(/Kiss Hit/)).toHaveCount(0);
    await user.tap('Undo');
    await expect(user.button(/0:02:05\.250 Kiss Hit/)).toBeInViewport({ ratio: 0.9 });
  });

  await test.step('a revision is made and exported', async () => {
    await user.tap('Back to projects', 'Actions for 2M4', 'Duplicate as revision', /^2M4 \(r2\)/);
    await expect(user.tile('Duration')).toHaveText('0:03:02.841');
    const { name, rows } = await exportedRows();
    expect(name).toBe('2M4-r2-480ppq.csv');
    expect(rows.filter((row) => row.type === 'marker').map((row) => row.name)).toEqual(
      HITS.map(([hit]) => hit),
    );
    expect(rows).toHaveLength(15 + 4 + 3);
    for (const { bar, beat, tick, seconds } of rows) {
      const quarters =
        4 * (bar - 1) - (bar > 30 ? 0.5 : 0) + (beat - 1) / (bar === 30 ? 2 : 1) + tick / 480;
      expect(Math.abs(seconds - secondsAt(quarters, 159.5))).toBeLessThan(0.000501);
    }
  });
});
