import type { Timesheet } from '@finish-tally/core/schemas/timesheet';
import { Figure } from '@finish-tally/frontend/src/components/basics/Figure';
import { Card } from '@finish-tally/frontend/src/components/layouts/Card';
import { Row } from '@finish-tally/frontend/src/components/layouts/Stack';
import { useLaborCostText } from '@finish-tally/frontend/src/hooks/useLaborCostText';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDecimalHours } from '../../formatDecimalHours';

export function TimesheetSummary({ timesheet }: { timesheet: Timesheet }): ReactElement {
  const { totals, pendingRequestCount, needsReviewCount } = timesheet;
  const { t } = useTranslation();
  const getCostText = useLaborCostText();
  const reviewText = compact([
    pendingRequestCount > 0 && t('timesheets.requestCount', { count: pendingRequestCount }),
    needsReviewCount > 0 && t('timesheets.shiftCount', { count: needsReviewCount }),
  ]).join(', ');
  const figures = compact([
    { label: t('payStatement.grossPay'), value: getCostText(totals) },
    { label: t('timesheets.regularHours'), value: formatDecimalHours(totals.regularMs) },
    { label: t('timesheets.overtimeHours'), value: formatDecimalHours(totals.overtimeMs) },
    totals.doubleTimeMs > 0 && {
      label: t('timesheets.doubleTimeHours'),
      value: formatDecimalHours(totals.doubleTimeMs),
    },
    { label: t('timesheets.toReview'), value: reviewText || t('timesheets.nothingToReview') },
  ]);

  return (
    <Row wrap align="stretch">
      {figures.map((figure) => (
        <Card key={figure.label} style={styles.card}>
          <Figure {...figure} />
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, flexBasis: 160 } });
