import type { DateRange } from '@finish-tally/core/calendar';
import { formatDuration } from '@finish-tally/core/formatting';
import type { LaborTotals } from '@finish-tally/core/pricing/laborTotals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Figure } from '../../../components/basics/Figure';
import { SummaryCard } from '../../../components/layouts/Card';
import { Row } from '../../../components/layouts/Stack';
import { PeriodStepper } from '../../../components/navigation/PeriodStepper';
import { useFormat } from '../../../hooks/useFormat';
import { useLaborCostText } from '../../../hooks/useLaborCostText';
import { useToday } from '../../../hooks/useTime';

interface WeekSummaryProps {
  week: DateRange;
  /** Undefined while the week loads. */
  totals?: LaborTotals;
  onStep: (direction: -1 | 1) => void;
}

export function WeekSummary({ week, totals, onStep }: WeekSummaryProps): ReactElement {
  const { t } = useTranslation();
  const getCostText = useLaborCostText();
  const isPast = week.to < useToday();
  const dates = useFormat().dateRange(week);
  const figures = [
    { label: t('common.regular'), value: totals && formatDuration(totals.regularMs) },
    { label: t('common.overtime'), value: totals && formatDuration(totals.overtimeMs) },
    ...(totals?.doubleTimeMs ? [{ label: t('common.doubleTime'), value: formatDuration(totals.doubleTimeMs) }] : []),
    { label: t('timeLog.estimatedGross'), value: totals && getCostText(totals) },
  ];

  return (
    <SummaryCard style={styles.card}>
      <PeriodStepper
        color="onHeader"
        label={isPast ? dates : `${t('common.thisWeek')} · ${dates}`}
        hasNext={isPast}
        onStep={onStep}
      />
      <Row wrap gap={4}>
        {figures.map(({ label, value = '—' }) => (
          <Figure key={label} isOnHeader align="center" label={label} value={value} />
        ))}
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: 4, paddingHorizontal: 4 } });
