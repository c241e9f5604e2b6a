import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSession } from '../../../../contexts/SessionContext';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { StatusLine } from '../form/StatusLine';

export function UploadStatus({ receiptId }: { receiptId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const progress = useStore(useSession().receipts.uploadStore, (upload) =>
    upload.id === receiptId ? upload.progress : 0,
  );

  if (!isOnline) return <StatusLine icon="cloud-off-outline" color="warning" text={t('receiptForm.offline')} />;
  return <StatusLine text={t('receiptForm.uploading', { percentage: Math.round(progress * 100) })} />;
}
