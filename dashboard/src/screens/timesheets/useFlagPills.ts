import type { TimesheetFlag } from '@finish-tally/core/schemas/timesheet';
import type { PillProps } from '@finish-tally/frontend/src/components/basics/Pill';
import { useTranslation } from 'react-i18next';

export function useFlagPills(): Record<TimesheetFlag, Required<Omit<PillProps, 'isLarge'>>> {
  const { t } = useTranslation();
  return {
    needsReview: { tone: 'error', icon: 'alert-circle-outline', label: t('flags.needsReview') },
    pendingRequest: { tone: 'warning', icon: 'clock-alert-outline', label: t('timesheets.pendingRequest') },
    rateNeeded: { tone: 'warning', icon: 'cash-remove', label: t('common.rateNeeded') },
    open: { tone: 'success', icon: 'timer-outline', label: t('flags.open') },
    noLocation: { tone: 'neutral', icon: 'map-marker-off-outline', label: t('flags.noLocation') },
    edited: { tone: 'info', icon: 'pencil-outline', label: t('flags.edited') },
  };
}
