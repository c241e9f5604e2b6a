import type { LocalDate } from '@finish-tally/core/calendar';
import { findCopySourceDate } from '@finish-tally/core/scheduling';
import { assignmentPageSchema } from '@finish-tally/core/schemas/assignment';
import { useTranslation } from 'react-i18next';
import type { Command } from '../../../components/basics/Button';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useSession } from '../../../contexts/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useTime';
import type { Board } from './useBoard';

/** Copies the previous scheduled day to `targetDate`. Undefined for a past date, or when there is nothing to copy. */
export function useCopyDayCommand({ assignments }: Board, targetDate: LocalDate): Command | undefined {
  const { t } = useTranslation();
  const { api, isReadOnly } = useSession();
  const { showSnackbar } = useFeedback();
  const format = useFormat();
  const today = useToday();
  const sourceDate = findCopySourceDate(assignments, targetDate);

  const copyDay = useAction(() => api.post('/assignments/copy', assignmentPageSchema, { sourceDate, targetDate }), {
    confirmation: {
      title: t('schedule.copyTitle', {
        source: format.date(sourceDate ?? targetDate),
        target: format.date(targetDate),
      }),
      message: t('schedule.copyMessage'),
      confirmLabel: t('schedule.copy'),
    },
    onSuccess: ({ items }) => showSnackbar(t('schedule.wasCopied', { count: items.length })),
  });

  if (!sourceDate || targetDate < today) return undefined;
  return {
    label: t('schedule.copyDay', { day: format.date(sourceDate, 'weekday') }),
    disabled: isReadOnly,
    isLoading: copyDay.isPending,
    onPress: copyDay.run,
  };
}
