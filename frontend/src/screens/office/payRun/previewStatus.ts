import type { PayStatementPreview } from '@finish-tally/core/schemas/payStatement';

export const PREVIEW_STATUSES = ['blocked', 'ready', 'issued'] as const;

export function getPreviewStatus({
  issuedStatement,
  blockers,
}: PayStatementPreview): (typeof PREVIEW_STATUSES)[number] {
  if (issuedStatement) return 'issued';
  return blockers.length > 0 ? 'blocked' : 'ready';
}

export function isRateNeeded({ blockers }: PayStatementPreview): boolean {
  return blockers.some(({ type }) => type === 'rate_needed');
}
