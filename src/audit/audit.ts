import type { Entry, Timeline } from '@/timing/timeline';

import type { AuditIssue, Severity } from './issue';
import { RULES } from './rules';

export interface Audit {
  /** By rule, then in musical order. */
  readonly issues: readonly AuditIssue[];
  /** The worst severity of each entry that has an issue. */
  readonly flagged: ReadonlyMap<Entry, Severity>;
  readonly failCount: number;
}

export function auditTimeline(timeline: Timeline): Audit {
  const issues: AuditIssue[] = [];
  const flagged = new Map<Entry, Severity>();
  for (const rule of RULES) {
    for (const { severity, entry, message } of rule.check(timeline)) {
      issues.push({ ruleId: rule.id, severity, eventId: entry?.event.id ?? null, message });
      if (entry && flagged.get(entry) !== 'fail') flagged.set(entry, severity);
    }
  }
  return {
    issues,
    flagged,
    failCount: issues.filter(({ severity }) => severity === 'fail').length,
  };
}
