export type RuleId = 'A1' | 'A2' | 'A3' | 'A4' | 'A5' | 'A6';
export type Severity = 'fail' | 'warning';

export interface AuditIssue {
  readonly ruleId: RuleId;
  readonly severity: Severity;
  /** Null where the trouble is a missing event: A1 and A4. */
  readonly eventId: string | null;
  readonly message: string;
}

export function worstSeverity(issues: readonly AuditIssue[]): Severity | undefined {
  return issues.some((issue) => issue.severity === 'fail') ? 'fail' : issues[0]?.severity;
}
