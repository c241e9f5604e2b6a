import { useTranslation } from 'react-i18next';
import type { Command } from '../components/basics/Button';
import { useAppNavigation } from './useAppNavigation';

/** Without `timeEntryId` the worker chooses the shift first. It stays enabled while the plan has lapsed. */
export function useRequestCorrectionCommand(timeEntryId?: string): Command {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return {
    label: t('timeFixes.ask'),
    icon: 'clock-edit-outline',
    disabled: false,
    onPress: () =>
      timeEntryId ? navigation.navigate('NewCorrectionRequest', { timeEntryId }) : navigation.navigate('ChooseShift'),
  };
}
