import { formatMoney } from '@finish-tally/core/formatting';
import { reimbursementSchema, type Reimbursement } from '@finish-tally/core/schemas/receipt';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/basics/Button';
import { useSession } from '../../../contexts/SessionContext';
import { useAction } from '../../../hooks/useAction';

export function RepayAllButton({ userName, ...reimbursement }: Reimbursement & { userName: string }): ReactElement {
  const { t } = useTranslation();
  const { api, isReadOnly } = useSession();
  const values = { name: userName, amount: formatMoney(reimbursement.totalCents) };
  const repayment = useAction(() => api.post('/reimbursements', reimbursementSchema, reimbursement), {
    confirmation: {
      title: t('receipts.repayTitle', values),
      message: t('receipts.repayMessage'),
      confirmLabel: t('receiptDetail.markRepaid'),
    },
    successMessage: t('receipts.wasRepaid', values),
  });
  return (
    <Button
      variant="tonal"
      icon="cash-refund"
      label={t('receipts.repayAll', values)}
      disabled={isReadOnly}
      isLoading={repayment.isPending}
      onPress={repayment.run}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { maxWidth: '100%', marginVertical: 4 } });
