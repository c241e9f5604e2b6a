import type { DateRange } from '@finish-tally/core/calendar';
import { formatMoney } from '@finish-tally/core/formatting';
import { payStatementPageSchema, type PayStatementPreview } from '@finish-tally/core/schemas/payStatement';
import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/basics/Button';
import { DetailRow } from '../../../components/lists/DetailRow';
import { useSession } from '../../../contexts/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';

interface PayRunFooterProps {
  period: DateRange;
  readyPreviews: PayStatementPreview[];
  /** True when one worker is chosen. Their statement opens once it is issued. */
  isSingleWorker: boolean;
}

export function PayRunFooter({ period, readyPreviews, isSingleWorker }: PayRunFooterProps): ReactElement {
  const { t } = useTranslation();
  const { api, isReadOnly } = useSession();
  const navigation = useAppNavigation();
  const dates = useFormat().dateRange(period);
  const count = readyPreviews.length;
  const total = formatMoney(sumBy(readyPreviews, (preview) => preview.totalCents));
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
      {!isSingleWorker && <DetailRow isTotal label={t('payStatement.grossPay')} value={total} />}
      <Button
        label={isSingleWorker ? t('payRun.issueOne') : t('payRun.issueCount', { count })}
        disabled={isReadOnly}
        isLoading={issuePayRun.isPending}
        onPress={issuePayRun.run}
      />
    </>
  );
}
