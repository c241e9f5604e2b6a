import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../states/Notice';
import type { SignableDocument } from './SignableDocument';

/** Says what a status means and what to do next. Renders nothing while the document is a draft or with the client. */
export function StatusNotice({
  status,
  declineMessage,
}: Pick<SignableDocument, 'status' | 'declineMessage'>): ReactElement | null {
  const { t } = useTranslation();
  switch (status) {
    case 'accepted':
    case 'approved':
      return <Notice tone="success" icon="lock-outline" message={t(`signing.notice.${status}`)} />;
    case 'declined':
      return (
        <Notice
          tone="warning"
          icon="message-text-outline"
          title={declineMessage ? `“${declineMessage}”` : undefined}
          message={t('signing.notice.declined')}
        />
      );
    case 'expired':
    case 'withdrawn':
    case 'superseded':
      return <Notice tone="info" message={t(`signing.notice.${status}`)} />;
    default:
      return null;
  }
}
