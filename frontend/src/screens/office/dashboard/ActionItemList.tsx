import { formatMoney } from '@finish-tally/core/formatting';
import type { ActionItem, ActionItemType } from '@finish-tally/core/schemas/dashboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, type IconTileProps } from '../../../components/basics/IconTile';
import { RowCard } from '../../../components/layouts/Card';
import { Section } from '../../../components/layouts/Section';
import { ListRow } from '../../../components/lists/ListRow';
import { useOpenPath } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';

const ITEM_ICONS: Record<ActionItemType, IconTileProps> = {
  long_shift: { icon: 'clock-alert-outline', tone: 'error' },
  unconfirmed_shift: { icon: 'clock-check-outline', tone: 'warning' },
  correction_request: { icon: 'clock-edit-outline', tone: 'warning' },
  rate_needed: { icon: 'cash-plus', tone: 'warning' },
  earlier_hours: { icon: 'calendar-arrow-left', tone: 'info' },
  receipt_blank: { icon: 'receipt-text-outline', tone: 'warning' },
  receipt_unconfirmed: { icon: 'receipt-text-check-outline', tone: 'warning' },
  receipt_duplicate: { icon: 'content-copy', tone: 'warning' },
  reimbursement_due: { icon: 'cash-refund', tone: 'info' },
  invoice_overdue: { icon: 'cash-clock', tone: 'error' },
  invoice_review: { icon: 'file-alert-outline', tone: 'warning' },
  mail_failed: { icon: 'email-alert-outline', tone: 'error' },
  other: { icon: 'information-outline', tone: 'info' },
};

function ActionItemRow({
  item: { type, path, subject, count, amountCents, instant },
}: {
  item: ActionItem;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openPath = useOpenPath();
  const amount = amountCents === undefined ? '' : formatMoney(amountCents);
  const values = {
    subject,
    count,
    amount,
    time: instant && format.dateTime(instant),
    date: instant && format.instantDate(instant, 'long'),
  };
  return (
    <ListRow
      leading={<IconTile {...ITEM_ICONS[type]} />}
      title={t(`actionItems.${type}.title`, values)}
      subtitle={t(`actionItems.${type}.detail`, values)}
      onPress={() => openPath(path)}
    />
  );
}

export function ActionItemList({ items }: { items: ActionItem[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('dashboard.needsYou')}>
      <RowCard>
        {items.map((item) => (
          <ActionItemRow key={`${item.type} ${item.path}`} item={item} />
        ))}
        {items.length === 0 && (
          <ListRow
            leading={<IconTile icon="check" tone="success" />}
            title={t('dashboard.caughtUpTitle')}
            subtitle={t('dashboard.caughtUpMessage')}
          />
        )}
      </RowCard>
    </Section>
  );
}
