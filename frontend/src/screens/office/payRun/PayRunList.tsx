import { formatDuration, formatMoney } from '@finish-tally/core/formatting';
import { getStatementPeriod } from '@finish-tally/core/payroll/payPeriods';
import type { PayStatementPreview } from '@finish-tally/core/schemas/payStatement';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/basics/Avatar';
import { Pill } from '../../../components/basics/Pill';
import { RowCard } from '../../../components/layouts/Card';
import { Section } from '../../../components/layouts/Section';
import { Column } from '../../../components/layouts/Stack';
import { ListRow } from '../../../components/lists/ListRow';
import { EmptyState } from '../../../components/states/EmptyState';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePayHoursText } from '../../crew/payStatements/usePayHoursText';
import { PayProblemLinks } from './PayProblemLinks';
import { getPreviewStatus, isRateNeeded, PREVIEW_STATUSES } from './previewStatus';

function PreviewRow({ preview }: { preview: PayStatementPreview }): ReactElement {
  const { userId, userName, issuedStatement, overtimeMs, doubleTimeMs, adjustmentCents, blockers, warnings } = preview;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getHoursText = usePayHoursText();
  const worker = { leading: <Avatar name={userName} />, title: userName };

  if (issuedStatement) {
    const openStatement = (): void => navigation.navigate('PayStatement', { payStatementId: issuedStatement.id });
    return <ListRow {...worker} value={formatMoney(issuedStatement.totalCents)} onPress={openStatement} />;
  }

  const pillLabels = compact([
    overtimeMs > 0 && t('flags.overtime', { duration: formatDuration(overtimeMs) }),
    doubleTimeMs > 0 && t('flags.doubleTime', { duration: formatDuration(doubleTimeMs) }),
    adjustmentCents !== 0 && !isRateNeeded(preview) && t('payRun.adjustment', { amount: formatMoney(adjustmentCents) }),
  ]);
  return (
    <>
      <ListRow
        {...worker}
        subtitle={getHoursText(preview)}
        pills={pillLabels.length > 0 && pillLabels.map((label) => <Pill key={label} tone="info" label={label} />)}
        value={isRateNeeded(preview) ? t('common.rateNeeded') : formatMoney(preview.totalCents)}
        onPress={() => navigation.push('PayRun', { ...getStatementPeriod(preview), userId })}
      />
      {blockers.length + warnings.length > 0 && (
        <Column gap={4} style={styles.problems}>
          <PayProblemLinks blockers={blockers} warnings={warnings} />
        </Column>
      )}
    </>
  );
}

export function PayRunList({ previews }: { previews: PayStatementPreview[] }): ReactElement {
  const { t } = useTranslation();
  if (previews.length === 0) {
    return (
      <EmptyState icon="calendar-blank-outline" title={t('payRun.emptyTitle')} message={t('payRun.emptyMessage')} />
    );
  }

  return (
    <>
      {PREVIEW_STATUSES.map((status) => {
        const rows = previews
          .filter((preview) => getPreviewStatus(preview) === status)
          .map((preview) => <PreviewRow key={preview.userId} preview={preview} />);
        return (
          rows.length > 0 && (
            <Section key={status} title={t(`payRun.${status}`)}>
              <RowCard>{rows}</RowCard>
            </Section>
          )
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ problems: { paddingHorizontal: 12, paddingBottom: 12 } });
