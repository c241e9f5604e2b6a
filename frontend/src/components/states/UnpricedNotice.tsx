import { formatDuration } from '@finish-tally/core/formatting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

/** Goes with every total that omits time without a pay rate. */
export function UnpricedNotice({ unpricedMs }: { unpricedMs: number }): ReactElement | null {
  const { t } = useTranslation();
  if (unpricedMs === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="cash-remove"
      message={t('states.unpriced', { duration: formatDuration(unpricedMs) })}
    />
  );
}
