import type { DateRange } from '@finish-tally/core/calendar';
import { formatMoney } from '@finish-tally/core/formatting';
import { payStatementPageSchema, type PayStatementPreview } from '@finish-tally/core/schemas/payStatement';
import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/basics/Button';
import { Figure } from '../../../components/basics/Figure';
import { DetailRow } from '../../../components/lists/DetailRow';
import { useSession } from '../../../contexts/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import { useIsDesktop } from '../../../hooks/useIsDesktop';

interface IssueControlsProps {
  period: DateRange;
  readyPreviews: PayStatementPreview[];
  /** True when one worker is chosen. Their statement opens once it is issued. */
  isSingleWorker: boolean;
}

export function IssueControls({ period, readyPreviews, isSingleWorker }: IssueControlsProps): ReactElement {
  const { t } = useTranslation();
  const { api, isReadOnly } = useSession();
  const navigation = useAppNavigation();
  const isDesktop = useIsDesktop();
  const dates = useFormat().dateRange(period);
  const count = readyPreviews.length;
  const total = formatMoney(sumBy(readyPreviews, (preview) => preview.totalCents));
  const totalProps = { label: t('payStatement.grossPay'), value: total };
  const input = {
    periodStart: period.from,
    periodEnd: period.to,
    payees: readyPreviews.map(({ userId, totalCents }) => ({ userId, expectedTotalCents: totalCents })),
  };

  const issuePayRun = useAction(() => api.post('/pay-runs', payStatementPageSchema, input), {
    confirmation: {
      title: t('payRun.confirmTitle', { count }),
      message: t('payRun.confirmMessage', { total, dates }),
      confirmLabel: t('payRun.confirm'),
    },
    successMessage: t('payRun.wasIssued', { count }),
    onSuccess({ items: [statement] }) {
      if (isSingleWorker && statement) navigation.replace('PayStatement', { payStatementId: statement.id });
    },
  });

  return (
    <>
      {isDesktop ? (
        <View>
          <Figure {...totalProps} />
        </View>
      ) : (
        <DetailRow isTotal {...totalProps} />
      )}
      <Button
        label={isSingleWorker ? t('payRun.issueOne') : t('payRun.issueCount', { count })}
        disabled={isReadOnly}
        isLoading={issuePayRun.isPending}
        onPress={issuePayRun.run}
      />
    </>
  );
}
