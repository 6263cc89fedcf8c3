import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { worstSeverity, type AuditIssue } from '@/audit/issue';
import type { Rule } from '@/audit/rules';
import { formatCount } from '@/wording/numbers';

import { Group, GroupRow } from '../primitives/Group';
import { Text } from '../primitives/Text';
import type { RuleResult } from './auditRows';

interface RuleSummaryProps {
  readonly results: readonly RuleResult[];
  readonly onShowIssues: (rule: Rule) => void;
}

/** `2 fails, 1 warning`, or nothing. */
function tally(issues: readonly AuditIssue[]): string {
  const fails = issues.filter(({ severity }) => severity === 'fail').length;
  const warnings = issues.length - fails;
  return [fails && formatCount(fails, 'fail'), warnings && formatCount(warnings, 'warning')]
    .filter(Boolean)
    .join(', ');
}

export function RuleSummary({ results, onShowIssues }: RuleSummaryProps): ReactNode {
  return (
    <Group heading={tally(results.flatMap(({ issues }) => issues)) || 'All six rules pass'}>
      {results.map(({ rule, issues }, index) => {
        const state = worstSeverity(issues) ?? 'pass';
        return (
          <GroupRow
            key={rule.id}
            icon={state}
            iconColor={state}
            isLast={index === results.length - 1}
            onPress={state === 'pass' ? undefined : () => onShowIssues(rule)}
          >
            <View testID={`rule-${rule.id}`} style={styles.line}>
              <Text>
                {rule.id} {rule.title}
              </Text>
              <Text variant="detail" color={state}>
                {tally(issues) || 'Pass'}
              </Text>
            </View>
            <Text variant="footnote" color="grey">
              {rule.requirement}
            </Text>
          </GroupRow>
        );
      })}
    </Group>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
