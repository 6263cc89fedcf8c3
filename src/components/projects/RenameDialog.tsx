import { useState, type ReactNode } from 'react';

import { parseProjectName } from '@/input/text';
import type { Project } from '@/project/records';
import { renameProject } from '@/project/setup';
import { useApp } from '@/state/app';

import { useFormExits } from '../editors/useFormExits';
import { Card } from '../overlays/Card';
import { useOverlay } from '../overlays/useOverlay';
import { Button } from '../primitives/Button';
import { InputField } from '../primitives/Field';
import { FormContext } from '../primitives/Input';

export function RenameDialog({ project }: { readonly project: Project }): ReactNode {
  const { library } = useApp();
  const { close } = useOverlay();
  const [typed, setTyped] = useState(project.name);
  const { askToDiscard, closingAfter } = useFormExits(typed !== project.name);
  const { value: name, error } = parseProjectName(typed);
  const save = closingAfter(
    name === undefined
      ? undefined
      : () =>
          library.edit(project.id, { label: 'rename', apply: (doc) => renameProject(doc, name) }),
  );

  const buttons = (
    <>
      <Button label="Cancel" look="plain" onPress={askToDiscard ?? close} />
      <Button label="Save" onPress={save} />
    </>
  );
  return (
    <Card title="Rename project" buttons={buttons} onDismiss={askToDiscard}>
      <FormContext value={{ isInSheet: false, onSubmit: save }}>
        <InputField
          autoFocus
          canDropBelow
          label="Name"
          kind="name"
          value={typed}
          onChange={setTyped}
          error={error}
        />
      </FormContext>
    </Card>
  );
}
