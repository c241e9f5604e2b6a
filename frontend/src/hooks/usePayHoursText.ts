import { formatDuration } from '@finish-tally/core/formatting';
import type { PayDurations } from '@finish-tally/core/pricing/pricingTypes';
import { useTranslation } from 'react-i18next';

/** `5 days · 42h 00m` */
export function usePayHoursText(): (figures: PayDurations & { days: number }) => string {
  const { t } = useTranslation();
  return ({ days, regularMs, overtimeMs, doubleTimeMs }) =>
    `${t('payStatement.dayCount', { count: days })} · ${formatDuration(regularMs + overtimeMs + doubleTimeMs)}`;
}
