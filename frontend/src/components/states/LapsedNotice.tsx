import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { Notice } from './Notice';

/** Names the website without linking to it: the app stores reject links to an outside purchase. */
export function LapsedNotice(): ReactElement {
  const { t } = useTranslation();
  const { user, publicUrl } = useSession();
  const message = t(user.role === 'owner' ? 'states.lapsedOwner' : 'states.lapsed', {
    website: new URL(publicUrl).host,
  });
  return <Notice tone="warning" icon="lock-outline" title={t('states.readOnly')} message={message} />;
}
