import { z } from 'zod';

import { MAX_BARS, MAX_NUMERATOR, PPQ_CHOICES } from '@/project/limits';
import { rankAsListed } from '@/project/order';
import { CATEGORIES, CURVES, type ProjectDocument } from '@/project/records';
import { withUnixLineBreaks } from '@/input/text';
import { buildBarGrid } from '@/timing/barGrid';

// What the audit can report, such as a wild BPM or denominator, is well-formed here.
const event = { id: z.string(), bar: z.int().min(1) };
const positioned = { ...event, beat: z.int().min(1), tick: z.int().min(0) };

const projectFile = z.object({
  format: z.literal('tempomap'),
  version: z.literal(1),
  project: z.object({
    id: z.string(),
    name: z.string().min(1),
    revisionOf: z.string().nullable(),
    revisionLabel: z.string(),
    lengthBars: z.int().min(1).max(MAX_BARS),
    ppq: z.literal(PPQ_CHOICES),
    createdAt: z.string(),
    updatedAt: z.string(),
  }),
  tempo: z.array(z.object({ ...positioned, bpm: z.number(), curve: z.enum(CURVES) })),
  meter: z.array(
    z.object({ ...event, numerator: z.int().min(1).max(MAX_NUMERATOR), denominator: z.int() }),
  ),
  markers: z.array(
    z.object({
      ...positioned,
      name: z.string(),
      category: z.enum(CATEGORIES),
      note: z.string().transform(withUnixLineBreaks),
    }),
  ),
});

/** Reads Project JSON, or throws an error that `describeFault` puts in one line. */
export function readProjectFile(text: string): ProjectDocument {
  const { project, tempo, meter, markers } = projectFile.parse(JSON.parse(text));
  const owned = <E>(values: E): E & { projectId: string; rank: number } => ({
    ...values,
    projectId: project.id,
    rank: 0,
  });
  const meters = meter.map(owned).sort((a, b) => a.bar - b.bar);
  const grid = buildBarGrid(meters, project.ppq);
  return {
    project,
    meter: rankAsListed(meters, grid),
    tempo: rankAsListed(tempo.map(owned), grid),
    markers: rankAsListed(markers.map(owned), grid),
  };
}

export function describeFault(fileName: string, fault: unknown): string {
  const issue = fault instanceof z.ZodError ? fault.issues[0] : undefined;
  const cause = issue
    ? `not Project JSON: ${issue.path.join('.') || 'the file'}: ${issue.message}`
    : `${fault instanceof SyntaxError ? 'not JSON: ' : ''}${(fault as Error).message}`;
  return `${fileName}: ${cause}`.replace(/\s+/g, ' ');
}
