import type { MailDelivery } from '@finish-tally/core/schemas/mailDelivery';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { IconTile, type IconTileProps } from '../basics/IconTile';
import { RowCard } from '../layouts/Card';
import { Section } from '../layouts/Section';
import { Notice } from '../states/Notice';
import { ListRow } from './ListRow';

const STATUS_TILES: Record<MailDelivery['status'], IconTileProps> = {
  queued: { icon: 'email-fast-outline', tone: 'info' },
  sent: { icon: 'email-check-outline', tone: 'success' },
  failed: { icon: 'email-alert-outline', tone: 'error' },
};

/** A titled section with a document's emails and the progress of each. Renders nothing when there are none. */
export function MailDeliveryList({ deliveries }: { deliveries: MailDelivery[] }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (deliveries.length === 0) return null;

  return (
    <Section title={t('mail.emails')}>
      {deliveries.some(({ status }) => status === 'failed') && <Notice tone="error" message={t('mail.failureHelp')} />}
      <RowCard>
        {deliveries.map(({ id, recipient, status, createdAt }) => (
          <ListRow
            key={id}
            leading={<IconTile {...STATUS_TILES[status]} />}
            title={recipient}
            subtitle={`${t(`mail.status.${status}`)} · ${format.dateTime(createdAt)}`}
          />
        ))}
      </RowCard>
    </Section>
  );
}
