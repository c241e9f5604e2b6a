import { formatDuration, formatHourlyRate, formatMoney } from '@finish-tally/core/formatting';
import type { PayFigures, PayLine } from '@finish-tally/core/schemas/payStatement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { RowCard } from '../layouts/Card';
import { DetailRow } from '../lists/DetailRow';
import { ListRow } from '../lists/ListRow';

export interface EarningsProps {
  figures: PayFigures;
  isRateNeeded?: boolean;
}

export function EarningsCard({ figures, isRateNeeded }: EarningsProps): ReactElement {
  const { lines, adjustmentCents, totalCents } = figures;
  const { t } = useTranslation();
  const format = useFormat();
  const hasSeveralWeeks = new Set(lines.map((line) => line.from)).size > 1;

  function describeLine(line: PayLine): string {
    const text =
      line.rateCents === null
        ? t('payStatement.supplementNote')
        : t('timeLog.durationAtRate', {
            duration: formatDuration(line.durationMs),
            rate: formatHourlyRate(line.rateCents, line.multiplier),
          });
    return hasSeveralWeeks ? `${format.dateRange(line)} · ${text}` : text;
  }

  const total = (
    <DetailRow
      isTotal
      label={t('common.total')}
      value={isRateNeeded ? t('common.rateNeeded') : formatMoney(totalCents)}
      caption={t('payStatement.grossPayNote')}
    />
  );
  return (
    <RowCard footer={total}>
      {lines.map((line) => (
        <ListRow
          key={`${line.from}:${line.type}:${line.rateCents}`}
          title={t(`common.${line.type}`)}
          subtitle={describeLine(line)}
          value={formatMoney(line.amountCents)}
        />
      ))}
      {adjustmentCents !== 0 && !isRateNeeded && (
        <ListRow
          title={t('payStatement.adjustment')}
          subtitle={t('payStatement.adjustmentNote')}
          value={formatMoney(adjustmentCents)}
        />
      )}
    </RowCard>
  );
}
