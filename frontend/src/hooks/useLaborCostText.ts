import { formatMoney } from '@finish-tally/core/formatting';
import { useTranslation } from 'react-i18next';

interface LaborAmount {
  costCents: number | null;
  unpricedMs?: number;
}

/** Time without a pay rate reads "Rate needed", never $0.00. */
export function useLaborCostText(): (amount: LaborAmount) => string {
  const { t } = useTranslation();
  return ({ costCents, unpricedMs = 0 }) =>
    costCents === null || (costCents === 0 && unpricedMs > 0) ? t('common.rateNeeded') : formatMoney(costCents);
}
