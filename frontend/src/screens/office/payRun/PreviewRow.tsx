import { formatDuration, formatMoney } from '@finish-tally/core/formatting';
import { getStatementPeriod } from '@finish-tally/core/payroll/payPeriods';
import type { PayStatementPreview } from '@finish-tally/core/schemas/payStatement';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/basics/Avatar';
import { Pill } from '../../../components/basics/Pill';
import { Column } from '../../../components/layouts/Stack';
import { ListRow } from '../../../components/lists/ListRow';
import { TableRow, type TableColumn } from '../../../components/lists/Table';
import { PayProblemLinks } from '../../../components/payroll/PayProblemLinks';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePayHoursText } from '../../../hooks/usePayHoursText';
import { formatPreviewTotal, hasKnownAdjustment } from './previewStatus';

interface PreviewRowProps {
  preview: PayStatementPreview;
  /** Set where the list is a table. */
  columns?: TableColumn<PayStatementPreview>[];
}

/** One worker of a pay run, with links to whatever needs fixing. */
export function PreviewRow({ preview, columns }: PreviewRowProps): ReactElement {
  const { userId, userName, issuedStatement, overtimeMs, doubleTimeMs, adjustmentCents, blockers, warnings } = preview;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getHoursText = usePayHoursText();
  const worker = { leading: <Avatar name={userName} />, title: userName };

  if (issuedStatement) {
    const openStatement = (): void => navigation.navigate('PayStatement', { payStatementId: issuedStatement.id });
    return <ListRow {...worker} value={formatMoney(issuedStatement.totalCents)} onPress={openStatement} />;
  }

  const openPreview = (): void => navigation.push('PayRun', { ...getStatementPeriod(preview), userId });
  const pillLabels = compact([
    overtimeMs > 0 && t('flags.overtime', { duration: formatDuration(overtimeMs) }),
    doubleTimeMs > 0 && t('flags.doubleTime', { duration: formatDuration(doubleTimeMs) }),
    hasKnownAdjustment(preview) && t('payRun.adjustment', { amount: formatMoney(adjustmentCents) }),
  ]);
  return (
    <>
      {columns ? (
        <TableRow columns={columns} item={preview} onPress={openPreview} />
      ) : (
        <ListRow
          {...worker}
          subtitle={getHoursText(preview)}
          pills={pillLabels.map((label) => (
            <Pill key={label} tone="warning" label={label} />
          ))}
          value={formatPreviewTotal(preview, t)}
          onPress={openPreview}
        />
      )}
      {blockers.length + warnings.length > 0 && (
        <Column gap={4} style={styles.problems}>
          <PayProblemLinks blockers={blockers} warnings={warnings} />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ problems: { paddingHorizontal: 12, paddingBottom: 12 } });
