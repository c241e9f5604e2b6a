import type { Notification, NotificationType } from '@finish-tally/core/schemas/notification';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, type IconTileProps } from '../../components/basics/IconTile';
import { Pill } from '../../components/basics/Pill';
import { ListRow } from '../../components/lists/ListRow';
import { useFormat } from '../../hooks/useFormat';

const TYPE_ICONS: Record<string, IconTileProps> = {
  schedule_changed: { icon: 'calendar-blank-outline' },
  correction_requested: { icon: 'clock-edit-outline', tone: 'warning' },
  correction_approved: { icon: 'clock-check-outline', tone: 'success' },
  correction_declined: { icon: 'clock-remove-outline', tone: 'error' },
  time_entry_changed: { icon: 'clock-edit-outline' },
  proposal_opened: { icon: 'eye-outline' },
  proposal_signed: { icon: 'file-sign', tone: 'success' },
  proposal_declined: { icon: 'file-remove-outline', tone: 'error' },
  change_order_opened: { icon: 'eye-outline' },
  change_order_signed: { icon: 'file-sign', tone: 'success' },
  change_order_declined: { icon: 'file-remove-outline', tone: 'error' },
  pay_statement_issued: { icon: 'cash-multiple', tone: 'success' },
  pay_statement_voided: { icon: 'cash-remove', tone: 'warning' },
  reimbursement_repaid: { icon: 'cash-refund', tone: 'success' },
} satisfies Partial<Record<NotificationType, IconTileProps>>;

interface NotificationRowProps {
  notification: Notification;
  onPress?: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { type, title, body, createdAt, readAt } = notification;
  return (
    <ListRow
      leading={<IconTile icon="bell-outline" {...TYPE_ICONS[type]} />}
      title={title}
      subtitle={body}
      pills={
        <>
          {readAt === null && <Pill tone="warning" icon="circle-medium" label={t('notifications.unread')} />}
          <Pill label={format.time(createdAt)} />
        </>
      }
      trailing={null}
      onPress={onPress}
    />
  );
}
