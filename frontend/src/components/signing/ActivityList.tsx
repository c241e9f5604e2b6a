import { compact, sortBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { IconTile, type IconTileProps } from '../basics/IconTile';
import { RowCard } from '../layouts/Card';
import { Section } from '../layouts/Section';
import { ListRow } from '../lists/ListRow';
import { isAwaitingSignature, type SignableDocument } from './SignableDocument';

interface ActivityEvent extends IconTileProps {
  instant: string | null | undefined;
  title: string;
}

/** What has happened to the document, oldest first. */
export function ActivityList({ document }: { document: SignableDocument }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { createdAt, sentAt, openedAt, declinedAt, signedAt, signedName, approvedAt, approvedByName } = document;
  const withdrawalTitle = t(signedAt ? 'signing.status.superseded' : 'signing.status.withdrawn');
  const approvalTitle = signedAt
    ? t('signing.signedBy', { name: signedName })
    : t('signing.markedApprovedBy', { name: approvedByName });
  const possibleEvents: ActivityEvent[] = [
    { instant: createdAt, icon: 'pencil-outline', tone: 'neutral', title: t('signing.created') },
    { instant: sentAt, icon: 'send-outline', title: t('signing.status.sent') },
    { instant: openedAt, icon: 'eye-outline', title: t('signing.openedByClient') },
    { instant: declinedAt, icon: 'close-circle-outline', tone: 'error', title: t('signing.status.declined') },
    { instant: signedAt ?? approvedAt, icon: 'check-decagram-outline', tone: 'success', title: approvalTitle },
    { instant: document.withdrawnAt, icon: 'undo', tone: 'neutral', title: withdrawalTitle },
  ];
  const events = compact(possibleEvents.map(({ instant, ...event }) => instant && { ...event, instant }));

  return (
    <Section title={t('signing.activity')}>
      <RowCard>
        {sortBy(events, ['instant']).map(({ instant, title, ...tile }) => (
          <ListRow key={tile.icon} leading={<IconTile {...tile} />} title={title} subtitle={format.dateTime(instant)} />
        ))}
        {isAwaitingSignature(document) && (
          <ListRow
            leading={<IconTile icon="timer-sand" tone="neutral" />}
            title={t(openedAt ? 'signing.notSigned' : 'signing.notOpened')}
            subtitle={t('signing.willNotify')}
          />
        )}
      </RowCard>
    </Section>
  );
}
