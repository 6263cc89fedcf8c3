import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';

import { withFreshIds } from '@/project/revisions';
import { systemClock } from '@/state/services';

import { openStorage } from './browserStorage';
import { describeFault, readProjectFile } from './projectFile';
import sampleCue from './sample-cue.json';

/** Stores Project JSON files under fresh ids, then opens the app on the last of them. */
export function LoadPage(): ReactNode {
  const [fault, setFault] = useState('');

  async function load(files: readonly File[]): Promise<void> {
    let lastId: string | undefined;
    for (const file of files) {
      try {
        const doc = withFreshIds(readProjectFile(await file.text()), randomUUID);
        const { projects } = await openStorage();
        await projects.save({ ...doc, project: { ...doc.project, updatedAt: systemClock() } });
        lastId = doc.project.id;
      } catch (error) {
        return setFault(describeFault(file.name, error));
      }
    }
    if (lastId) location.replace(`/project/${lastId}`);
  }

  return (
    <main style={{ margin: 'auto', display: 'grid', gap: 16, font: '16px system-ui' }}>
      <h1>Load a project</h1>
      <input
        type="file"
        multiple
        accept=".json"
        aria-label="Project JSON"
        onChange={({ target }) => void load([...(target.files ?? [])])}
      />
      <button onClick={() => void load([new File([JSON.stringify(sampleCue)], 'sample-cue.json')])}>
        Load the sample cue
      </button>
      <p role="alert">{fault}</p>
    </main>
  );
}
