import { signableSchema } from '@finish-tally/core/schemas/signature';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/AppContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useSession } from '../../contexts/SessionContext';
import { useAction } from '../../hooks/useAction';
import type { Command } from '../basics/Button';
import { isAwaitingSignature, type SignableDocument } from './SignableDocument';

/** Sends the document unless it is already with the client, then shares its public link. */
export function useShareCommand(document: SignableDocument): Command {
  const { t } = useTranslation();
  const { api, company, publicUrl } = useSession();
  const { sharing } = useServices();
  const { showSnackbar } = useFeedback();
  const isSent = isAwaitingSignature(document);

  const share = useAction(async () => {
    const { publicToken } = isSent ? document : await api.post(`${document.path}/send`, signableSchema);
    const message = t(`signing.shareMessage.${document.kind}`, {
      company: company.name,
      project: document.projectName,
    });
    const outcome = await sharing.shareLink({ message, url: `${publicUrl}/p/${publicToken}` });
    if (outcome === 'copied') showSnackbar(t('signing.linkCopied'));
  });

  const command = { onPress: share.run, isLoading: share.isPending };
  if (isSent) return { ...command, label: t('signing.shareLink'), icon: 'share-variant-outline' };
  return { ...command, label: t(document.sentAt ? 'signing.sendAgain' : 'signing.send'), icon: 'send-outline' };
}
