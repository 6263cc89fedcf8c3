import type { FlashListRef } from '@shopify/flash-list';
import { useGlobalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Project } from '@/project/records';
import { useApp, useLibrary } from '@/state/app';
import { GUTTER } from '@/theme/metrics';
import { formatCount } from '@/wording/numbers';

import { NewProjectEditor } from '../editors/ProjectEditor';
import { Menu } from '../overlays/Menu';
import { AddButton, FloatingButton } from '../primitives/IconButton';
import { List } from '../primitives/List';
import { Page } from '../primitives/Page';
import { Placeholder } from '../primitives/Placeholder';
import { Text } from '../primitives/Text';
import { Notice } from './Notice';
import { ProjectRow } from './ProjectRow';

export function ProjectList(): ReactNode {
  const { overlays } = useApp();
  const projects = useLibrary((state) => state.projects);
  const { id: shownId } = useGlobalSearchParams<{ id?: string }>();
  const list = useRef<FlashListRef<Project>>(null);

  // A new, duplicated or edited project goes to the top, so that is where to look.
  const newestId = projects[0]?.id;
  useEffect(() => {
    list.current?.scrollToTop();
  }, [newestId]);

  const create = (): void => overlays.show(<NewProjectEditor />);
  const showMenu = (): void =>
    overlays.show(
      <Menu
        title="Barwright"
        items={[
          { label: 'About Barwright', icon: 'info', onChoose: () => overlays.show(<Notice />) },
        ]}
      />,
    );

  return (
    <Page>
      <View style={styles.header}>
        <View style={styles.fill}>
          <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={1.3}>
            Projects
          </Text>
          <Text variant="label" color="grey">
            {formatCount(projects.length, 'project')}
          </Text>
        </View>
        <FloatingButton icon="more" label="Menu" onPress={showMenu} />
      </View>
      {projects.length === 0 ? (
        <Placeholder
          icon="map"
          title="No projects yet"
          message="Map out the tempo and meter of a piece, then place your markers on it."
          action={{ label: 'Create', onPress: create }}
        />
      ) : (
        <View style={styles.fill}>
          <List
            ref={list}
            data={projects}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <ProjectRow project={item} isShown={item.id === shownId} />}
            contentContainerStyle={styles.rows}
          />
          <View style={styles.add}>
            <AddButton label="New project" size={64} onPress={create} />
          </View>
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'flex-start', padding: GUTTER, paddingBottom: 10 },
  rows: { paddingBottom: 104 },
  add: { position: 'absolute', bottom: 20, alignSelf: 'center' },
});
