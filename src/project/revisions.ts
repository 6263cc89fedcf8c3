import { MAX_PROJECT_NAME } from './limits';
import type { IdSource, Project, ProjectDocument, ProjectEvent } from './records';

export function nameWithoutRevision(name: string): string {
  return name.replace(/ \(r\d+\)$/, '');
}

function familyOf(project: Project): string {
  return project.revisionOf ?? project.id;
}

function revisionNumber(project: Project): number {
  return Number(/^r(\d+)$/.exec(project.revisionLabel)?.[1] ?? 1);
}

export function withFreshIds(doc: ProjectDocument, newId: IdSource): ProjectDocument {
  const projectId = newId();
  const copy = <E extends ProjectEvent>(event: E): E => ({ ...event, id: newId(), projectId });
  return {
    project: { ...doc.project, id: projectId },
    tempo: doc.tempo.map(copy),
    meter: doc.meter.map(copy),
    markers: doc.markers.map(copy),
  };
}

/** A copy numbered after the highest revision of its family among `allProjects`. */
export function nextRevision(
  source: ProjectDocument,
  allProjects: readonly Project[],
  newId: IdSource,
  now: string,
): ProjectDocument {
  const revisionOf = familyOf(source.project);
  const family = allProjects.filter((project) => familyOf(project) === revisionOf);
  const revisionLabel = `r${Math.max(...family.map(revisionNumber)) + 1}`;
  const suffix = ` (${revisionLabel})`;
  const stem = [...nameWithoutRevision(source.project.name)]
    .slice(0, MAX_PROJECT_NAME - suffix.length)
    .join('')
    .trimEnd();
  const project = {
    ...source.project,
    name: stem + suffix,
    revisionOf,
    revisionLabel,
    createdAt: now,
    updatedAt: now,
  };
  return withFreshIds({ ...source, project }, newId);
}
