import { formatMoney } from '@finish-tally/core/formatting';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../hooks/useApiQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMarkNotificationsRead } from '../../hooks/useUnreadNotifications';
import type { Command } from '../basics/Button';
import { Figure } from '../basics/Figure';
import { IconTile } from '../basics/IconTile';
import { RowCard } from '../layouts/Card';
import { ResponsiveColumns } from '../layouts/ResponsiveColumns';
import { Screen } from '../layouts/Screen';
import { Column, Row } from '../layouts/Stack';
import { ListRow } from '../lists/ListRow';
import { MailDeliveryList } from '../lists/MailDeliveryList';
import { QueryContent } from '../states/QueryContent';
import { ActivityList } from './ActivityList';
import { DocumentButtons, type DocumentButtonsProps } from './DocumentButtons';
import { isAwaitingSignature, isLocked } from './SignableDocument';
import { SignInPersonCard } from './SignInPersonCard';
import { StatusNotice } from './StatusNotice';
import { StatusPill } from './StatusPill';
import { useDocumentMenu } from './useDocumentMenu';
import { useShareCommand } from './useShareCommand';

interface DocumentScreenProps extends DocumentButtonsProps {
  query: QueryState<unknown>;
  extraMenuItems?: Command[];
  /** Sits above the buttons. */
  notice?: ReactNode;
  /** The document's content. */
  children: ReactNode;
}

/** The detail screen of a proposal or a change order. */
export function DocumentScreen(props: DocumentScreenProps): ReactElement {
  const { document, query, onEdit, extraMenuItems = [], notice, children } = props;
  const { kind, number, status, projectId, projectName, clientName, publicToken } = document;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const shareCommand = useShareCommand(document);
  const menuItems = useDocumentMenu(document);
  useMarkNotificationsRead(document.path);

  const hasFailedMail = document.mailDeliveries.some((delivery) => delivery.status === 'failed');
  const mailList = <MailDeliveryList deliveries={document.mailDeliveries} />;

  const hero = (
    <Row wrap gap={4}>
      <Figure
        isLarge
        isOnHeader
        label={projectName}
        value={formatMoney(document.totalCents)}
        caption={clientName ?? undefined}
      />
      <StatusPill status={status} />
    </Row>
  );
  return (
    <Screen
      title={t(`signing.title.${kind}`, { number })}
      hero={hero}
      action={isLocked(document) || status === 'expired' ? undefined : shareCommand}
      menuItems={[...extraMenuItems, ...menuItems]}
    >
      <QueryContent query={query}>
        {() => (
          <ResponsiveColumns>
            <Column>
              {hasFailedMail && mailList}
              <StatusNotice status={status} declineMessage={document.declineMessage} />
              {publicToken !== null && isAwaitingSignature(document) && <SignInPersonCard publicToken={publicToken} />}
              {notice}
              <DocumentButtons document={document} onEdit={onEdit} />
              {children}
            </Column>
            <Column>
              <ActivityList document={document} />
              {!hasFailedMail && mailList}
              <RowCard>
                <ListRow
                  leading={<IconTile icon="format-paint" />}
                  title={t('signing.openProject')}
                  subtitle={projectName}
                  onPress={() => navigation.navigate('Project', { projectId })}
                />
              </RowCard>
            </Column>
          </ResponsiveColumns>
        )}
      </QueryContent>
    </Screen>
  );
}
