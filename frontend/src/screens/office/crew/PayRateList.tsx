import { formatMoney } from '@finish-tally/core/formatting';
import { findEffectiveRate } from '@finish-tally/core/pricing/workSegments';
import type { PayRate } from '@finish-tally/core/schemas/payRate';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Command } from '../../../components/basics/Button';
import { IconButton } from '../../../components/basics/IconButton';
import { IconTile } from '../../../components/basics/IconTile';
import { Pill } from '../../../components/basics/Pill';
import { RowCard } from '../../../components/layouts/Card';
import { Section } from '../../../components/layouts/Section';
import { Row } from '../../../components/layouts/Stack';
import { ListRow } from '../../../components/lists/ListRow';
import { QueryPlaceholder } from '../../../components/states/QueryContent';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useSession } from '../../../contexts/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useTime';
import { useRateImpactText } from './useRateImpactText';
import { usePayRateHistory } from './useUser';

function PayRateRow({ rate, isCurrent }: { rate: PayRate; isCurrent: boolean }): ReactElement {
  const { t } = useTranslation();
  const { api, isReadOnly } = useSession();
  const { requestConfirmation, showSnackbar } = useFeedback();
  const navigation = useAppNavigation();
  const { id, userId, hourlyRateCents, billRateCents, effectiveFrom } = rate;
  const fetchImpactText = useRateImpactText(userId);
  const date = useFormat().date(effectiveFrom, 'withYear');

  const deletion = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('payRates.deleteTitle'),
      message: (await fetchImpactText({ removedRateId: id })) ?? t('payRates.noImpact'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.delete(`/pay-rates/${id}`);
    showSnackbar(t('payRates.wasDeleted'));
  });

  const billRateText = billRateCents !== null && t('payRates.billedAt', { rate: formatMoney(billRateCents) });
  return (
    <ListRow
      title={t('payRates.perHour', { rate: formatMoney(hourlyRateCents) })}
      subtitle={compact([t('payRates.from', { date }), billRateText]).join('\n')}
      pills={isCurrent && <Pill tone="success" label={t('payRates.current')} />}
      trailing={
        <Row gap={0}>
          <IconButton
            icon="pencil-outline"
            label={t('payRates.correctFrom', { date })}
            disabled={isReadOnly}
            onPress={() => navigation.navigate('EditPayRate', { userId, payRateId: id })}
          />
          <IconButton
            icon="trash-can-outline"
            label={t('payRates.deleteFrom', { date })}
            disabled={isReadOnly || deletion.isPending}
            onPress={deletion.run}
          />
        </Row>
      }
    />
  );
}

export function PayRateList({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = usePayRateHistory(userId);
  const rates = query.data?.items;
  const currentRate = findEffectiveRate(rates ?? [], useToday());
  const addCommand: Command = {
    label: t('payRates.add'),
    icon: 'plus',
    disabled: useSession().isReadOnly,
    onPress: () => navigation.navigate('NewPayRate', { userId }),
  };

  return (
    <Section title={t('payRates.history')} action={addCommand}>
      {rates ? (
        <RowCard>
          {rates.map((rate) => (
            <PayRateRow key={rate.id} rate={rate} isCurrent={rate === currentRate} />
          ))}
          {rates.length === 0 && (
            <ListRow
              leading={<IconTile icon="cash-plus" />}
              title={t('payRates.emptyTitle')}
              subtitle={t('payRates.emptyMessage')}
            />
          )}
        </RowCard>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Section>
  );
}
