import type { Project, ProjectDocument } from '@/project/records';

/** Each write is all or nothing, and calls take effect in the order they are made. */
export interface ProjectRepository {
  /** Most recently edited first. */
  list(): Promise<Project[]>;
  /** Resolves to undefined for a missing project, and rejects for a damaged one. */
  get(id: string): Promise<ProjectDocument | undefined>;
  /** Given the state that is stored now, it writes only the rows that differ from it. */
  save(doc: ProjectDocument, stored?: ProjectDocument): Promise<void>;
  delete(id: string): Promise<void>;
  /** Copies a project as the next revision of its family. */
  duplicate(id: string): Promise<Project>;
}

export interface NoticeRecord {
  wasSeen(): Promise<boolean>;
  markSeen(): Promise<void>;
}

export interface Storage {
  readonly projects: ProjectRepository;
  readonly notice: NoticeRecord;
}
