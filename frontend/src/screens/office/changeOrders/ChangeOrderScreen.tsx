import { formatMoney } from '@finish-tally/core/formatting';
import { changeOrderSchema, type ChangeOrder } from '@finish-tally/core/schemas/changeOrder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/basics/AppText';
import { Button } from '../../../components/basics/Button';
import { Card } from '../../../components/layouts/Card';
import { Section } from '../../../components/layouts/Section';
import { DocumentScreen } from '../../../components/signing/DocumentScreen';
import { LoadingScreen } from '../../../components/states/LoadingScreen';
import { useSession } from '../../../contexts/SessionContext';
import { useAction } from '../../../hooks/useAction';
import type { QueryState } from '../../../hooks/useApiQuery';
import { useAppNavigation, useRouteParams } from '../../../hooks/useAppNavigation';
import { ContractChangeCard } from './ContractChangeCard';
import { useChangeOrder } from './useChangeOrder';

interface ChangeOrderDetailProps {
  changeOrder: ChangeOrder;
  query: QueryState<unknown>;
}

function ChangeOrderDetail({ changeOrder, query }: ChangeOrderDetailProps): ReactElement {
  const { t } = useTranslation();
  const { api, isReadOnly } = useSession();
  const navigation = useAppNavigation();
  const { id, description, amountCents, contractBeforeCents, locked } = changeOrder;
  const path = `/change-orders/${id}`;
  const approval = useAction(() => api.post(`${path}/approve`, changeOrderSchema), {
    confirmation: {
      title: t('changeOrders.approveTitle'),
      message: t('changeOrders.approveMessage', { amount: formatMoney(contractBeforeCents + amountCents) }),
      confirmLabel: t('changeOrders.approve'),
    },
    successMessage: t('changeOrders.wasApproved'),
  });

  return (
    <DocumentScreen
      document={{ ...changeOrder, kind: 'changeOrder', path, totalCents: amountCents }}
      query={query}
      onEdit={() => navigation.navigate('EditChangeOrder', { changeOrderId: id })}
    >
      {!locked && (
        <Button
          variant="outlined"
          label={t('changeOrders.approve')}
          icon="check-decagram-outline"
          disabled={isReadOnly}
          isLoading={approval.isPending}
          onPress={approval.run}
        />
      )}
      <Section title={t('changeOrders.description')}>
        <Card>
          <AppText>{description}</AppText>
        </Card>
      </Section>
      <ContractChangeCard contractBeforeCents={contractBeforeCents} amountCents={amountCents} />
    </DocumentScreen>
  );
}

export function ChangeOrderScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useChangeOrder(useRouteParams<'ChangeOrder'>().changeOrderId);
  if (!query.data) return <LoadingScreen title={t('changeOrders.changeOrder')} query={query} />;
  return <ChangeOrderDetail changeOrder={query.data} query={query} />;
}
