import { formatMoney } from '@finish-tally/core/formatting';
import type { ChangeOrder } from '@finish-tally/core/schemas/changeOrder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Card } from '../../../components/layouts/Card';
import { DetailRow } from '../../../components/lists/DetailRow';

/** A form's `amountCents` is not a number while its field is blank or ambiguous. */
export function ContractChangeCard({
  contractBeforeCents,
  amountCents,
}: Pick<ChangeOrder, 'contractBeforeCents' | 'amountCents'>): ReactElement {
  const { t } = useTranslation();
  const formatResult = (cents: number): string => (Number.isFinite(amountCents) ? formatMoney(cents) : '—');
  return (
    <Card>
      <DetailRow label={t('changeOrders.contractBefore')} value={formatMoney(contractBeforeCents)} />
      <DetailRow label={t('changeOrders.thisChange')} value={formatResult(amountCents)} />
      <Divider bold />
      <DetailRow
        isTotal
        label={t('changeOrders.contractAfter')}
        value={formatResult(contractBeforeCents + amountCents)}
      />
    </Card>
  );
}
