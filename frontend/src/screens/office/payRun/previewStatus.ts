import { formatMoney } from '@finish-tally/core/formatting';
import type { PayStatementPreview } from '@finish-tally/core/schemas/payStatement';
import type { TFunction } from 'i18next';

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

export function hasKnownAdjustment(preview: PayStatementPreview): boolean {
  return preview.adjustmentCents !== 0 && !isRateNeeded(preview);
}

export function formatPreviewTotal(preview: PayStatementPreview, t: TFunction): string {
  return isRateNeeded(preview) ? t('common.rateNeeded') : formatMoney(preview.totalCents);
}
