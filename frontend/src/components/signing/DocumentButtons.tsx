import { signableSchema } from '@finish-tally/core/schemas/signature';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useSession } from '../../contexts/SessionContext';
import { useAction } from '../../hooks/useAction';
import { ActionTile } from '../basics/ActionTile';
import { Button } from '../basics/Button';
import { Row } from '../layouts/Stack';
import { EmailSheet } from '../modals/EmailSheet';
import { isLocked, type SignableDocument } from './SignableDocument';

export interface DocumentButtonsProps {
  document: SignableDocument;
  onEdit: () => void;
}

export function DocumentButtons({ document, onEdit }: DocumentButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { api, publicUrl, isReadOnly: disabled } = useSession();
  const [isEmailSheetOpen, setIsEmailSheetOpen] = useState(false);
  const sendDocument = (email?: string): Promise<unknown> =>
    api.post(`${document.path}/send`, signableSchema, { email });
  const openPreview = useAction(() => Linking.openURL(`${publicUrl}/p/preview/${document.previewToken}`));
  const createLink = useAction(() => sendDocument());

  return (
    <>
      <Row gap={8} align="stretch">
        <ActionTile label={t('signing.preview')} icon="eye-outline" onPress={openPreview.run} />
        {!isLocked(document) && (
          <ActionTile label={t('common.edit')} icon="pencil-outline" disabled={disabled} onPress={onEdit} />
        )}
        {document.status !== 'expired' && (
          <ActionTile
            label={t(isLocked(document) ? 'signing.emailCopy' : 'signing.email')}
            icon="email-outline"
            disabled={disabled}
            onPress={() => setIsEmailSheetOpen(true)}
          />
        )}
      </Row>
      {document.status === 'draft' && (
        <Button
          variant="outlined"
          label={t('signing.signInPerson')}
          icon="qrcode"
          disabled={disabled}
          isLoading={createLink.isPending}
          onPress={createLink.run}
        />
      )}
      {isEmailSheetOpen && (
        <EmailSheet
          title={t(isLocked(document) ? 'signing.emailCopy' : 'signing.emailTitle')}
          defaultEmail={document.clientEmail ?? document.mailDeliveries[0]?.recipient}
          onSend={sendDocument}
          onClose={() => setIsEmailSheetOpen(false)}
        />
      )}
    </>
  );
}
