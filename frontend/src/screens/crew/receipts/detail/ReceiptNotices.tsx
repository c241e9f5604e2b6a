import { formatMoney } from '@finish-tally/core/formatting';
import { receiptSchema, type Receipt, type ReceiptPatch } from '@finish-tally/core/schemas/receipt';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Command } from '../../../../components/basics/Button';
import { Notice } from '../../../../components/states/Notice';
import { useSession } from '../../../../contexts/SessionContext';
import { useAction } from '../../../../hooks/useAction';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useFormat } from '../../../../hooks/useFormat';

interface NoticeProps {
  receipt: Receipt;
}

function usePatchCommand({ id }: Receipt, label: string, patch: ReceiptPatch): Command {
  const { t } = useTranslation();
  const { api, isReadOnly } = useSession();
  const action = useAction(() => api.patch(`/receipts/${id}`, receiptSchema, patch), {
    successMessage: t('common.saved'),
  });
  return { label, disabled: isReadOnly, isLoading: action.isPending, onPress: action.run };
}

function DuplicateNotice({ receipt, originalId }: NoticeProps & { originalId: string }): ReactElement {
  const { t } = useTranslation();
  const { isOffice } = useSession();
  const navigation = useAppNavigation();
  const openCommand = {
    label: t('receiptDetail.seeOriginal'),
    onPress: () => navigation.push('Receipt', { receiptId: originalId }),
  };
  const dismissCommand = usePatchCommand(receipt, t('receiptDetail.keepBoth'), { isDuplicateDismissed: true });
  return (
    <Notice
      tone="warning"
      icon="content-copy"
      title={t('receiptDetail.duplicateTitle')}
      message={t('receiptDetail.duplicateMessage')}
      actions={isOffice ? [openCommand, dismissCommand] : []}
    />
  );
}

function ReimbursementNotice({ receipt, amountCents }: NoticeProps & { amountCents: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { isOffice } = useSession();
  const { repaidAt, userName } = receipt;
  const command = usePatchCommand(receipt, t(repaidAt ? 'receiptDetail.undoRepaid' : 'receiptDetail.markRepaid'), {
    isRepaid: !repaidAt,
  });
  const message = repaidAt
    ? t('receiptDetail.repaidOn', { date: format.instantDate(repaidAt) })
    : t(isOffice ? 'receiptDetail.owedTo' : 'receiptDetail.owedToYou', {
        name: userName,
        amount: formatMoney(amountCents),
      });
  return (
    <Notice
      tone={repaidAt ? 'success' : 'info'}
      icon="cash-refund"
      message={message}
      actions={isOffice ? [command] : []}
    />
  );
}

export function ReceiptNotices({ receipt }: NoticeProps): ReactElement {
  const { t } = useTranslation();
  const { status, duplicateOfId, isReimbursable, amountCents } = receipt;
  return (
    <>
      {status === 'uploading' && (
        <Notice tone="info" icon="cloud-upload-outline" message={t('receiptDetail.uploading')} />
      )}
      {duplicateOfId !== null && <DuplicateNotice receipt={receipt} originalId={duplicateOfId} />}
      {isReimbursable && amountCents !== null && <ReimbursementNotice receipt={receipt} amountCents={amountCents} />}
    </>
  );
}
