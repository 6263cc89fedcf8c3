import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useMemo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import type { AuditIssue } from '@/audit/issue';
import type { Rule } from '@/audit/rules';
import { OPENING } from '@/project/records';
import { GUTTER } from '@/theme/metrics';
import { themedStyles } from '@/theme/themed';
import { capitalize } from '@/wording/names';

import { useEditors } from '../editors/useEditors';
import { GroupHeading, GroupRow } from '../primitives/Group';
import { List } from '../primitives/List';
import { Text } from '../primitives/Text';
import { useWorkspace } from '../workspace/useWorkspace';
import { auditRows, resultsByRule, type AuditRow } from './auditRows';
import { RuleSummary } from './RuleSummary';

export function AuditScreen(): ReactNode {
  const styles = useStyles();
  const { add, edit } = useEditors();
  const { audit } = useWorkspace().project;
  const results = useMemo(() => resultsByRule(audit), [audit]);
  const rows = useMemo(() => auditRows(results), [results]);
  const list = useRef<FlashListRef<AuditRow>>(null);

  function mend({ ruleId, eventId }: AuditIssue): void {
    if (eventId === null) add(ruleId === 'A1' ? 'tempo' : 'meter', OPENING);
    else edit(eventId);
  }

  function showIssues(rule: Rule): void {
    const index = rows.findIndex((row) => row.type === 'heading' && row.rule === rule);
    void list.current?.scrollToIndex({ index });
  }

  const renderRow: ListRenderItem<AuditRow> = ({ item }) => {
    if (item.type === 'heading')
      return <GroupHeading>{`${item.rule.id} · ${item.rule.title}`}</GroupHeading>;
    const { severity, message } = item.issue;
    return (
      <GroupRow
        icon={severity}
        iconColor={severity}
        isFirst={item.isFirst}
        isLast={item.isLast}
        spokenAs={`${capitalize(severity)}: ${message}`}
        onPress={() => mend(item.issue)}
      >
        <Text variant="label">{message}</Text>
      </GroupRow>
    );
  };

  return (
    <View style={styles.canvas}>
      <List
        ref={list}
        data={rows}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        ListHeaderComponent={<RuleSummary results={results} onShowIssues={showIssues} />}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  canvas: { flex: 1, backgroundColor: palette.canvas },
  content: { paddingHorizontal: GUTTER, paddingBottom: 24 },
}));
