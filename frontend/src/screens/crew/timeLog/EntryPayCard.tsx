import { getLocalDate } from '@finish-tally/core/calendar';
import { formatDuration, formatHourlyRate, formatMoney } from '@finish-tally/core/formatting';
import { getDoubleTimeMultiplier } from '@finish-tally/core/pricing/priceWeek';
import type { TimeEntry } from '@finish-tally/core/schemas/timeEntry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Card } from '../../../components/layouts/Card';
import { DetailRow } from '../../../components/lists/DetailRow';
import { useSession } from '../../../contexts/SessionContext';
import { useLaborCostText } from '../../../hooks/useLaborCostText';
import { useCompanyWeek } from '../../../hooks/useWeekCosts';

export function EntryPayCard({ entry }: { entry: TimeEntry }): ReactElement {
  const { t } = useTranslation();
  const { company, isOffice } = useSession();
  const getCostText = useLaborCostText();
  const { otMultiplier } = useCompanyWeek(getLocalDate(entry.clockIn, company.timeZone)).overtime;
  const parts = [
    { label: t('common.regular'), durationMs: entry.regularMs, multiplier: 1 },
    { label: t('common.overtime'), durationMs: entry.overtimeMs, multiplier: otMultiplier },
    {
      label: t('common.doubleTime'),
      durationMs: entry.doubleTimeMs,
      multiplier: getDoubleTimeMultiplier(otMultiplier),
    },
  ];

  function describePart(durationMs: number, multiplier: number): string {
    const duration = formatDuration(durationMs);
    if (entry.hourlyRateCents === null) return duration;
    return t('timeLog.durationAtRate', { duration, rate: formatHourlyRate(entry.hourlyRateCents, multiplier) });
  }

  return (
    <Card>
      {parts
        .filter(({ durationMs }) => durationMs > 0)
        .map(({ label, durationMs, multiplier }) => (
          <DetailRow key={label} label={label} value={describePart(durationMs, multiplier)} />
        ))}
      {entry.supplementCents > 0 && (
        <DetailRow label={t('common.overtimeSupplement')} value={formatMoney(entry.supplementCents)} />
      )}
      {entry.durationMs > 0 && <Divider bold />}
      <DetailRow isTotal label={t(isOffice ? 'common.cost' : 'timeLog.pay')} value={getCostText(entry)} />
    </Card>
  );
}
