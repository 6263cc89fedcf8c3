import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { auditTimeline } from '@/audit/audit';
import { csvFile } from '@/export/exportFile';
import { bpmRange } from '@/timing/queries';
import { buildTimeline, type Timeline } from '@/timing/timeline';
import { formatClock } from '@/wording/numbers';

import { describeFault, readProjectFile } from './projectFile';

function summary(timeline: Timeline): string {
  const { min, max } = bpmRange(timeline);
  const duration = formatClock(timeline.duration);
  const audit = auditTimeline(timeline).issues;
  return `${JSON.stringify({ duration, minBpm: min, maxBpm: max, audit }, null, 2)}\n`;
}

let path: string | undefined;
try {
  const { values, positionals } = parseArgs({
    options: { csv: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new Error('usage: npm run inspect -- FILE.json [--csv]');
  path = positionals[0]!;
  const timeline = buildTimeline(readProjectFile(new TextDecoder().decode(readFileSync(path))));
  process.stdout.write(values.csv ? csvFile(timeline).text : summary(timeline));
} catch (fault) {
  console.error(describeFault(path ?? 'inspect', fault));
  process.exitCode = 1;
}
