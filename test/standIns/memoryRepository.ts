import type { Clock, IdSource, ProjectDocument } from '@/project/records';
import { nextRevision } from '@/project/revisions';
import type { ProjectRepository } from '@/storage/repository';

export function memoryRepository(newId: IdSource, now: Clock) {
  const docs = new Map<string, ProjectDocument>();
  const projects = () => [...docs.values()].map((doc) => doc.project);

  function beginWrite() {
    if (!repository.failNextWrite) return;
    repository.failNextWrite = false;
    throw new Error('The write was told to fail');
  }

  const repository: ProjectRepository & { failNextWrite: boolean } = {
    failNextWrite: false,
    list: async () => projects().sort((a, b) => b.updatedAt.localeCompare(a.updatedAt)),
    get: async (id) => structuredClone(docs.get(id)),
    async save(doc) {
      beginWrite();
      docs.set(doc.project.id, structuredClone(doc));
    },
    async delete(id) {
      beginWrite();
      docs.delete(id);
    },
    async duplicate(id) {
      const source = docs.get(id);
      if (!source) throw new Error(`Project ${id} is missing`);
      const copy = nextRevision(source, projects(), newId, now());
      await repository.save(copy);
      return copy.project;
    },
  };
  return repository;
}
