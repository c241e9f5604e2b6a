import { signableSchema } from '@finish-tally/core/schemas/signature';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, type Command } from '../../../../components/basics/Button';
import { ResponsiveColumns } from '../../../../components/layouts/ResponsiveColumns';
import { EmailSheet } from '../../../../components/modals/EmailSheet';
import { useSession } from '../../../../contexts/SessionContext';
import { useAction } from '../../../../hooks/useAction';
import { isLocked, type SignableDocument } from './SignableDocument';

export interface DocumentButtonsProps {
  document: SignableDocument;
  onEdit: () => void;
  extraButtons?: Command[];
}

export function DocumentButtons({ document, onEdit, extraButtons = [] }: DocumentButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { api, publicUrl, isReadOnly: disabled } = useSession();
  const [isEmailSheetOpen, setIsEmailSheetOpen] = useState(false);
  const sendDocument = (email?: string): Promise<unknown> =>
    api.post(`${document.path}/send`, signableSchema, { email });
  const openPreview = useAction(() => Linking.openURL(`${publicUrl}/p/preview/${document.previewToken}`));
  const createLink = useAction(() => sendDocument());

  const buttons: Command[] = [{ label: t('signing.preview'), icon: 'eye-outline', onPress: openPreview.run }];
  if (!isLocked(document)) buttons.push({ label: t('common.edit'), icon: 'pencil-outline', disabled, onPress: onEdit });
  if (document.status !== 'expired') {
    const label = t(isLocked(document) ? 'signing.emailCopy' : 'signing.email');
    buttons.push({ label, icon: 'email-outline', disabled, onPress: () => setIsEmailSheetOpen(true) });
  }
  if (document.status === 'draft') {
    const { run: onPress, isPending: isLoading } = createLink;
    buttons.push({ label: t('signing.signInPerson'), icon: 'qrcode', disabled, isLoading, onPress });
  }

  return (
    <>
      <ResponsiveColumns minColumnWidth={160}>
        {[...buttons, ...extraButtons].map((button) => (
          <Button key={button.label} variant="outlined" {...button} />
        ))}
      </ResponsiveColumns>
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
