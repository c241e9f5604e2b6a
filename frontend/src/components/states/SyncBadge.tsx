import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingCount } from '../../hooks/usePendingCount';
import { Pill } from '../basics/Pill';

export function SyncBadge(): ReactElement | null {
  const { t } = useTranslation();
  const count = usePendingCount();
  return count > 0 ? <Pill tone="warning" icon="cloud-upload-outline" label={t('states.toSync', { count })} /> : null;
}
