import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApp } from '@/state/app';
import { GUTTER, useWindowShape } from '@/theme/metrics';
import { formatCount } from '@/wording/numbers';

import { ProjectEditor } from '../editors/ProjectEditor';
import { ExportSheet } from '../export/ExportSheet';
import { goToProjectList } from '../frame/navigation';
import { Menu, type MenuItem } from '../overlays/Menu';
import { Floating } from '../primitives/Floating';
import { FloatingButton, IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { useProjectSheet } from './useProjectSheet';
import { useWorkspace } from './useWorkspace';

export function WorkspaceHeader(): ReactNode {
  const { library, overlays } = useApp();
  const shape = useWindowShape();
  const showSheet = useProjectSheet();
  const { timeline, lastEdit } = useWorkspace().project;
  const { id, name, revisionLabel, lengthBars } = timeline.doc.project;

  const items: MenuItem[] = [
    {
      label: 'Edit project',
      icon: 'setup',
      onChoose: () => showSheet((project) => <ProjectEditor timeline={project.timeline} />),
    },
    {
      label: lastEdit ? `Undo ${lastEdit.label}` : 'Undo',
      icon: 'undo',
      isImmediate: true,
      onChoose: lastEdit && (() => library.undo(id)),
    },
  ];

  return (
    <View style={[styles.header, shape === 'low' && styles.lowHeader]}>
      {shape !== 'split' && (
        <FloatingButton icon="back" label="Back to projects" onPress={goToProjectList} />
      )}
      <View style={styles.title}>
        <Text role="heading" variant="headline" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {name}
        </Text>
        <Text variant="footnote" color="grey" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {revisionLabel} · {formatCount(lengthBars, 'bar')}
        </Text>
      </View>
      <Floating>
        <IconButton
          icon="share"
          label="Export"
          onPress={() => showSheet((project) => <ExportSheet project={project} />)}
        />
        <IconButton
          icon="more"
          label="Project menu"
          onPress={() => overlays.show(<Menu title={name} items={items} />)}
        />
      </Floating>
    </View>
  );
}

const styles = StyleSheet.create({
  // Above the tabs, whose backgrounds would cut off the buttons' shadows.
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  lowHeader: { paddingVertical: 4 },
  title: { flex: 1 },
});
