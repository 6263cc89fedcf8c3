import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Project } from '@/project/records';
import { useApp } from '@/state/app';
import { GUTTER, HAIRLINE } from '@/theme/metrics';
import { themedStyles } from '@/theme/themed';
import { formatEditedAt } from '@/wording/dates';
import { formatCount } from '@/wording/numbers';

import { goToProject } from '../frame/navigation';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { ProjectMenu } from './ProjectMenu';

interface ProjectRowProps {
  readonly project: Project;
  /** Its workspace is on screen beside the list. */
  readonly isShown: boolean;
}

export function ProjectRow({ project, isShown }: ProjectRowProps): ReactNode {
  const styles = useStyles();
  const { overlays } = useApp();
  const { id, name, revisionLabel, lengthBars, ppq, updatedAt } = project;
  const facts = [
    revisionLabel,
    formatCount(lengthBars, 'bar'),
    `${ppq} PPQ`,
    formatEditedAt(updatedAt),
  ];
  const open = (): void => (isShown ? undefined : goToProject(id));

  return (
    <View style={[styles.row, isShown && styles.shown]}>
      <Touchable aria-current={isShown} onPress={open} style={styles.summary}>
        <Text style={styles.name}>{name}</Text>
        <Text variant="detail" color="grey">
          {facts.join(' · ')}
        </Text>
      </Touchable>
      <IconButton
        icon="more"
        color="grey"
        label={`Actions for ${name}`}
        onPress={() =>
          overlays.show(<ProjectMenu project={project} isShown={isShown} onOpen={open} />)
        }
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: GUTTER,
    borderBottomWidth: HAIRLINE,
    borderBottomColor: palette.hairline,
  },
  shown: { backgroundColor: palette.field },
  summary: { flex: 1, gap: 3, paddingLeft: GUTTER, paddingVertical: 13 },
  name: { fontWeight: '500' },
}));
