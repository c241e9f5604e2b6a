import { formatDuration, formatMoney } from '@finish-tally/core/formatting';
import { payRateImpactSchema, type PayRateChange } from '@finish-tally/core/schemas/payRate';
import { compact } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../contexts/SessionContext';

/** Returns the function that describes a rate change's effect on logged time, or null when no price changes. */
export function useRateImpactText(userId: string): (change: PayRateChange) => Promise<string | null> {
  const { t } = useTranslation();
  const { api } = useSession();

  return async (change) => {
    const { repricedMs, differenceCents, unpricedMs } = await api.post(
      `/users/${userId}/pay-rates/preview`,
      payRateImpactSchema,
      change,
    );
    if (repricedMs === 0) return null;

    const amount = formatMoney(Math.abs(differenceCents));
    return compact([
      t('payRates.repriced', { duration: formatDuration(repricedMs) }),
      differenceCents !== 0 && t(differenceCents > 0 ? 'payRates.goesUp' : 'payRates.goesDown', { amount }),
      unpricedMs > 0 && t('payRates.leftUnpriced', { duration: formatDuration(unpricedMs) }),
    ]).join(' ');
  };
}
