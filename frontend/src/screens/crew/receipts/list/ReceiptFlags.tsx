import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../../components/basics/Pill';
import type { Tone } from '../../../../constants/theme';
import type { ReceiptItem } from './receiptItem';

const FLAG_TONES = {
  unfinished: 'warning',
  queued: 'warning',
  rejected: 'error',
  uploading: 'neutral',
  reading: 'neutral',
  blank: 'warning',
  unconfirmed: 'warning',
  duplicate: 'warning',
  return: 'neutral',
  owed: 'info',
  repaid: 'success',
} satisfies Record<string, Tone>;

function listFlags(item: ReceiptItem): (keyof typeof FLAG_TONES)[] {
  const { pendingState, status, amountCents } = item;
  if (pendingState) return [pendingState];
  if (status === 'uploading' || status === 'reading') return [status];
  if (amountCents === null) return ['blank'];
  return compact([
    item.needsReview && 'unconfirmed',
    Boolean(item.duplicateOfId) && 'duplicate',
    amountCents < 0 && 'return',
    item.isReimbursable && (item.repaidAt ? 'repaid' : 'owed'),
  ]);
}

export function ReceiptFlags({ item }: { item: ReceiptItem }): ReactElement[] {
  const { t } = useTranslation();
  return listFlags(item).map((flag) => <Pill key={flag} tone={FLAG_TONES[flag]} label={t(`receiptFlags.${flag}`)} />);
}
