import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/AppContext';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useSession } from '../../../contexts/SessionContext';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { ApiError } from '../../../services/api/ApiError';
import type { ClockService } from '../../../services/clock/ClockService';
import type { TapResult } from '../../../services/clock/clockTaps';

/** Returns the function that records a tap and reports its result to the user. */
export function useClockTap(): (recordTap: (clock: ClockService) => Promise<TapResult>) => void {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { clock } = useSession();
  const { showSnackbar } = useFeedback();
  const getErrorMessage = useErrorMessage();

  function confirmTap({ startedEntry, endedEntry, paidBreak }: TapResult): void {
    if (startedEntry ?? endedEntry) haptics.signalSuccess();
    if (paidBreak) showSnackbar(t('clock.breakWasPaid'));
  }

  function reportFailure(error: unknown): void {
    showSnackbar(error instanceof ApiError ? getErrorMessage(error) : t('clock.saveFailed'));
  }

  return (recordTap) => void recordTap(clock).then(confirmTap, reportFailure);
}
