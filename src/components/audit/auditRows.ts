import type { Audit } from '@/audit/audit';
import { worstSeverity, type AuditIssue } from '@/audit/issue';
import { RULES, type Rule } from '@/audit/rules';

export interface RuleResult {
  readonly rule: Rule;
  readonly issues: readonly AuditIssue[];
}

export type AuditRow =
  | { readonly type: 'heading'; readonly rule: Rule }
  | {
      readonly type: 'issue';
      readonly issue: AuditIssue;
      readonly isFirst: boolean;
      readonly isLast: boolean;
    };

export function resultsByRule({ issues }: Audit): RuleResult[] {
  return RULES.map((rule) => ({ rule, issues: issues.filter(({ ruleId }) => ruleId === rule.id) }));
}

/** Each rule's issues under its heading. Rules that fail come first, so that warnings cannot bury them. */
export function auditRows(results: readonly RuleResult[]): AuditRow[] {
  return (['fail', 'warning'] as const)
    .flatMap((severity) => results.filter(({ issues }) => worstSeverity(issues) === severity))
    .flatMap(({ rule, issues }): AuditRow[] => [
      { type: 'heading', rule },
      ...issues.map((issue, index): AuditRow => ({
        type: 'issue',
        issue,
        isFirst: index === 0,
        isLast: index === issues.length - 1,
      })),
    ]);
}
