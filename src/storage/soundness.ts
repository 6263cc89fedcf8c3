import { MAX_BARS, MAX_NUMERATOR, PPQ_CHOICES } from '@/project/limits';
import { CATEGORIES, CURVES, type Position, type ProjectDocument } from '@/project/records';

function isPosition({ bar, beat, tick }: Position): boolean {
  return bar >= 1 && beat >= 1 && tick >= 0;
}

/** Whether stored rows can be timed and drawn at all. What the audit reports still counts as readable. */
export function isReadable({ project, tempo, meter, markers }: ProjectDocument): boolean {
  return (
    PPQ_CHOICES.includes(project.ppq) &&
    project.lengthBars >= 1 &&
    project.lengthBars <= MAX_BARS &&
    tempo.every(
      (event) => isPosition(event) && Number.isFinite(event.bpm) && CURVES.includes(event.curve),
    ) &&
    meter.every(({ bar, numerator }) => bar >= 1 && numerator >= 1 && numerator <= MAX_NUMERATOR) &&
    markers.every((marker) => isPosition(marker) && CATEGORIES.includes(marker.category))
  );
}
